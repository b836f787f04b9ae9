import type { Db } from './schema.ts';
import { StartupError } from './startup-error.ts';

type Mode = 'demo' | 'live';

/** Demo mode would let anyone into real accounts, and live mode would pay out simulated money. */
export async function refuseOtherMode(db: Db, mode: Mode): Promise<void> {
  const other = await db
    .selectFrom('installation')
    .select('mode')
    .where('mode', '!=', mode)
    .executeTakeFirst();
  if (!other) return;
  throw new StartupError(
    `This database belongs to ${other.mode} mode, so ${mode} mode will not open it.`,
  );
}

/** Marks a new database as this mode's. Returns the offset of its clock. */
export async function claimInstallation(db: Db, mode: Mode): Promise<number> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await refuseOtherMode(db, mode);
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  return installation.clockOffsetMs;
}
