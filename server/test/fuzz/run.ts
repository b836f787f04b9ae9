import { contract } from '#domain/api/contract';
import { ERRORS } from '#domain/errors';
import { after, HOUR } from '#domain/time';
import { EXPECTATIONS } from '../access/expectations.ts';
import { send } from '../access/send.ts';
import { aStreet, ROLES } from '../access/street.ts';
import { moveClock, TEST_START } from '../support/scenarios.ts';
import { diceFrom } from './dice.ts';
import { generateInput, KnownValues } from './generate.ts';
import { garble, mutate } from './junk.ts';

/** Few enough that nobody on one street meets the limit on writes. */
const REQUESTS_PER_STREET = 500;

/** These would turn the rest into "sign in" or "not found", so they wait for a street's last fifth. */
const ENDINGS = [
  'DELETE /me',
  'DELETE /session',
  'POST /demo/clock',
  'POST /moderation/users/:id/actions',
];
const NAMES = Object.keys(contract);
const EARLY_NAMES = NAMES.filter((name) => !ENDINGS.includes(name));

/** A reply is a success, or a 4xx that says what is wrong. */
function isSound({ status, text }) {
  if (status < 400) return true;
  const { code, message } = JSON.parse(text.startsWith('{') ? text : '{}');
  return status < 500 && ERRORS[code]?.[0] === status && Boolean(message);
}

function plan(dice, street, known, operator, isEnding) {
  const name = dice.pick(isEnding ? NAMES : EARLY_NAMES);
  const { statuses, input: example } = dice.pick([EXPECTATIONS[name]].flat());
  const allowed = ROLES.filter((_, index) => statuses.split(' ')[index] === 'ok');
  const role = dice.pick(allowed.length > 0 && dice.chance(0.8) ? allowed : ROLES);
  const isOperator = contract[name].access === 'operator' && dice.chance(0.9);
  const valid = generateInput(dice, known, name, dice.chance(0.7) ? example(street) : undefined);
  const kind = dice.pick(['valid', 'valid', 'valid', 'mutated', 'mutated', 'junk']);
  return {
    name,
    caller: isOperator ? operator : street.people[role],
    input: kind === 'mutated' ? mutate(dice, valid) : valid,
    tamper: kind === 'junk' ? garble(dice) : undefined,
  };
}

/** Sends `count` requests to a server in demo mode, and gives those that it answered badly. */
export async function fuzz(server, { count, seed, connections = 1, onProgress = () => undefined }) {
  const dice = diceFrom(seed);
  const result = { faults: [], statuses: {}, succeeded: new Set<string>() };

  async function attempt({ name, caller, input, tamper }, known) {
    const reply = await send(caller, name, input, tamper).catch((error) => ({
      status: 599,
      text: String(error.cause ?? error),
    }));
    result.statuses[reply.status] = (result.statuses[reply.status] ?? 0) + 1;
    if (!isSound(reply)) result.faults.push({ name, input, tamper: tamper?.toString(), ...reply });
    if (reply.status >= 300) return;
    result.succeeded.add(name);
    if (reply.text.startsWith('{') && !name.includes('openapi'))
      known.learn(name, JSON.parse(reply.text));
  }

  for (let sent = 0; sent < count; sent += REQUESTS_PER_STREET) {
    await moveClock(server, TEST_START);
    const { people, ...things } = await aStreet(server);
    const known = new KnownValues();
    known.learn('GET /health', { things, userId: Object.values(people).map(({ id }) => id) });
    const share = Math.min(REQUESTS_PER_STREET, count - sent) / 5;
    let now = new Date(TEST_START);
    for (let fifth = 1; fifth <= 5; fifth++) {
      let left = share;
      const connection = async () => {
        while (left-- > 0) {
          await attempt(
            plan(dice, { people, ...things }, known, server.operator, fifth === 5),
            known,
          );
        }
      };
      await Promise.all(Array.from({ length: connections }, connection));
      // Holds lapse, dinners close and earnings are released while the requests go on.
      now = after(now, dice.pick([0, 0, 0, 0.2, 3.2, fifth === 5 ? 60 : 0]) * HOUR);
      await moveClock(server, now);
    }
    onProgress(sent + share * 5, result);
  }
  return result;
}
