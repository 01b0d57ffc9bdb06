import {keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {StorageError} from '../../models/errors';
import {ignoreCancellation} from './documentPickerErrors';
import {files} from './files';
import {convertUriToPath} from './fileUri';

/** Android counts reserved blocks as free space. */
const FREE_SPACE_MARGIN_BYTE_COUNT = 5_000_000;

export async function pickFile(): Promise<string | null> {
  // Chat apps and file managers disagree on the MIME type of a zip file, so all types are offered.
  // In `open` mode, keepLocalCopy would move the user's original on iOS.
  const documents = await pick({mode: 'import', type: types.allFiles}).catch(ignoreCancellation);
  if (documents === null) {
    return null;
  }
  const [{uri, size}] = documents;

  // On Android, keepLocalCopy crashes the app when it cannot create its directory.
  const requiredByteCount = (size ?? 0) + FREE_SPACE_MARGIN_BYTE_COUNT;
  if ((await files.getFreeByteCount()) < requiredByteCount) {
    throw new StorageError('diskFull', `Copying the picked file needs ${requiredByteCount} bytes`);
  }

  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}
