import type {Sharing} from '../../../src/platform/types';
import {withFaults} from '../faults';
import {options} from '../options';
import {requestFile} from '../serverClient';

/** Sharing and saving are both a download. */
export function createSharing(cacheDirectory: string): Sharing {
  async function downloadFile(path: string): Promise<void> {
    if (!path.startsWith(`${cacheDirectory}/`)) {
      throw new Error(`Expected a path under ${cacheDirectory} but received ${path}`);
    }
    // The content is read first, because the app may delete the file once this call resolves.
    const content = await (await requestFile(path)).blob();
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    shareFiles: withFaults('sharing.shareFiles', async (paths: readonly string[]) => {
      for (const path of paths) {
        await downloadFile(path);
      }
      return options.shareOutcome;
    }),
    saveFile: withFaults('sharing.saveFile', async (path: string) => {
      await downloadFile(path);
      return 'saved' as const;
    }),
  };
}
