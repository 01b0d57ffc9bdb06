import {exists, mkdir, readDir, unlink} from '@dr.pogodin/react-native-fs';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('deletes an existing path', async () => {
  exists.mockResolvedValue(true);

  await files.deletePath('/cache/a');

  expect(unlink).toHaveBeenCalledWith('/cache/a');
});

it('treats a missing path as deleted', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(files.deletePath('/cache/a')).resolves.toBeUndefined();
});

it('converts directory items to JSON values', async () => {
  readDir.mockResolvedValue([
    {name: 'images', size: 64, mtime: new Date(0), isDirectory: () => true},
    {name: 'canteen.db', size: 4096, mtime: new Date(0), isDirectory: () => false},
  ]);

  expect(await files.listDirectory('/documents')).toEqual([
    {name: 'images', isDirectory: true, byteCount: 64},
    {name: 'canteen.db', isDirectory: false, byteCount: 4096},
  ]);
});

it('excludes a directory from iCloud backup', async () => {
  await files.excludeFromCloudBackup('/documents/sangu');

  expect(mkdir).toHaveBeenCalledWith('/documents/sangu', {NSURLIsExcludedFromBackupKey: true});
});
