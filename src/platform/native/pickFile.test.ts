import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {files} from './files';
import {pickFile} from './pickFile';

jest.mock('./files', () => ({files: {getFreeByteCount: jest.fn()}}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  files.getFreeByteCount.mockResolvedValue(1_000_000_000);
  pick.mockResolvedValue([{uri: 'content://downloads/7', name: 'backup.zip', size: 20_000_000}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///app%20cache/1f/picked-file'},
  ]);
});

it('resolves to the decoded path of the copy', async () => {
  expect(await pickFile()).toBe('/app cache/1f/picked-file');
});

it('imports a file of any type, leaving the original in place', async () => {
  await pickFile();

  expect(pick).toHaveBeenCalledWith({mode: 'import', type: '*/*'});
});

it('copies a file whose provider reports no size', async () => {
  pick.mockResolvedValue([{uri: 'content://drive/7', name: null, size: null}]);

  expect(await pickFile()).toBe('/app cache/1f/picked-file');
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFile()).toBeNull();
});

it('rejects before copying when the file does not fit', async () => {
  files.getFreeByteCount.mockResolvedValue(20_000_000);

  await expect(pickFile()).rejects.toMatchObject({details: {failure: 'diskFull'}});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('rejects when the copy has an error status', async () => {
  const copyError = 'No input stream was found for the source file';
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);

  await expect(pickFile()).rejects.toThrow(copyError);
});
