import type { Background } from '../common/background.ts';
import { sampleDinners } from '../services/demo/post-sample-dinners.ts';
import { deleteExpiredRows } from '../services/housekeeping/delete-expired-rows.ts';
import { eraseOrphanedPhotos } from '../services/housekeeping/erase-orphaned-photos.ts';
import { revokeAppleGrant } from '../services/identities/erase-identities.ts';
import { removePhotoFiles } from '../services/photos/photo-files.ts';

export const platformBackground: Background = {
  jobs: [removePhotoFiles, revokeAppleGrant],
  sweeps: [sampleDinners, deleteExpiredRows, eraseOrphanedPhotos],
};
