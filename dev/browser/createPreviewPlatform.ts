import type {Platform} from '../../src/platform/types';
import type {ProfileDirectories} from '../protocol';
import {DatePicker} from './standIns/DatePicker';
import {camera, clock, haptics, locale} from './standIns/device';
import {PdfView} from './standIns/PdfView';
import {createPickers} from './standIns/pickers';
import {createRemoteServices} from './standIns/remoteServices';
import {ScannerView} from './standIns/ScannerView';
import {createSharing} from './standIns/sharing';

export function createPreviewPlatform(directories: ProfileDirectories): Platform {
  return {
    ...createRemoteServices(directories),
    sharing: createSharing(directories.cacheDirectory),
    pickers: createPickers(directories.cacheDirectory),
    camera,
    haptics,
    clock,
    locale,
    ScannerView,
    PdfView,
    DatePicker,
  };
}
