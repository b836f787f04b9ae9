import { PHOTO_WIDTHS, type PhotoWidth } from '#domain/photos';
import { API_URL } from './build-settings';

export function photoAt(url: string, width: PhotoWidth): string {
  return `${API_URL}${url}?w=${width}`;
}

export function photoSourceSet(url: string): string {
  return PHOTO_WIDTHS.map((width) => `${photoAt(url, width)} ${width}w`).join(', ');
}
