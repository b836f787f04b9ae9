import type { Background } from '../common/background.ts';
import { removePhotoFiles } from '../services/photos/photo-files.ts';

export const platformBackground: Background = { jobs: [removePhotoFiles], sweeps: [] };
