import type { JobName } from '../../common/job-queue.ts';

// Named here and defined in `payments`: the machine starts these jobs, and they drive the machine.

export const SYNC_PAYMENT: JobName<{ intentId: string }> = { name: 'sync-payment' };
export const SYNC_REFUND: JobName<{ refundId: string }> = { name: 'sync-refund' };
