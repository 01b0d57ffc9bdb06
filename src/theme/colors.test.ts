import {DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs({background, card, raised, text, header, tones, imageTints}) {
  const {onFill, primaryFill, cashFill, destructiveFill} = FIXED_COLORS;
  return [
    ...[background, card, raised].map(surface => [text, surface]),
    ...Object.values(tones).flatMap(tone =>
      [background, card, tone.tint].map(surface => [tone.text, surface]),
    ),
    ...imageTints.map(tint => [tones.primary.text, tint]),
    ...[header, primaryFill, cashFill, destructiveFill].map(fill => [onFill, fill]),
  ];
}

it.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('has a text contrast of at least 4.5:1 in the %s palette', (_, palette) => {
  const pairs = listTextColorPairs(palette);

  expect(pairs.filter(pair => getContrastRatio(pair) < MIN_CONTRAST_RATIO)).toEqual([]);
});
