import { expect, test, vi } from 'vitest';
import { contract } from '#domain/api/contract';
import { fuzz } from '../fuzz/run.ts';
import { useServer } from '../support/test-server.ts';

const server = useServer();

test('valid, mutated and junk requests get no 500, and make no job fail', async () => {
  const warnings = vi.spyOn(server.ctx.log, 'warn');
  const { faults, succeeded } = await fuzz(server, { count: 1000, seed: 1 });
  expect(faults).toEqual([]);
  expect(warnings.mock.calls).toEqual([]);
  // Or it would only be testing the validation in front of the services.
  expect(succeeded.size).toBeGreaterThan(0.7 * Object.keys(contract).length);
});
