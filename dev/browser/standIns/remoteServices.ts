import type {Platform, SqlRow} from '../../../src/platform/types';
import type {ProfileDirectories} from '../../protocol';
import {withFaults} from '../faults';
import {callServer, getFileUrl} from '../serverClient';

function bindMethod<Result>(method: string): (...args: unknown[]) => Promise<Result> {
  return withFaults(method, (...args) => callServer<Result>(method, ...args));
}

/** Proxies for the Node stand-ins, which the dev server hosts. */
export function createRemoteServices(
  directories: ProfileDirectories,
): Pick<Platform, 'sqlite' | 'crypto' | 'files' | 'zip' | 'pdf'> {
  return {
    sqlite: {
      async openConnection(path) {
        await bindMethod('sqlite.openConnection')(path);
        return {
          execute: bindMethod<SqlRow[]>('sqlite.execute').bind(null, path),
          close: bindMethod<void>('sqlite.close').bind(null, path),
        };
      },
    },
    crypto: {
      encryptCard: bindMethod('crypto.encryptCard'),
      decryptCard: bindMethod('crypto.decryptCard'),
      hashPassword: bindMethod('crypto.hashPassword'),
      sha256: bindMethod('crypto.sha256'),
      generateRandomHex: bindMethod('crypto.generateRandomHex'),
    },
    files: {
      ...directories,
      pathExists: bindMethod('files.pathExists'),
      createDirectory: bindMethod('files.createDirectory'),
      excludeFromCloudBackup: bindMethod('files.excludeFromCloudBackup'),
      listDirectory: bindMethod('files.listDirectory'),
      getFileSize: bindMethod('files.getFileSize'),
      copyFile: bindMethod('files.copyFile'),
      movePath: bindMethod('files.movePath'),
      deletePath: bindMethod('files.deletePath'),
      readFile: bindMethod('files.readFile'),
      writeTextFile: bindMethod('files.writeTextFile'),
      getFreeByteCount: bindMethod('files.getFreeByteCount'),
      getImageUri: getFileUrl,
    },
    zip: {
      createArchive: bindMethod('zip.createArchive'),
      listEntries: bindMethod('zip.listEntries'),
      extractArchive: bindMethod('zip.extractArchive'),
      cancelOperation: bindMethod('zip.cancelOperation'),
    },
    pdf: {renderPdf: bindMethod('pdf.renderPdf')},
  };
}
