import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pickupSlots, SLOT_LENGTH } from './pickup-slots.ts';
import { after, MINUTE } from './time.ts';

const at = (time) => new Date(`2027-01-12T${time}Z`);

test.each([
  ['17:00', ['18:00', '18:15', '18:30', '18:45']],
  ['18:20', ['18:30', '18:45']],
  ['18:30', ['18:30', '18:45']],
  ['18:45', ['Now']],
  ['18:59', ['Now']],
  ['19:00', []],
])('at %s, a window of 18:00 to 19:00 offers %j', (now, labels) => {
  const slots = pickupSlots({ pickupStart: at('18:00'), pickupEnd: at('19:00') }, at(now));
  expect(
    slots.map(({ start, isNow }) => (isNow ? 'Now' : start.toISOString().slice(11, 16))),
  ).toEqual(labels);
});

test('until a window ends there is a slot, inside it and not yet over', () => {
  const pickupStart = at('18:07');
  return fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 240 }),
      fc.integer({ min: -60, max: 260 }),
      (length, elapsed) => {
        const [pickupEnd, now] = [length, elapsed].map((minutes) =>
          after(pickupStart, minutes * MINUTE),
        );
        const slots = pickupSlots({ pickupStart, pickupEnd }, now);
        expect(slots.length > 0).toBe(now < pickupEnd);
        for (const { start, isNow } of slots) {
          expect(start >= pickupStart && start < pickupEnd && after(start, SLOT_LENGTH) > now).toBe(
            true,
          );
          expect(isNow || start >= now).toBe(true);
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
