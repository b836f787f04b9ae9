import { InjectionToken, type ViewContainerRef } from '@angular/core';
import type { PaymentIntent } from '#domain/api/payments';
import type { Lazy } from './lazy';

/** Where a card is entered and verified. Only the server can say whether it was charged. */
export interface CardForm {
  /** Runs any 3-D Secure check too. Gives what to tell the diner if the card was not accepted. */
  pay(intent: PaymentIntent): Promise<string | undefined>;
  destroy(): void;
}

export type MountCardForm = (place: ViewContainerRef) => Promise<CardForm>;

export const CARD_FORM = new InjectionToken<Lazy<MountCardForm>>('CardForm');
