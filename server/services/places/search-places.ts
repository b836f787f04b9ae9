import type { Page } from '#domain/api/fields';
import type { Place } from '#domain/api/places';
import type { Context } from '../../common/context.ts';
import { AppError } from '../../common/errors.ts';
import { reportOutage } from '../../common/report-outage.ts';
import { countLookup } from './count-lookup.ts';

export async function searchPlaces(
  ctx: Context,
  userId: string,
  address: string,
): Promise<Page<Place>> {
  await countLookup(ctx, userId);
  const items = await ctx.geocoder
    .search(address)
    .catch(reportOutage(ctx, 'unavailable', "We can't look up addresses right now. Try again."));
  if (items.length === 0) {
    const message = "We couldn't find that address. Type it again, with its town or city.";
    throw new AppError('address_not_found', message, { address: message });
  }
  return { items, nextCursor: null };
}
