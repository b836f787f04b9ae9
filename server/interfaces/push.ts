export interface Push {}
