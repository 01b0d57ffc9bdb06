import type {ImageRequest, Pickers} from '../../../src/platform/types';
import {withFaults} from '../faults';
import {requestFile} from '../serverClient';

const JPEG_QUALITY = 0.8;

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept});
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function resizeImage(file: File, {maxPixels, format}: ImageRequest): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxPixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  return canvas.convertToBlob({type, quality: JPEG_QUALITY});
}

async function uploadFile(content: Blob, path: string): Promise<string> {
  await requestFile(path, {method: 'PUT', body: content});
  return path;
}

export function createPickers(cacheDirectory: string): Pickers {
  return {
    pickFile: withFaults('pickers.pickFile', async () => {
      const file = await chooseFile('');
      return file && uploadFile(file, `${cacheDirectory}/${crypto.randomUUID()}/picked-file`);
    }),
    pickImage: withFaults('pickers.pickImage', async (request: ImageRequest) => {
      const file = await chooseFile('image/*');
      const path = `${cacheDirectory}/${crypto.randomUUID()}.${request.format}`;
      return file && uploadFile(await resizeImage(file, request), path);
    }),
  };
}
