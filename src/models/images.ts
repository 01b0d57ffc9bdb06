import type {ImageRequest} from '../platform/types';

/** An image field of a form. A stored `path` is relative to the data directory. */
export type ImageInput =
  {kind: 'stored'; path: string} | {kind: 'picked'; temporaryPath: string} | null;

/** PNG keeps the transparency of a logo. */
export const LOGO_IMAGE_REQUEST: ImageRequest = {maxPixels: 512, format: 'png'};
export const PHOTO_IMAGE_REQUEST: ImageRequest = {maxPixels: 512, format: 'jpg'};

export function createImageInput(storedPath: string | null): ImageInput {
  return storedPath === null ? null : {kind: 'stored', path: storedPath};
}
