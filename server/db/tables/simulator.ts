import type { IntentStatus } from '#domain/provider-statuses';

export interface SimulatedIntentTable {
  id: string;
  clientSecret: string;
  amountMinor: number;
  currency: string;
  status: IntentStatus;
  refundId: string | null;
}

export interface SimulatorTables {
  simulatedIntents: SimulatedIntentTable;
}
