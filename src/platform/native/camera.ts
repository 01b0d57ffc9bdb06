import {
  Linking,
  PermissionsAndroid,
  Platform,
  TurboModuleRegistry,
  type TurboModule,
} from 'react-native';
import type {CameraPermission} from '../types';

interface CameraKitModule extends TurboModule {
  /** Resolves to -1 when the user has not been asked yet. */
  checkDeviceCameraAuthorizationStatus(): Promise<boolean | -1>;
  requestDeviceCameraAuthorization(): Promise<boolean>;
}

/** The library's public request method needs a mounted camera, and only checks the status. */
function getCameraKitModule(): CameraKitModule {
  return TurboModuleRegistry.getEnforcing<CameraKitModule>('RNCameraKitModule');
}

async function checkPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.CAMERA);
  }
  return (await getCameraKitModule().checkDeviceCameraAuthorizationStatus()) === true;
}

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
    return status === PermissionsAndroid.RESULTS.GRANTED;
  }
  return getCameraKitModule().requestDeviceCameraAuthorization();
}

export const camera: CameraPermission = {
  checkPermission,
  requestPermission,
  openSettings: () => Linking.openSettings(),
};
