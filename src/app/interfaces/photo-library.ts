import { InjectionToken } from '@angular/core';
import type { Lazy } from './lazy';

export interface UploadOptions {
  /** Makes the photo private to its owner and this person. */
  sharedWith?: string;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** The way of a photo from the camera or the library to the server. */
export interface PhotoLibrary {
  /** Gives nothing if the person cancels, or denies access, which is explained to them. */
  pick(limit: number): Promise<Blob[]>;
  /** The photo taken for this screen while the app was killed. It may never settle. */
  takeRestored(): Promise<Blob | undefined>;
  /** Rejects with an `ApiError` for a file that is too large or no photo. */
  shrink(photo: Blob): Promise<Blob>;
  /** Gives the photo's URL, or rejects with an `ApiError`. */
  upload(photo: Blob, options?: UploadOptions): Promise<string>;
}

export const PHOTO_LIBRARY = new InjectionToken<Lazy<PhotoLibrary>>('PhotoLibrary');
