import { hash } from 'node:crypto';

/** Choices that follow from a seed. */
export function diceFrom(seed: number) {
  let throws = 0;
  const next = () => hash('sha256', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    between,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
  };
}

export type Dice = ReturnType<typeof diceFrom>;
