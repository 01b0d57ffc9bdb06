import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {ShareOutcome, Sharing} from '../types';
import {ignoreCancellation} from './documentPickerErrors';
import {convertPathToUri} from './fileUri';

async function shareFiles(paths: readonly string[], mimeType: string): Promise<ShareOutcome> {
  const urls = paths.map(convertPathToUri);
  // Android sends `urls` as ACTION_SEND_MULTIPLE, which receipt printer apps may not accept.
  const attachments = urls.length === 1 ? {url: urls[0]} : {urls};
  const {success} = await Share.open({...attachments, type: mimeType, failOnCancel: false});
  if (Platform.OS === 'android') {
    return 'unknown';
  }
  return success ? 'completed' : 'cancelled';
}

async function saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'> {
  const documents = await saveDocuments({
    sourceUris: [convertPathToUri(path)],
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType,
    // iOS otherwise moves the source file.
    copy: true,
  }).catch(ignoreCancellation);
  if (documents === null) {
    return 'cancelled';
  }
  const [{error}] = documents;
  if (error) {
    throw new Error(`Saving ${path} failed: ${error}`);
  }
  return 'saved';
}

export const sharing: Sharing = {shareFiles, saveFile};
