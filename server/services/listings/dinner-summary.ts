import { type RawBuilder, sql } from 'kysely';
import type { DinnerSummary } from '#domain/api/listings';
import { isoInstant } from '../../db/iso-instant.ts';
import { personFrom } from '../people/person.ts';

/**
 * Selects the listing in the row of `table`, which is `listings` or its alias, as a
 * `DinnerSummary`. It does not ask who may see it: that is `isVisibleListing`.
 */
export function dinnerSummaryFrom(table = 'listings'): RawBuilder<DinnerSummary> {
  const column = (name: string): RawBuilder<unknown> => sql.ref(`${table}.${name}`);
  return sql`json_build_object(
    'id', ${column('id')},
    'dishName', ${column('dishSnapshot')} -> 'name',
    'photoUrl', ${column('dishSnapshot')} -> 'photoUrls' -> 0,
    'allergens', ${column('dishSnapshot')} -> 'allergens',
    'cook', (select ${personFrom('dinnerCook')} from users dinner_cook
      where dinner_cook.id = ${column('cookId')}),
    'status', ${column('status')},
    'portionsTotal', ${column('portionsTotal')},
    'portionsLeft', ${column('portionsLeft')},
    'pricePerPortionMinor', ${column('pricePerPortionMinor')},
    'currency', ${column('currency')},
    'pickupStart', ${isoInstant(column('pickupStart'))},
    'pickupEnd', ${isoInstant(column('pickupEnd'))},
    'timeZone', ${column('timeZone')},
    'areaLabel', ${column('areaLabel')})`;
}
