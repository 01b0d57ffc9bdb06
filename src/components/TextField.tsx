import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStylesHook, useThemeTokens} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {INPUT_TEXT, MAX_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown beneath the field while there is no `error`. */
  hint?: string;
  error?: string;
  leading?: ReactNode;
  /** An `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {colors, isDark} = useThemeTokens();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="neutral" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        {leading !== undefined && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, leading !== undefined && styles.inputAfterLeading, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <AppText
          role={hasError ? 'alert' : undefined}
          variant={hasError ? 'captionStrong' : 'caption'}
          color={hasError ? 'danger' : 'neutral'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {gap: SPACING.xs + 2},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.tones.primary.text},
  invalid: {borderColor: colors.tones.danger.text},
  leading: {paddingLeft: 14},
  input: {
    ...INPUT_TEXT,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.text,
  },
  inputAfterLeading: {paddingLeft: SPACING.sm},
}));
