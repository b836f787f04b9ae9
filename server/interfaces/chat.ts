export interface Chat {}
