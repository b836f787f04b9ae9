import type { Background } from '../common/background.ts';

export const platformBackground: Background = { jobs: [], sweeps: [] };
