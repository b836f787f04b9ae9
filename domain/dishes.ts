export const DISH_TAGS = ['soul_food', 'favourite'] as const;
export type DishTag = (typeof DISH_TAGS)[number];
