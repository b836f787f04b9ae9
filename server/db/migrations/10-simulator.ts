export const simulator = '';
