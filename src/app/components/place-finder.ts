import {
  afterRenderEffect,
  Component,
  type ElementRef,
  inject,
  input,
  linkedSignal,
  model,
  signal,
  viewChild,
} from '@angular/core';
import { form, validateStandardSchema } from '@angular/forms/signals';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmarkCircle, locateOutline } from 'ionicons/icons';
import { type Place, placeSearchInput } from '#domain/api/places';
import { messageOf } from '../common/api-error';
import { submitForm } from '../common/submit-form';
import { type FoundPlace, type LocationProblem, PLACES, type Places } from '../interfaces/places';
import { TextField } from './text-field';

const LOCATION_WORDING: Record<LocationProblem, string> = {
  denied: 'We’re not allowed to use your location. That’s fine: type your address instead.',
  switched_off: 'Location is switched off on this device. Switch it on, or type your address.',
  no_fix: 'We couldn’t tell where you are. Try again, or type your address.',
};

/** Finds a place from the device's location or a typed address, asking which if several match. */
@Component({
  selector: 'app-place-finder',
  imports: [IonIcon, TextField],
  templateUrl: './place-finder.html',
  styleUrl: './place-finder.scss',
})
export class PlaceFinder {
  readonly #places = inject(PLACES);

  readonly need = input<Place['precision']>('area');
  readonly startWith = input('');
  readonly place = model<FoundPlace>();

  readonly #typed = linkedSignal(() => ({ address: this.startWith() }));

  protected readonly icons = { checkmarkCircle, locateOutline };
  protected readonly form = form(this.#typed, (path) =>
    validateStandardSchema(path, placeSearchInput),
  );
  protected readonly matches = signal<FoundPlace[]>([]);
  protected readonly isLocating = signal(false);
  protected readonly locationProblem = signal<string | undefined>(undefined);
  protected readonly openSettings = signal<Places['openSettings']>(undefined);
  protected readonly searchFailure = signal<string | undefined>(undefined);
  protected readonly results = viewChild.required<ElementRef<HTMLElement>>('results');

  constructor() {
    // The keyboard, or large text, would hide what was found.
    afterRenderEffect(() => {
      if (this.matches().length > 0 || this.place())
        this.results().nativeElement.scrollIntoView({ block: 'nearest' });
    });
  }

  protected async locate(): Promise<void> {
    this.#forgetResults();
    this.isLocating.set(true);
    try {
      const places = await this.#places();
      const result = await places.locate(this.need());
      // Someone who typed an address while the device was still looking has chosen that.
      if (!this.isLocating()) return;
      if (typeof result !== 'string') {
        this.place.set(result);
        return;
      }
      this.locationProblem.set(LOCATION_WORDING[result]);
      if (result === 'denied') this.openSettings.set(places.openSettings);
      this.form.address().focusBoundControl();
    } catch (error) {
      this.locationProblem.set(messageOf(error));
    } finally {
      this.isLocating.set(false);
    }
  }

  protected async search(event: Event): Promise<void> {
    event.preventDefault();
    this.#forgetResults();
    const failure = await submitForm(this.form, async ({ address }) => {
      const found = await (await this.#places()).search(address);
      const matches = found.map((place) => ({ ...place, typed: address }));
      if (matches.length === 1) this.place.set(matches[0]);
      else this.matches.set(matches);
    });
    this.searchFailure.set(failure);
  }

  protected forgetPlace(): void {
    this.place.set(undefined);
    this.matches.set([]);
  }

  #forgetResults(): void {
    this.forgetPlace();
    this.isLocating.set(false);
    this.locationProblem.set(undefined);
    this.openSettings.set(undefined);
    this.searchFailure.set(undefined);
  }
}
