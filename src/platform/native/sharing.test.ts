import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  saveDocuments: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('shareFiles', () => {
  beforeEach(() => Share.open.mockResolvedValue({success: true, message: ''}));

  it('shares one file as a single attachment', async () => {
    await sharing.shareFiles(['/cache/Struk 1.pdf'], 'application/pdf');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/Struk%201.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('shares several files together', async () => {
    await sharing.shareFiles(['/cache/1.pdf', '/cache/2.pdf'], 'application/pdf');

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({urls: ['file:///cache/1.pdf', 'file:///cache/2.pdf']}),
    );
  });

  it.each([
    ['ios', {success: true, message: 'com.apple.UIKit.activity.Print'}, 'completed'],
    ['ios', {success: false, dismissedAction: true, message: ''}, 'cancelled'],
    ['android', {success: true, message: 'ComponentInfo{com.whatsapp/Picker}'}, 'unknown'],
    ['android', {success: false, dismissedAction: true, message: 'CANCELED'}, 'unknown'],
  ])('on %s reports %j as %s', async (os, result, expectedOutcome) => {
    Platform.OS = os;
    Share.open.mockResolvedValue(result);

    expect(await sharing.shareFiles(['/cache/1.pdf'], 'application/pdf')).toBe(expectedOutcome);
  });
});

describe('saveFile', () => {
  const saveBackup = () => sharing.saveFile('/cache/backup 1.zip', 'application/zip');

  it('saves a copy under the name of the source file', async () => {
    saveDocuments.mockResolvedValue([{uri: 'content://saved', name: 'backup 1.zip', error: null}]);

    expect(await saveBackup()).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/backup%201.zip'],
      fileName: 'backup 1.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await saveBackup()).toBe('cancelled');
  });

  it('rejects when the result carries a write error', async () => {
    const error = 'No data was copied to the destination file';
    saveDocuments.mockResolvedValue([{uri: 'content://saved', name: null, error}]);

    await expect(saveBackup()).rejects.toThrow(error);
  });

  it('rejects when another picker is open', async () => {
    saveDocuments.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

    await expect(saveBackup()).rejects.toEqual({code: 'ASYNC_OP_IN_PROGRESS'});
  });
});
