import { Component, input } from '@angular/core';

/** A link or button in a card of options, with its present value below its name. */
@Component({
  selector: 'a[appMenuRow], button[appMenuRow]',
  host: { class: 'pressable' },
  template: `
    <span class="grow">
      <span class="name"><ng-content /></span>
      @if (detail()) {
        &ngsp;<span class="small muted">{{ detail() }}</span>
      }
    </span>
  `,
  styles: `
    :host {
      display: flex;
      gap: 12px;
      align-items: center;
      width: 100%;
      min-height: 54px;
      padding: 10px 20px 10px var(--gutter);
      outline-offset: -4px;
      color: inherit;
      text-decoration: none;

      &::after {
        content: '';
        flex: none;
        width: 8px;
        height: 8px;
        border: solid var(--field-line);
        border-width: 2px 2px 0 0;
        rotate: 45deg;
      }
    }
    .name {
      display: block;
      font-weight: 500;
    }
  `,
})
export class MenuRow {
  readonly detail = input<string | null>();
}
