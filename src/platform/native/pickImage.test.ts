import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {files} from './files';
import {pickImage} from './pickImage';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({createResizedImage: jest.fn()}));
jest.mock('./files', () => ({
  files: {
    cacheDirectory: '/cache',
    listDirectory: jest.fn(),
    movePath: jest.fn(),
    deletePath: jest.fn(),
  },
}));

const REQUEST = {maxPixels: 512, format: 'jpg'};

beforeEach(() => jest.resetAllMocks());

it('resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await pickImage(REQUEST)).toBeNull();
});

it('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(pickImage(REQUEST)).rejects.toThrow('Unsupported file type');
});

describe('on Android', () => {
  const COPY_NAMES = ['rn_image_picker_lib_temp_a.jpg', 'rn_image_picker_lib_temp_b.jpg'];

  beforeEach(() => {
    Platform.OS = 'android';
    launchImageLibrary.mockResolvedValue({assets: [{uri: `file:///cache/${COPY_NAMES[0]}`}]});
    ImageResizer.createResizedImage.mockResolvedValue({path: '/cache/1f.JPEG'});
    files.listDirectory.mockResolvedValue([...COPY_NAMES, 'exports'].map(name => ({name})));
  });

  it('renames the result to the requested extension', async () => {
    expect(await pickImage(REQUEST)).toBe('/cache/1f.jpg');
    expect(files.movePath).toHaveBeenCalledWith('/cache/1f.JPEG', '/cache/1f.jpg');
  });

  it("deletes both of the picker's copies and nothing else", async () => {
    await pickImage(REQUEST);

    expect(files.deletePath.mock.calls).toEqual(COPY_NAMES.map(name => [`/cache/${name}`]));
  });

  it("keeps the user's original when the gallery returns a file URI", async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///sdcard/DCIM/logo.jpg'}]});

    await pickImage(REQUEST);

    expect(files.deletePath).not.toHaveBeenCalledWith('/sdcard/DCIM/logo.jpg');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/A1.jpg'}]});
    ImageResizer.createResizedImage.mockResolvedValue({path: '/cache/1F.png'});
  });

  it('re-encodes without enlarging or keeping metadata', async () => {
    await pickImage({maxPixels: 256, format: 'png'});

    const [uri, width, height, format, , , , keepMeta, options] =
      ImageResizer.createResizedImage.mock.calls[0];
    expect({uri, width, height, format, keepMeta, ...options}).toMatchObject({
      uri: 'file:///tmp/A1.jpg',
      width: 256,
      height: 256,
      format: 'PNG',
      keepMeta: false,
      onlyScaleDown: true,
    });
  });

  it('does not rename a result that has the requested extension', async () => {
    expect(await pickImage({maxPixels: 256, format: 'png'})).toBe('/cache/1F.png');
    expect(files.movePath).not.toHaveBeenCalled();
  });

  it("deletes the picker's copy when re-encoding fails", async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Error decoding image data'));

    await expect(pickImage(REQUEST)).rejects.toThrow('Error decoding');
    expect(files.deletePath).toHaveBeenCalledWith('/tmp/A1.jpg');
  });
});
