// Angular's worker answers every request, which would hide upload progress, hold the event stream
// open and put vendors' hosts under the worker's own policy. It sees only the app and public photos.
self.addEventListener('fetch', (event) => {
  const { method, headers, url } = event.request;
  const { origin, pathname } = new URL(url);
  const isPublicPhoto = pathname.startsWith('/api/photos/') && !headers.has('authorization');
  const isOurs = method === 'GET' && origin === self.location.origin;
  if (!isOurs || (pathname.startsWith('/api/') && !isPublicPhoto)) event.stopImmediatePropagation();
});

importScripts('./ngsw-worker.js');
