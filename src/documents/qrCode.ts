import {create, type BitMatrix} from 'qrcode';
import {PRINT_COLORS} from './printColors';
import {renderElement} from './svg';

export const QR_ERROR_CORRECTION_LEVEL = 'M';

/**
 * A payload is ciphertext, so no segmentation shortens it and every mask pattern suits it. The
 * library's search for both would take about 10 times as long as the encoding itself.
 */
function createMatrix(payload: string): BitMatrix {
  const data = Uint8Array.from(payload, character => character.charCodeAt(0));
  return create([{mode: 'byte', data}], {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    maskPattern: 0,
  }).modules;
}

/** Draws each horizontal run of dark modules as one relative stroke, to keep the HTML small. */
function buildPathData({data, size}: BitMatrix): string {
  let pathData = '';
  for (let row = 0; row < size; row++) {
    const modules = data.subarray(row * size, (row + 1) * size);
    pathData += `M0 ${row}.5`;
    let runEnd = 0;
    for (let start = modules.indexOf(1); start !== -1; start = modules.indexOf(1, runEnd)) {
      const gapLength = start - runEnd;
      const lightIndex = modules.indexOf(0, start);
      runEnd = lightIndex === -1 ? size : lightIndex;
      pathData += `m${gapLength} 0h${runEnd - start}`;
    }
  }
  return pathData;
}

/** `payload` is ASCII. The square excludes the quiet zone, which the caller leaves blank. */
export function renderQrCode(
  payload: string,
  {x, y, size}: {x: number; y: number; size: number},
): string {
  const matrix = createMatrix(payload);
  return renderElement('path', {
    transform: `translate(${x} ${y}) scale(${(size / matrix.size).toFixed(5)})`,
    stroke: PRINT_COLORS.black,
    d: buildPathData(matrix),
  });
}
