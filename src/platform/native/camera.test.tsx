import {PermissionsAndroid, Platform, TurboModuleRegistry} from 'react-native';
import {camera} from './camera';

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('checks the camera permission', async () => {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => permission === 'android.permission.CAMERA');

    expect(await camera.checkPermission()).toBe(true);
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('reports the answer %s as %s', async (status, isGranted) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);

    expect(await camera.requestPermission()).toBe(isGranted);
  });
});

describe('on iOS', () => {
  function mockCameraKitModule(status, answer) {
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
      checkDeviceCameraAuthorizationStatus: async () => status,
      requestDeviceCameraAuthorization: async () => answer,
    });
  }

  it.each([
    [true, true],
    [false, false],
    [-1, false],
  ])('reports the status %s as %s', async (status, isGranted) => {
    mockCameraKitModule(status, true);

    expect(await camera.checkPermission()).toBe(isGranted);
  });

  it.each([true, false])("resolves to the user's answer %s", async answer => {
    mockCameraKitModule(-1, answer);

    expect(await camera.requestPermission()).toBe(answer);
  });
});
