import type { WritableSignal } from '@angular/core';
import { type FieldTree, form, validate, validateStandardSchema } from '@angular/forms/signals';
import type { Allergen } from '#domain/allergens';
import { type DishInput, dishInput } from '#domain/api/dishes';

/** `allergens` is null until the cook has answered; an empty list is "None of these". */
export type DishModel = Omit<DishInput, 'allergens'> & { allergens: Allergen[] | null };

export function toModel(dish: DishInput | undefined): DishModel {
  const { name = '', description = '', photoUrls = [], allergens = null, tags = [] } = dish ?? {};
  return { name, description, photoUrls, allergens, tags };
}

export function dishForm(model: WritableSignal<DishModel>): FieldTree<DishModel> {
  const { name, description, allergens } = dishInput.shape;
  return form(model, (dish) => {
    validateStandardSchema(dish.name, name);
    validateStandardSchema(dish.description, description.unwrap());
    validate(dish.allergens, ({ value }) =>
      allergens
        .safeParse(value())
        .error?.issues.map(({ message }) => ({ kind: 'answer', message })),
    );
  });
}
