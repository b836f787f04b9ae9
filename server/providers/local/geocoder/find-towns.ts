import { haversineKm } from '#domain/geo';
import { fold } from './fold.ts';
import { type Mention, mentionsIn } from './mentions.ts';
import type { Town, Towns } from './towns.ts';
import { COUNTRY_NAMES, POSTCODES, REGION_ABBREVIATIONS } from './vocabulary.ts';

const MAX_MATCHES = 6;
const SMALL_TOWN = 3000;
const DISTRICT_WITHIN_KM = 20;

/** What each clue is worth. One point weighs as much as ten times the population. */
const POINTS = { region: 5, country: 4, county: 3, district: 4, postcode: 2, endsPart: 2 };

export const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** The towns that an address may mean, the likeliest first. */
export function findTowns(towns: Towns, address: string): Town[] {
  const mentions = mentionsIn(towns, address);
  const ranked = mentions
    .flatMap((mention) =>
      mention.towns.map((town) => {
        const clues = cluesFor(town, mention, mentions);
        return { town, mention, clues, score: clues + Math.log10(town.population ?? SMALL_TOWN) };
      }),
    )
    // Many a common word is some village's name, so a village needs a clue.
    .filter(({ town, clues }) => clues > 0 || town.population)
    .sort((one, other) => other.score - one.score);
  const [best] = ranked;
  return ranked
    .filter(({ mention, clues }) => mention === best?.mention && clues >= best.clues)
    .slice(0, MAX_MATCHES)
    .map(({ town }) => town);
}

function cluesFor(town: Town, { before, after, endsPart }: Mention, all: Mention[]): number {
  const rest = ` ${before} | ${after} `;
  const names = (...spellings: string[]): boolean =>
    spellings.some((spelling) => spelling && rest.includes(` ${fold(spelling)} `));
  // Codes such as DE and IN are also words, so they count only after the town.
  const codes = (code = ''): boolean =>
    /^\D+$/.test(code) && ` ${after} `.includes(` ${fold(code)} `);
  const { country, regionCode, region, county } = town;
  const abbreviation = REGION_ABBREVIATIONS[country]?.[Number(regionCode)] ?? regionCode;
  const postcode = POSTCODES.find(([pattern]) => pattern.test(rest.trim()));

  const found: Record<keyof typeof POINTS, boolean> = {
    region: names(region) || codes(abbreviation),
    country:
      names(countryNames.of(country) ?? '', ...(COUNTRY_NAMES[country] ?? [])) || codes(country),
    county: names(county.replace(/^County | County$/, '')),
    district: all.some(({ towns }) => towns.some((city) => isDistrictOf(town, city))),
    postcode: postcode?.[1].includes(country) ?? false,
    endsPart,
  };
  return Object.entries(POINTS)
    .filter(([clue]) => found[clue as keyof typeof POINTS])
    .reduce((sum, [, points]) => sum + points, 0);
}

function isDistrictOf(town: Town, city: Town): boolean {
  return (
    (city.population ?? 0) > (town.population ?? 0) &&
    city.name !== town.name &&
    haversineKm(town, city) < DISTRICT_WITHIN_KM
  );
}
