import type {TextStyle} from 'react-native';

/** One family per weight, named after its file; `fontWeight` would make Android synthesize bold. */
export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const TYPE_SCALE = {
  amount: {fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6},
  headline: {fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.4},
  title: {fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2},
  section: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  row: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  bodyStrong: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17},
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 1.5;

/** Without a line height, which misaligns single-line inputs on iOS. */
export const INPUT_TEXT: TextStyle = {fontFamily: FONTS.semiBold, fontSize: 15};
