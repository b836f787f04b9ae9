import { hash } from 'node:crypto';

/** Choices that follow from a seed alone. */
export function seeded(seed: string | number) {
  let count = 0;
  const next = () => hash('sha256', `${seed} ${count++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    between,
    chance: (probability) => next() < probability,
    pick: (options) => options[between(0, options.length - 1)],
    /** One key of `{key: weight}`. */
    weighted(weights: Record<string, number>) {
      let left = next() * Object.values(weights).reduce((sum, weight) => sum + weight, 0);
      return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
    },
  };
}
