/** Cuts printed sheets along their cut marks and scans the pieces, using only the pixels. */
import jsQR from 'jsqr';
import sharp from 'sharp';
import {PIXELS_PER_MILLIMETRE, rasterizePdf, type PageImage} from './readPdf';

/** The outer end of a cut mark is the first ink from the paper's edge; scan just inside it. */
const SCAN_INSET_PIXELS = PIXELS_PER_MILLIMETRE;

export interface ScannedCard {
  /** In millimetres. */
  width: number;
  height: number;
  payload: string;
}

type PixelTest = (position: number, depth: number) => boolean;

/** Returns the center, in pixels, of each cut mark along one edge of the paper. */
function findCutMarks(edgeLength: number, hasInk: PixelTest): number[] {
  const positions = Array.from({length: edgeLength}, (_, position) => position);
  const firstInkDepth = positions.findIndex(depth =>
    positions.some(position => hasInk(position, depth)),
  );
  const depth = firstInkDepth + SCAN_INSET_PIXELS;
  const starts = positions.filter(
    position => hasInk(position, depth) && !hasInk(position - 1, depth),
  );
  const ends = positions.filter(
    position => hasInk(position, depth) && !hasInk(position + 1, depth),
  );
  return starts.map((start, index) => (start + ends[index]) / 2);
}

function getSpans(cutMarks: number[]): {start: number; length: number}[] {
  return cutMarks
    .slice(0, -1)
    .map((start, index) => ({start, length: cutMarks[index + 1] - start}));
}

async function scanPage({width, height, rgba}: PageImage): Promise<ScannedCard[]> {
  const isDark = (x: number, y: number) => rgba[(y * width + x) * 4] < 128;
  const columns = getSpans(findCutMarks(width, isDark));
  const rows = getSpans(findCutMarks(height, (y, x) => isDark(x, y)));
  const cards: ScannedCard[] = [];
  for (const row of rows) {
    for (const column of columns) {
      const region = {
        left: Math.round(column.start),
        top: Math.round(row.start),
        width: Math.round(column.length),
        height: Math.round(row.length),
      };
      const page = sharp(rgba, {raw: {width, height, channels: 4}});
      const pixels = await page.extract(region).toBuffer();
      const code = jsQR(new Uint8ClampedArray(pixels), region.width, region.height);
      if (code !== null) {
        cards.push({
          width: column.length / PIXELS_PER_MILLIMETRE,
          height: row.length / PIXELS_PER_MILLIMETRE,
          payload: code.data,
        });
      }
    }
  }
  return cards;
}

/** Returns, for each page, the pieces that carry a readable QR code, in reading order. */
export async function scanCardSheets(pdfPath: string): Promise<ScannedCard[][]> {
  return Promise.all((await rasterizePdf(pdfPath)).map(scanPage));
}
