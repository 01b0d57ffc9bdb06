/**
 * SVG text does not wrap, and nothing can measure a font before the PDF is rendered. Widths are
 * therefore upper bounds, in em, for the bold weights of Roboto, Helvetica and Arial.
 */
const CHARACTER_GROUPS: readonly [characters: string, width: number][] = [
  [" .,:;'|·ijlI", 0.31],
  ['()[]-/!frt', 0.42],
  ['0123456789aceksvxyzJ', 0.58],
  ['bdghnopquFLTZ+−×<>=?_#$*"', 0.63],
  ['ABCDEGHKNOPQRSUVXYw&', 0.78],
  ['mMW@%', 0.98],
];
/** Covers other scripts and emoji. */
const FALLBACK_WIDTH = 1.3;
const CHARACTER_WIDTHS = new Map(
  CHARACTER_GROUPS.flatMap(([characters, width]) =>
    Array.from(characters, character => [character, width] as const),
  ),
);

const SHRINK_FACTOR = 0.94;
const LINE_HEIGHT = 1.25;

/** One line of text. `y` is its baseline. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  color: string;
  isBold?: boolean;
  anchor?: 'middle' | 'end';
}

export interface TextBlock {
  lines: string[];
  fontSize: number;
  height: number;
}

export function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.get(character) ?? FALLBACK_WIDTH;
  }
  return width * fontSize;
}

function splitWord(word: string, fontSize: number, maxWidth: number): string[] {
  if (measureText(word, fontSize) <= maxWidth) {
    return [word];
  }
  return joinIntoLines(Array.from(word), '', fontSize, maxWidth);
}

function joinIntoLines(
  parts: readonly string[],
  separator: string,
  fontSize: number,
  maxWidth: number,
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const extendedLine = `${lines[lines.length - 1]}${separator}${part}`;
    if (lines.length > 0 && measureText(extendedLine, fontSize) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(part);
    }
  }
  return lines;
}

/** Breaks at spaces, and inside a word only when the word alone exceeds `maxWidth`. */
export function wrapText(text: string, fontSize: number, maxWidth: number): TextBlock {
  const words = text.trim().split(/\s+/);
  const parts = words.flatMap(word => splitWord(word, fontSize, maxWidth));
  const lines = joinIntoLines(parts, ' ', fontSize, maxWidth);
  return {lines, fontSize, height: lines.length * fontSize * LINE_HEIGHT};
}

/** Shrinks the font until all of `text` fits in `box`. Text is never truncated. */
export function fitText(
  text: string,
  maxFontSize: number,
  box: {width: number; height: number},
): TextBlock {
  let block = wrapText(text, maxFontSize, box.width);
  while (block.height > box.height) {
    block = wrapText(text, block.fontSize * SHRINK_FACTOR, box.width);
  }
  return block;
}

/** Returns the largest font size up to `maxFontSize` at which `text` fits on one line. */
export function fitFontSize(text: string, maxFontSize: number, maxWidth: number): number {
  return Math.min(maxFontSize, maxWidth / measureText(text, 1));
}

export function positionBlock(
  {lines, fontSize}: TextBlock,
  {top, ...style}: Omit<TextLine, 'text' | 'y' | 'fontSize'> & {top: number},
): TextLine[] {
  return lines.map((text, index) => ({
    ...style,
    text,
    fontSize,
    y: top + fontSize * (index * LINE_HEIGHT + 0.97),
  }));
}
