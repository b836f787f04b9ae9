import { HOUR } from './time.ts';

/** The fourteen allergens of UK and EU food law. */
export const ALLERGENS = [
  'gluten',
  'dairy',
  'egg',
  'nuts',
  'peanut',
  'soy',
  'fish',
  'shellfish',
  'molluscs',
  'sesame',
  'celery',
  'mustard',
  'lupin',
  'sulphites',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** How long after collecting a dinner its diner is still told of an added allergen. */
export const ALLERGEN_ALERT_PERIOD = 48 * HOUR;

/** People use "shellfish" for both kinds, so a warning for either covers both. */
function family(allergen: Allergen): Allergen {
  return allergen === 'molluscs' ? 'shellfish' : allergen;
}

/** The declared allergens that a diner with this avoid-list must be warned of. */
export function allergensToWarnOf(
  declared: readonly Allergen[],
  avoided: readonly Allergen[],
): Allergen[] {
  const avoidedFamilies = avoided.map(family);
  return declared.filter((allergen) => avoidedFamilies.includes(family(allergen)));
}

/** Those of these allergens that are not known yet. */
export function newAllergens(
  allergens: readonly Allergen[],
  known: readonly Allergen[],
): Allergen[] {
  return allergens.filter((allergen) => !known.includes(allergen));
}
