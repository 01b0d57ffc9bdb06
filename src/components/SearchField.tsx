import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStylesHook, useThemeTokens} from '../context/ThemeContext';
import {FIXED_COLORS} from '../theme/colors';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {FONTS, MAX_FONT_SCALE} from '../theme/typography';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessible name. */
  placeholder: string;
  scanButton?: {icon: IconName; label: string; onPress: () => void};
  ref?: Ref<TextInput>;
}

/** The search box on a screen's header. */
export function SearchField({scanButton, ...inputProps}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark} = useThemeTokens();
  return (
    <View style={styles.row}>
      <View style={styles.frame}>
        <Icon name="search-outline" color="neutral" />
        <TextInput
          role="searchbox"
          aria-label={inputProps.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          style={styles.input}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="neutral"
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      {scanButton && <IconButton {...scanButton} color="onFill" style={styles.scanButton} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', gap: SPACING.sm},
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  input: {
    fontFamily: FONTS.medium,
    fontSize: 14,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
  },
  scanButton: {backgroundColor: FIXED_COLORS.headerControl},
}));
