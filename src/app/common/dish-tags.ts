import { DISH_TAGS, type DishTag } from '#domain/dishes';

export const DISH_TAG_NAMES: Record<DishTag, string> = {
  soul_food: 'Soul food',
  favourite: 'Favourite',
};

export const DISH_TAG_CHOICES = DISH_TAGS.map((value) => ({ value, label: DISH_TAG_NAMES[value] }));
