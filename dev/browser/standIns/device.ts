import {systemClock} from '../../../src/platform/systemClock';
import type {CameraPermission, Clock, Haptics, Locale} from '../../../src/platform/types';
import {withFaults} from '../faults';
import {options} from '../options';

/** The effects that a browser cannot show. */
export const deviceEvents: string[] = [];

let isCameraGranted = !options.isCameraDenied;

/** Acts as a visit to the system settings, after which the app returns to the foreground. */
export function setCameraPermission(isGranted: boolean): void {
  isCameraGranted = isGranted;
  document.dispatchEvent(new Event('visibilitychange'));
}

export const camera: CameraPermission = {
  checkPermission: withFaults('camera.checkPermission', async () => isCameraGranted),
  requestPermission: withFaults('camera.requestPermission', async () => isCameraGranted),
  async openSettings() {
    deviceEvents.push('camera.openSettings');
    setCameraPermission(true);
  },
};

export const haptics: Haptics = {
  triggerFeedback: kind => void deviceEvents.push(`haptics.${kind}`),
};

export const locale: Locale = {getLanguageTag: () => navigator.language};

export const clock: Clock = {
  ...systemClock,
  getWallTime: () => systemClock.getWallTime() + options.clockOffsetMilliseconds,
};
