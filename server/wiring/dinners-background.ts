import type { Background } from '../common/background.ts';

export const dinnersBackground: Background = { jobs: [], sweeps: [] };
