import { fold } from './fold.ts';

const foldAll = (list: string): Set<string> => new Set(list.split(/\s+/).map(fold));

/** A name just before one of these is a street's: "London Road". */
export const STREET_ENDINGS = foldAll(`street st road rd avenue ave av lane ln drive dr way close
  court ct place pl square sq terrace crescent gardens grove mews row walk boulevard blvd highway
  hwy parkway parade house straße str allee platz weg`);

/** A name soon after one of these is a street's: "rue de Rennes". */
export const STREET_BEGINNINGS = foldAll(`rue avenue boulevard quai place via viale piazza corso
  calle avenida plaza paseo carrer rua ulica ul`);

/** What people type for a town that the list has under another name. */
export const OTHER_NAMES = new Map(
  `München=Munich, Nürnberg=Nuremberg, Cologne=Köln, Hanover=Hannover, Wien=Vienna, Genève=Geneva,
  Roma=Rome, Milano=Milan, Napoli=Naples, Torino=Turin, Firenze=Florence, Venezia=Venice,
  Genova=Genoa, Lisboa=Lisbon, Seville=Sevilla, Praha=Prague, Warszawa=Warsaw, Cracow=Kraków,
  København=Copenhagen, Göteborg=Gothenburg, Bruxelles=Brussels, Brussel=Brussels, Ghent=Gent,
  Antwerpen=Antwerp, Den Haag=The Hague, București=Bucharest, Beograd=Belgrade, Athina=Athens,
  Kiev=Kyiv, Bombay=Mumbai, Bangalore=Bengaluru, NYC=New York City, Bronx=The Bronx,
  Hull=Kingston upon Hull, Ciudad de México=Mexico City, CDMX=Mexico City, Saigon=Ho Chi Minh City`
    .split(',')
    .map((pair) => pair.split('=').map(fold) as [string, string]),
);

/** Beside a country's code and English name. */
export const COUNTRY_NAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  AT: ['Österreich'],
  BE: ['België', 'Belgique'],
  BR: ['Brasil'],
  CH: ['Schweiz', 'Suisse'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: ['UK', 'Britain'],
  IT: ['Italia'],
  NL: ['Nederland', 'Holland'],
  PL: ['Polska'],
  SE: ['Sverige'],
  TR: ['Turkey'],
  US: ['USA'],
};

/** Postal abbreviations, by the list's region code. Those of the US are that code already. */
export const REGION_ABBREVIATIONS: Partial<Record<string, string[]>> = {
  AU: ['', 'ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'],
  CA: ['', 'AB', 'BC', 'MB', 'NB', 'NL', '', 'NS', 'ON', 'PE', 'QC', 'SK', 'YT', 'NT', 'NU'],
};

/** Postcodes in folded text, and the countries that write them so. */
export const POSTCODES: [pattern: RegExp, countries: string][] = [
  [/\b[a-z]{1,2}\d[a-z\d]?(?: ?\d[a-z]{2}\b|$)/, 'GB'],
  [/\b[a-z]\d[a-z] ?\d[a-z]\d\b/, 'CA'],
  [/\b\d{4} ?(?!st|nd|rd|th)[a-z]{2}\b/, 'NL'],
  [/ \d{5}\b/, 'US DE FR ES IT FI MX MY TH TR ID KR GR UA'],
  [/ \d{4}\b/, 'AU NZ AT CH BE DK NO HU ZA PH PT'],
  [/ \d{6}\b/, 'IN CN SG RO RU CO'],
];
