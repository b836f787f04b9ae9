export const money = '';
