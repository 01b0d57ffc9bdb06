import {listContents, zip as zipPath} from 'react-native-zip-archive';
import {zip} from './zip';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  zip: jest.fn(),
}));

it('compresses a directory at the fastest level', async () => {
  await zip.createArchive('/documents/staging', '/cache/backup.zip');

  expect(zipPath).toHaveBeenCalledWith('/documents/staging', '/cache/backup.zip', 1);
});

it('lists the uncompressed size of each entry', async () => {
  listContents.mockResolvedValue([
    {path: 'canteen.db', size: 4096, compressedSize: 300, isDirectory: false, isEncrypted: false},
  ]);

  expect(await zip.listEntries('/cache/backup.zip')).toEqual([
    {path: 'canteen.db', isDirectory: false, byteCount: 4096},
  ]);
});
