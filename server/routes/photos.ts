import type { Routes } from '../common/routing.ts';
import { getPhoto } from '../services/photos/get-photo.ts';
import { uploadPhoto } from '../services/photos/upload-photo.ts';

export const photoRoutes: Routes = (route, ctx) => {
  route('POST /photos', ({ userId, request, query }) =>
    uploadPhoto(ctx, userId, request.raw, query.sharedWith),
  );

  route('GET /photos/:id', async ({ userId, params, query, reply }) => {
    const { webp, isPublic } = await getPhoto(ctx, userId, params.id, query.w);
    reply.type('image/webp').headers({
      'cache-control': isPublic ? 'public, max-age=31536000, immutable' : 'private, no-store',
      // The phone app's pages have an origin of their own.
      'cross-origin-resource-policy': 'cross-origin',
    });
    return webp;
  });
};
