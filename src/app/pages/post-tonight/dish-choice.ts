import { Component, input } from '@angular/core';
import type { Dish } from '#domain/api/dishes';
import { AllergenChips } from '../../components/allergen-chips';
import { DishPhoto } from '../../components/dish-photo';

/** A dish as diners will see it, and beside it whatever is put inside. */
@Component({
  selector: 'app-dish-choice',
  imports: [AllergenChips, DishPhoto],
  host: { class: 'row' },
  template: `
    <app-dish-photo [url]="dish().photoUrls[0]" [name]="dish().name" sizes="80px" />
    <span class="grow stack">
      <span class="display">{{ dish().name }}</span>
      <app-allergen-chips [allergens]="dish().allergens" />
    </span>
    <ng-content />
  `,
  styles: `
    :host {
      flex-wrap: wrap;
      padding: 12px;
    }
    app-dish-photo {
      --weave: 8px;

      flex: none;
      width: 76px;
      height: 76px;
      border-radius: var(--radius-small);
    }
    .stack {
      flex-basis: 7rem;
      gap: 4px;
    }
    .display {
      font-size: 1.125rem;
    }
  `,
})
export class DishChoice {
  readonly dish = input.required<Dish>();
}
