import { Component, input, model } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add, remove } from 'ionicons/icons';

/** A number of portions, between Fewer and More. */
@Component({
  selector: 'app-stepper',
  imports: [IonIcon],
  host: { role: 'group', 'aria-label': 'Portions' },
  template: `
    <button
      type="button"
      class="icon-button"
      aria-label="Fewer portions"
      [disabled]="disabled() || value() <= min()"
      (click)="value.set(value() - 1)"
    >
      <ion-icon [icon]="icons.remove" aria-hidden="true" />
    </button>
    <output class="display">{{ value() }}</output>
    <button
      type="button"
      class="icon-button"
      aria-label="More portions"
      [disabled]="disabled() || value() >= max()"
      (click)="value.set(value() + 1)"
    >
      <ion-icon [icon]="icons.add" aria-hidden="true" />
    </button>
  `,
  styles: `
    :host {
      display: inline-flex;
      flex: none;
      align-items: center;
      border: 1px solid var(--field-line);
      border-radius: 2rem;
      background: var(--surface);
    }
    output {
      min-width: 1.6em;
      font-size: 1.25rem;
      text-align: center;
    }
  `,
})
export class Stepper {
  readonly value = model.required<number>();
  readonly min = input(1);
  readonly max = input.required<number>();
  readonly disabled = input(false);

  protected readonly icons = { add, remove };
}
