import { Component, computed, input, output, signal } from '@angular/core';
import type { Place } from '#domain/api/places';
import type { Point } from '#domain/geo';
import { DinnerMap } from '../../components/dinner-map';

const RADIUS_KM: Record<Place['precision'], number> = { door: 0.1, area: 0.6 };

/** A pin that stays in the middle while the map moves under it, by finger or by arrow keys. */
@Component({
  selector: 'app-pin-picker',
  imports: [DinnerMap],
  template: `
    @if (hasFailed()) {
      <p class="callout" role="alert">The map didn’t load, so the pin can’t be moved right now.</p>
    } @else {
      <app-dinner-map
        class="card"
        label="Map of the pickup spot. Arrow keys move the pin."
        [centre]="start()"
        [radiusKm]="radiusKm()"
        (moved)="moved.emit($event)"
        (failed)="hasFailed.set(true)"
      />
      <svg viewBox="0 0 36 46" aria-hidden="true">
        <path d="M18 44C12 35 2 28 2 18a16 16 0 0 1 32 0c0 10-10 17-16 26Z" />
        <circle cx="18" cy="18" r="5" />
      </svg>
    }
  `,
  styles: `
    :host {
      position: relative;
    }
    app-dinner-map {
      height: 240px;
    }
    svg {
      position: absolute;
      inset: 50% auto auto 50%;
      width: 36px;
      translate: -50% -96%;
      pointer-events: none;
    }
    path {
      fill: var(--terracotta);
      stroke: var(--surface);
      stroke-width: 2.5;
    }
    circle {
      fill: var(--surface);
    }
  `,
})
export class PinPicker {
  readonly start = input.required<Place>();
  readonly moved = output<Point>();

  protected readonly hasFailed = signal(false);
  protected readonly radiusKm = computed(() => RADIUS_KM[this.start().precision]);
}
