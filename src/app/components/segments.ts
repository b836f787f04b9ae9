import { Component, input, model } from '@angular/core';

/** A choice between views of one screen. Unlike Ionic's segment, it wraps at large text sizes. */
@Component({
  selector: 'app-segments',
  host: { role: 'group', '[attr.aria-label]': 'label()' },
  template: `
    @for (option of options(); track option.value) {
      <button
        type="button"
        class="pressable"
        [attr.aria-pressed]="option.value === value()"
        (click)="value.set(option.value)"
      >
        {{ option.label }}
        @if (option.count) {
          <span class="count">{{ option.count }}</span>
        }
      </button>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      border-radius: 22px;
      background: var(--sunken);
    }
    button {
      display: flex;
      flex: 1;
      min-width: fit-content;
      gap: 6px;
      align-items: center;
      justify-content: center;
      min-height: var(--target);
      padding: 0 10px;
      border: 3px solid transparent;
      border-radius: 22px;
      color: var(--muted);
      font-size: 0.9375rem;
      font-weight: 600;
    }
    [aria-pressed='true'] {
      background: var(--ink) padding-box;
      color: var(--ground);
    }
  `,
})
export class Segments<Value> {
  readonly label = input.required<string>();
  readonly options = input.required<readonly { value: Value; label: string; count?: number }[]>();
  readonly value = model.required<Value>();
}
