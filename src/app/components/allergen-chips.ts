import { Component, computed, input } from '@angular/core';
import { type Allergen, allergensToWarnOf } from '#domain/allergens';
import { ALLERGEN_NAMES } from '../common/allergen-names';

/** What the cook declared, with anything on the viewer's avoid-list first and flagged. */
@Component({
  selector: 'app-allergen-chips',
  template: `
    @if (allergens().length) {
      <span class="lead">Allergens declared by the cook</span>
      @for (allergen of flagged(); track allergen) {
        <span class="tag flagged">{{ names[allergen] }}: you avoid this</span>
      }
      @for (allergen of others(); track allergen) {
        <span class="tag saffron">{{ names[allergen] }}</span>
      }
    } @else {
      <span>No allergens declared by the cook</span>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: 6px;
      color: var(--muted);
      font-size: 0.8125rem;
    }
    .lead {
      flex-basis: 100%;
    }
    .flagged {
      background: var(--danger);
      color: var(--on-accent);
    }
  `,
})
export class AllergenChips {
  readonly allergens = input.required<readonly Allergen[]>();
  readonly avoided = input<readonly Allergen[] | undefined>([]);

  protected readonly names = ALLERGEN_NAMES;
  protected readonly flagged = computed(() =>
    allergensToWarnOf(this.allergens(), this.avoided() ?? []),
  );
  protected readonly others = computed(() =>
    this.allergens().filter((allergen) => !this.flagged().includes(allergen)),
  );
}
