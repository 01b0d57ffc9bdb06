import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {ImageRequest} from '../types';
import {files} from './files';
import {convertUriToPath} from './fileUri';

const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const RESIZER_FORMATS = {jpg: 'JPEG', png: 'PNG'} as const;
const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

/** Also applies the EXIF rotation, converts HEIC and drops metadata such as the GPS position. */
async function reencodeImage(uri: string, {maxPixels, format}: ImageRequest): Promise<string> {
  const {path} = await ImageResizer.createResizedImage(
    uri,
    maxPixels,
    maxPixels,
    RESIZER_FORMATS[format],
    JPEG_QUALITY,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    SHOULD_KEEP_METADATA,
    {mode: 'contain', onlyScaleDown: true},
  );
  // Android uses the extensions .JPEG and .PNG.
  const normalizedPath = path.replace(/\w+$/, format);
  if (normalizedPath !== path) {
    await files.movePath(path, normalizedPath);
  }
  return normalizedPath;
}

async function deletePickerCopies(uri: string): Promise<void> {
  if (Platform.OS === 'ios') {
    return files.deletePath(convertUriToPath(uri));
  }
  // Android makes a second copy that it does not report, and `uri` can be the user's original.
  const entries = await files.listDirectory(files.cacheDirectory);
  for (const {name} of entries) {
    if (name.startsWith(ANDROID_PICKER_FILE_PREFIX)) {
      await files.deletePath(`${files.cacheDirectory}/${name}`);
    }
  }
}

export async function pickImage(request: ImageRequest): Promise<string | null> {
  const response = await launchImageLibrary({mediaType: 'photo', selectionLimit: 1});
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`Picking an image failed (${response.errorCode}): ${response.errorMessage}`);
  }
  try {
    return await reencodeImage(uri, request);
  } finally {
    await deletePickerCopies(uri);
  }
}
