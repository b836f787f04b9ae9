import type { Generated } from 'kysely';

export interface SignInTables {
  signInCodes: { email: string; code: string; failures: Generated<number>; expiresAt: Date };
}
