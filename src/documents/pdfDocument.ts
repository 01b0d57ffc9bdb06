import type {TFunction} from 'i18next';
import type {PdfRequest} from '../platform/types';
import type {Formatter} from '../utils/format';
import {escapeMarkup, LOGO_ID, renderElement} from './svg';

export interface DocumentContext {
  schoolName: string;
  logoDataUri: string | null;
  t: TFunction;
  formatter: Formatter;
}

export interface PdfDocument extends PdfRequest {
  expectedPageCount: number;
}

export interface PageFormat {
  /** The paper size in whole points. */
  pageWidth: number;
  pageHeight: number;
  /** The drawing area in SVG units. It spans the paper's width and must end above its bottom. */
  viewWidth: number;
  viewHeight: number;
}

/**
 * One unit is one millimetre. CSS millimetres cannot be used, because WebKit prints them about 7%
 * too large; an SVG that spans the page has the same scale in every engine.
 */
export const A4: PageFormat = {pageWidth: 595, pageHeight: 842, viewWidth: 209.9, viewHeight: 290};

/** The renderer's web view has JavaScript and file access enabled. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** System fonts only: an embedded font may finish loading after printing has started. */
const STYLE_SHEET = [
  '@page{margin:0}',
  'body{margin:0;font-family:Roboto,Helvetica,Arial,sans-serif;text-rendering:geometricPrecision}',
  'svg{display:block;width:100%}',
  'svg+svg{page-break-before:always}',
].join('');

function renderLogoSymbol(logoDataUri: string): string {
  return renderElement('symbol', {id: LOGO_ID, viewBox: '0 0 100 100'}, [
    renderElement('image', {href: logoDataUri, width: 100, height: 100}),
  ]);
}

/** Each entry of `pages` is the SVG markup of one page. The logo is embedded once for all. */
export function buildPdfDocument(
  {title, format, pages}: {title: string; format: PageFormat; pages: readonly string[]},
  {logoDataUri}: DocumentContext,
): PdfDocument {
  const viewBox = `0 0 ${format.viewWidth} ${format.viewHeight}`;
  const logoSymbol = logoDataUri === null ? '' : renderLogoSymbol(logoDataUri);
  const pageElements = pages.map((page, index) =>
    renderElement('svg', {viewBox}, index === 0 ? [logoSymbol, page] : [page]),
  );
  return {
    html:
      '<!DOCTYPE html><html><head><meta charset="utf-8">' +
      `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
      `<title>${escapeMarkup(title)}</title><style>${STYLE_SHEET}</style>` +
      `</head><body>${pageElements.join('')}</body></html>`,
    pageWidth: format.pageWidth,
    pageHeight: format.pageHeight,
    expectedPageCount: pages.length,
  };
}
