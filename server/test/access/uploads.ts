import sharp from 'sharp';
import type { Client } from '../support/client.ts';

const create = { width: 8, height: 8, channels: 3, background: 'tomato' } as const;
export const TINY_PHOTO = await sharp({ create }).png().toBuffer();

/** Uploads a photo and gives its URL; with `sharedWith`, it is a chat photo. */
export async function aPhotoUrl(owner: Client, sharedWith?: { id: string }): Promise<string> {
  const query = sharedWith ? `?sharedWith=${sharedWith.id}` : '';
  const { status, body } = await owner.upload(TINY_PHOTO, query);
  if (status !== 200) throw new Error(`The upload gave ${status}: ${JSON.stringify(body)}`);
  return body.url;
}

export const idOfPhoto = (url: string) => url.split('/').at(-1);

export async function photoStatus(viewer: Client, url: string) {
  return (await viewer.request('GET /photos/:id', { params: { id: idOfPhoto(url) } })).status;
}
