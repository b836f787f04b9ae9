import type { Db } from './schema.ts';
import { StartupError } from './startup-error.ts';

/**
 * Marks a new database as demo or live, and refuses the other mode's: demo mode would let anyone
 * into real accounts, and live mode would pay out simulated money. Returns the clock's offset.
 */
export async function claimInstallation(db: Db, mode: 'demo' | 'live'): Promise<number> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (installation.mode !== mode) {
    throw new StartupError(
      `This database belongs to ${installation.mode} mode, so ${mode} mode will not open it.`,
    );
  }
  return installation.clockOffsetMs;
}
