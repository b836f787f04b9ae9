import timeZoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';
import type { Point } from '#domain/geo';
import { invalidField } from '../../common/errors.ts';

export interface Locale {
  timeZone: string;
  country: string;
  currency: string;
}

const currencies: Partial<Record<string, string>> = countryToCurrency;

export function localeAt({ lat, lng }: Point): Locale {
  const country = iso1A2Code([lng, lat], { level: 'territory' });
  const currency = country && currencies[country];
  if (!country || !currency) throw invalidField('lat', 'That point is not on land. Move the pin.');
  return { timeZone: timeZoneAt(lat, lng), country, currency };
}
