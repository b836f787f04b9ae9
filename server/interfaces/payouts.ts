export interface Payouts {}
