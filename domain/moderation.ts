/** Why something is in the moderation inbox. Users raise the first two, and the server the rest. */
export const REPORT_KINDS = [
  'report',
  'problem',
  'dispute',
  'cancellations',
  'money_job',
  'chat_job',
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const MODERATION_ACTIONS = [
  'remove',
  'refund',
  'release',
  'retry',
  'resolve',
  'suspend',
  'reinstate',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];
