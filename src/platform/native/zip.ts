import {BEST_SPEED, cancel, listContents, unzip, zip as zipPath} from 'react-native-zip-archive';
import type {Zip} from '../types';

export const zip: Zip = {
  async createArchive(sourceDirectory, archivePath) {
    await zipPath(sourceDirectory, archivePath, BEST_SPEED);
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({path, isDirectory, size}) => ({path, isDirectory, byteCount: size}));
  },
  async extractArchive(archivePath, destinationDirectory) {
    await unzip(archivePath, destinationDirectory);
  },
  cancelOperation: cancel,
};
