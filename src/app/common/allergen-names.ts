import type { Allergen } from '#domain/allergens';

export const ALLERGEN_NAMES: Record<Allergen, string> = {
  gluten: 'Gluten',
  dairy: 'Dairy',
  egg: 'Egg',
  nuts: 'Nuts',
  peanut: 'Peanut',
  soy: 'Soy',
  fish: 'Fish',
  shellfish: 'Shellfish',
  molluscs: 'Molluscs',
  sesame: 'Sesame',
  celery: 'Celery',
  mustard: 'Mustard',
  lupin: 'Lupin',
  sulphites: 'Sulphites',
};

/** For use in a sentence: "gluten, egg and soy". */
export function listAllergens(allergens: readonly Allergen[]): string {
  const names = allergens.map((allergen) => ALLERGEN_NAMES[allergen].toLowerCase());
  return new Intl.ListFormat('en-GB').format(names);
}
