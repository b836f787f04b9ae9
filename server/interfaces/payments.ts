export interface Payments {}
