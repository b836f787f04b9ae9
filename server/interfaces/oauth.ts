export interface OAuth {}
