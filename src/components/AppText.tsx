import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import {FIXED_COLORS, type Palette, type Tone} from '../theme/colors';
import {MAX_FONT_SCALE, TYPE_SCALE, type TextVariant} from '../theme/typography';

/** `neutral` is secondary text. In both themes, `onFill` is white and `brand` is indigo. */
export type TextColor = Tone | 'text' | 'onFill' | 'brand';

export function getTextColor(colors: Palette, color: TextColor): string {
  switch (color) {
    case 'onFill':
      return FIXED_COLORS.onFill;
    case 'brand':
      return FIXED_COLORS.primaryFill;
    case 'text':
      return colors.text;
    default:
      return colors.tones[color].text;
  }
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useThemeTokens();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPE_SCALE[variant],
        {color: getTextColor(colors, color), textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
