import { expect, test } from 'vitest';
import { ALLERGENS, allergensToWarnOf, newAllergens } from './allergens.ts';

test('each allergen warns of itself alone, but shellfish and molluscs cover each other', () => {
  expect(new Set(ALLERGENS).size).toBe(14);
  for (const avoided of ALLERGENS) {
    const seafood = ['shellfish', 'molluscs'];
    expect(allergensToWarnOf(ALLERGENS, [avoided])).toEqual(
      seafood.includes(avoided) ? seafood : [avoided],
    );
  }
  expect(allergensToWarnOf(ALLERGENS, [])).toEqual([]);
});

test('only what was not declared before is new', () => {
  expect(newAllergens(['egg', 'nuts'], ['egg', 'soy'])).toEqual(['nuts']);
});
