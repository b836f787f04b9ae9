import {
  afterNextRender,
  Component,
  DestroyRef,
  inject,
  signal,
  viewChild,
  ViewContainerRef,
} from '@angular/core';
import { CARD_FORM, type CardForm } from '../../interfaces/card-form';

/** The place of whichever card form the server has selected. */
@Component({
  selector: 'app-card-field',
  host: { role: 'group', 'aria-label': 'Card' },
  template: `
    <div #place></div>
    @if (hasFailed()) {
      <p class="callout danger" role="alert">
        <span class="grow">The card form didn’t load.</span>
        <button type="button" class="button plain compact" (click)="mount()">Try again</button>
      </p>
    } @else if (!form()) {
      <p class="callout muted" role="status">Loading the card form…</p>
    }
  `,
  styles: `
    :host {
      display: block;
      min-height: 4.7rem;
    }
    .callout {
      align-items: center;
      min-height: inherit;
    }
  `,
})
export class CardField {
  readonly #loadForm = inject(CARD_FORM);
  readonly #life = inject(DestroyRef);
  readonly #form = signal<CardForm | undefined>(undefined);

  readonly form = this.#form.asReadonly();

  protected readonly place = viewChild.required('place', { read: ViewContainerRef });
  protected readonly hasFailed = signal(false);

  constructor() {
    afterNextRender(() => void this.mount());
  }

  protected async mount(): Promise<void> {
    const place = this.place();
    this.hasFailed.set(false);
    try {
      const form = await (await this.#loadForm())(place);
      if (this.#life.destroyed) form.destroy();
      else this.#life.onDestroy(() => form.destroy());
      this.#form.set(form);
    } catch {
      this.hasFailed.set(true);
    }
  }
}
