import {Platform as ReactNativePlatform} from 'react-native';
import {systemClock} from '../systemClock';
import type {Platform} from '../types';
import {AndroidDatePicker} from './AndroidDatePicker';
import {camera} from './camera';
import {crypto} from './crypto';
import {files} from './files';
import {haptics} from './haptics';
import {IosDatePicker} from './IosDatePicker';
import {locale} from './locale';
import {pdf} from './pdf';
import {PdfView} from './PdfView';
import {pickFile} from './pickFile';
import {pickImage} from './pickImage';
import {ScannerView} from './ScannerView';
import {sharing} from './sharing';
import {sqlite} from './sqlite';
import {zip} from './zip';

export const nativePlatform: Platform = {
  sqlite,
  crypto,
  files,
  zip,
  pdf,
  sharing,
  pickers: {pickFile, pickImage},
  camera,
  haptics,
  clock: systemClock,
  locale,
  ScannerView,
  PdfView,
  DatePicker: ReactNativePlatform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
