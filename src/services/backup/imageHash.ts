import type {Crypto} from '../../platform/types';

const IMAGE_PATH_PATTERN = /^images\/([0-9a-f]{64})\.[a-z0-9]+$/;

/** Checks that the file at `filePath` has the SHA-256 that the stored `imagePath` names. */
export async function isImageIntact(
  crypto: Crypto,
  imagePath: string,
  filePath: string,
): Promise<boolean> {
  const expectedHash = IMAGE_PATH_PATTERN.exec(imagePath)?.[1];
  return expectedHash !== undefined && (await crypto.sha256(filePath)) === expectedHash;
}
