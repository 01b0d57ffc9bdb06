import {randomUUID} from 'node:crypto';
import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import type {
  DatePickerProps,
  Files,
  PdfRequest,
  PdfViewProps,
  ScannerViewProps,
} from '../../src/platform/types';
import {createTestServices} from './createTestContext';

export interface TestPlatformOptions {
  languageTag?: string;
  /** Renders with Chromium. By default the "PDF" is a file that holds the HTML, which is faster. */
  hasRealPdf?: boolean;
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;

async function writeHtmlAsPdf(files: Files, {html}: PdfRequest) {
  const path = `${files.cacheDirectory}/${randomUUID()}.pdf`;
  await files.writeTextFile(path, html);
  // The documents have one <svg> element for each page.
  return {path, pageCount: html.split('<svg ').length - 1};
}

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
export function createTestPlatform({languageTag = 'en-US', hasRealPdf}: TestPlatformOptions = {}) {
  const services = createTestServices();
  const renderLightPdf = (request: PdfRequest) => writeHtmlAsPdf(services.files, request);
  return {
    ...services,
    pdf: {renderPdf: jest.fn(hasRealPdf ? services.pdf.renderPdf : renderLightPdf)},
    sharing: {
      shareFiles: jest.fn().mockResolvedValue('completed'),
      saveFile: jest.fn().mockResolvedValue('saved'),
    },
    pickers: {
      pickFile: jest.fn().mockResolvedValue(null),
      pickImage: jest.fn().mockResolvedValue(null),
    },
    camera: {
      checkPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    haptics: {triggerFeedback: jest.fn()},
    locale: {getLanguageTag: () => languageTag},
    ScannerView,
    PdfView,
    DatePicker,
  };
}
