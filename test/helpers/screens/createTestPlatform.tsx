import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import type {DatePickerProps, PdfViewProps, ScannerViewProps} from '../../../src/platform/types';
import {createHtmlFileRenderer} from '../../pdf/createHtmlFileRenderer';
import {createTestServices} from '../createTestContext';

interface TestPlatformOptions {
  languageTag?: string;
  isCameraPermitted?: boolean;
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;

function PdfView(props: PdfViewProps) {
  const reportLoad = useEffectEvent(props.onLoad);
  useEffect(() => reportLoad(), [props.path]);
  return <View testID="pdf-view" {...props} />;
}

function DatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

function ScannerView(props: ScannerViewProps) {
  return <View testID="scanner-view" {...props} />;
}

/**
 * Returns a whole `Platform` on the Node stand-ins. The PDF renderer, sharing, the pickers, the
 * camera permission and haptics are Jest mocks: they succeed, except that the pickers are cancelled.
 */
export function createTestPlatform({
  languageTag = 'en-US',
  isCameraPermitted = true,
}: TestPlatformOptions = {}) {
  const services = createTestServices();
  return {
    ...services,
    pdf: {renderPdf: jest.fn(createHtmlFileRenderer(services.files).renderPdf)},
    sharing: {
      shareFiles: jest.fn().mockResolvedValue('completed'),
      saveFile: jest.fn().mockResolvedValue('saved'),
    },
    pickers: {
      pickFile: jest.fn().mockResolvedValue(null),
      pickImage: jest.fn().mockResolvedValue(null),
    },
    camera: {
      checkPermission: jest.fn().mockResolvedValue(isCameraPermitted),
      requestPermission: jest.fn().mockResolvedValue(isCameraPermitted),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    haptics: {triggerFeedback: jest.fn()},
    locale: {getLanguageTag: () => languageTag},
    ScannerView,
    PdfView,
    DatePicker,
  };
}
