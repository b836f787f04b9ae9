import { Component, computed, input } from '@angular/core';
import type { PickupAddress as Address } from '#domain/api/listings';
import { directionsUrl } from '../common/directions';

/** The exact address, for a confirmed diner, with the way there. */
@Component({
  selector: 'app-pickup-address',
  host: { class: 'wrap' },
  template: `
    <p>
      <span class="small muted">Pickup address</span><br />
      <b class="written">{{ address().line }}</b>
    </p>
    <a class="button soft compact" target="_blank" rel="noopener noreferrer" [href]="directions()">
      Directions
    </a>
  `,
  styles: 'p { flex: 1 1 9rem; }',
})
export class PickupAddress {
  readonly address = input.required<Address>();

  protected readonly directions = computed(() => directionsUrl(this.address()));
}
