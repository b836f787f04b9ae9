import type { Background } from '../common/background.ts';

export const moneyBackground: Background = { jobs: [], sweeps: [] };
