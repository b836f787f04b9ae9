import type { Generated } from 'kysely';
import type { Allergen } from '#domain/allergens';
import type { DishSnapshot } from '#domain/api/dishes';
import type { DishTag } from '#domain/dishes';
import type { Audience, ListingStatus } from '#domain/listings';
import type { Cube, Json } from './columns.ts';

export interface DishTable {
  id: Generated<string>;
  ownerId: string;
  name: string;
  description: string;
  photoUrls: string[];
  allergens: Allergen[];
  tags: DishTag[];
  requestId: string | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface ListingTable {
  id: Generated<string>;
  dishId: string | null;
  cookId: string;
  dishSnapshot: Json<DishSnapshot>;
  portionsTotal: number;
  portionsLeft: number;
  pricePerPortionMinor: number;
  currency: string;
  pickupStart: Date;
  pickupEnd: Date;
  timeZone: string;
  note: string | null;
  audience: Audience;
  status: ListingStatus;
  /** `lat`, `lng` and `pos` are the snapped point; the home is in the `address` columns. */
  lat: number;
  lng: number;
  pos: Cube;
  areaLabel: string;
  /** Null once the cook has deleted their account. */
  addressLine: string | null;
  addressLat: number | null;
  addressLng: number | null;
  requestId: string | null;
  followersToldAt: Date | null;
  createdAt: Date;
}

export interface DinnerTables {
  dishes: DishTable;
  listings: ListingTable;
}
