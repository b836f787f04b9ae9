import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { contract } from '#domain/api/contract';
import { today } from '../support/scenarios.ts';
import type { Dice } from './dice.ts';
import { AWKWARD_TEXTS, junkCursor } from './junk.ts';

const PARTS = ['params', 'query', 'body'];

/** The kind of thing that an `id` is, by the first word of its path. */
const ID_KINDS = {
  users: 'userId',
  dishes: 'dishId',
  listings: 'listingId',
  reservations: 'reservationId',
  photos: 'photoId',
  reports: 'reportId',
};

/** The names in replies under which values for an input are found. */
const SOURCES = {
  userId: ['userId', 'cookId', 'dinerId'],
  userIds: ['userId'],
  sharedWith: ['userId'],
  ids: ['listingId'],
  targetId: ['userId', 'dishId', 'listingId', 'id'],
  photoUrl: ['url'],
  photoUrls: ['url'],
  cursor: ['nextCursor'],
  code: ['pickupCode', 'demoCode'],
};

const schemas = Object.fromEntries(
  Object.entries(contract).map(([name, endpoint]) => [
    name,
    PARTS.filter((part) => endpoint[part] instanceof z.ZodType).map((part) => [
      part,
      z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' }),
    ]),
  ]),
);

const kindOfId = (name: string) => ID_KINDS[/ (?:\/moderation)?\/(\w+)/.exec(name)[1]];

/** Values that the server has given out, so that input gets past "not found" to the services. */
export class KnownValues {
  #values = new Map<string, Set<unknown>>();

  learn(name: string, value: unknown, key = '') {
    if (Array.isArray(value)) value.forEach((item) => this.learn(name, item, key));
    else if (value && typeof value === 'object') {
      for (const [inner, item] of Object.entries(value)) this.learn(name, item, inner);
      if (['', 'items'].includes(key) && value.id) this.learn(name, value.id, kindOfId(name));
    } else if (value) this.#values.set(key, (this.#values.get(key) ?? new Set()).add(value));
  }

  for(key: string) {
    return (SOURCES[key] ?? [key]).flatMap((source) => [...(this.#values.get(source) ?? [])]);
  }
}

/** Input of the shape that the contract declares; with `base`, that input with some fields redrawn. */
export function generateInput(dice: Dice, known: KnownValues, name: string, base?: object) {
  function draw(schema, key) {
    if (schema.anyOf) return draw(dice.pick(schema.anyOf), key);
    if (schema.enum) return dice.pick(schema.enum);
    if (schema.type === 'array') {
      return Array.from({ length: dice.between(0, 3) }, () => draw(schema.items, key));
    }
    if (schema.type === 'boolean') return dice.chance(0.5);
    if (schema.type === 'null') return null;
    if (key === 'cursor' && dice.chance(0.5)) return junkCursor(dice);
    const seen = known.for(key === 'id' ? kindOfId(name) : key);
    if (seen.length > 0 && dice.chance(schema.format === 'uuid' ? 0.95 : 0.6))
      return dice.pick(seen);
    if (schema.format === 'uuid') return randomUUID();
    if (schema.format === 'date-time') {
      return today(`${dice.between(14, 23)}:${dice.pick(['00', '07', '15', '30', '45'])}`);
    }
    return schema.type === 'string' ? dice.pick(AWKWARD_TEXTS) : drawNumber(schema);
  }

  function drawNumber({ type, minimum = 0, maximum = 30 }) {
    const [min, max] = [Math.max(minimum, -180), Math.min(maximum, 6000)];
    if (dice.chance(0.2)) return dice.pick([minimum, maximum]);
    return type === 'number' ? min + dice.next() * (max - min) : dice.between(min, max);
  }

  const input = { ...base };
  for (const [part, { properties = {}, required = [] }] of schemas[name]) {
    const drawn = Object.entries(properties).filter(([key]) =>
      base ? dice.chance(0.3) : required.includes(key) || dice.chance(0.4),
    );
    const fields = drawn.map(([key, schema]) => [key, draw(schema, key)]);
    input[part] = { ...input[part], ...Object.fromEntries(fields) };
  }
  return input;
}
