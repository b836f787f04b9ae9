export interface PhotoStore {}
