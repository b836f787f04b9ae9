import type { Background } from '../common/background.ts';

export const socialBackground: Background = { jobs: [], sweeps: [] };
