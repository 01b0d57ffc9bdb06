import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useUpdatePreferences} from '../../../hooks/useUpdatePreferences';
import {LANGUAGE_NAMES} from '../../../i18n/languageNames';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';

/** Switches to the other language before Settings is reachable. */
export function LanguageButton(): ReactElement {
  const {i18n} = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const language = i18n.language === 'id' ? 'en' : 'id';
  return (
    <AppPressable
      aria-label={LANGUAGE_NAMES[language]}
      onPress={() => updatePreferences({language})}
      style={styles.button}>
      <Icon name="language-outline" size={18} color="onFill" />
      <AppText variant="bodyStrong" color="onFill">
        {LANGUAGE_NAMES[language]}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
});
