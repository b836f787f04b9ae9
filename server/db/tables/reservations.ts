import type { Generated } from 'kysely';
import type { Allergen } from '#domain/allergens';
import type { EndReason, ReservationStatus } from '#domain/reservation-machine';

export interface ReservationTable {
  id: Generated<string>;
  listingId: string;
  dinerId: string;
  cookId: string;
  portions: number;
  amountMinor: number;
  feeMinor: number;
  currency: string;
  status: ReservationStatus;
  endReason: EndReason | null;
  paymentIntentId: string | null;
  pickupCode: string;
  pickupSlot: Date | null;
  allergensAdded: Generated<Allergen[]>;
  holdExpiresAt: Date;
  createdAt: Date;
  confirmedAt: Date | null;
  pickedUpAt: Date | null;
}

export interface ReservationTables {
  reservations: ReservationTable;
}
