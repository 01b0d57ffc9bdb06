import {randomUUID} from 'node:crypto';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import type {Browser, BrowserType} from 'playwright-core';
import type {PdfRenderer, PdfRequest, RenderedPdf} from '../../src/platform/types';
import {getChromiumLaunchOptions} from './chromium';

const POINTS_PER_INCH = 72;

/** Shared by every renderer in this process, because a launch takes about a second. */
let browserPromise: Promise<Browser> | undefined;

function launchBrowser(): Promise<Browser> {
  // Loading Playwright is slow too, and most importers of this module never render a PDF.
  const playwright: {chromium: BrowserType} = createRequire(__filename)('playwright-core');
  return playwright.chromium.launch(getChromiumLaunchOptions());
}

/** A process that has rendered a PDF does not exit until this is called. */
export async function closePdfBrowser(): Promise<void> {
  const browser = await browserPromise;
  browserPromise = undefined;
  await browser?.close();
}

async function printPage(request: PdfRequest, path: string): Promise<RenderedPdf> {
  browserPromise ??= launchBrowser();
  const page = await (await browserPromise).newPage({offline: true});
  try {
    await page.setContent(request.html);
    const pdf = await page.pdf({
      path,
      width: `${request.pageWidth / POINTS_PER_INCH}in`,
      height: `${request.pageHeight / POINTS_PER_INCH}in`,
      // iOS omits CSS backgrounds.
      printBackground: false,
    });
    return {path, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0};
  } finally {
    await page.close();
  }
}

export function createNodePdfRenderer(cacheDirectory: string): PdfRenderer {
  let isRendering = false;

  return {
    async renderPdf(request) {
      const {pageWidth, pageHeight} = request;
      if (!Number.isInteger(pageWidth) || !Number.isInteger(pageHeight)) {
        throw new Error(`Expected whole points but received ${pageWidth} x ${pageHeight}`);
      }
      if (isRendering) {
        throw new Error('renderPdf was called before the previous call had settled');
      }
      isRendering = true;
      try {
        return await printPage(request, join(cacheDirectory, `${randomUUID()}.pdf`));
      } finally {
        isRendering = false;
      }
    },
  };
}
