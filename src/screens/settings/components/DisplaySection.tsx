import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {usePreferences} from '../../../context/PreferencesContext';
import {useUpdatePreferences} from '../../../hooks/useUpdatePreferences';
import {LANGUAGE_NAMES} from '../../../i18n/languageNames';
import type {Language, ThemePreference} from '../../../models/preferences';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function DisplaySection(): ReactElement {
  const {t} = useTranslation();
  const {preferences} = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionHeader title={t('settings.display')} />
      <Card>
        <AppText variant="row">{t('settings.language')}</AppText>
        <SegmentedControl<Language | null>
          options={[
            {value: null, label: t('settings.deviceLanguage')},
            {value: 'id', label: LANGUAGE_NAMES.id},
            {value: 'en', label: LANGUAGE_NAMES.en},
          ]}
          value={preferences.language}
          onChange={language => updatePreferences({language})}
        />
        <AppText variant="row">{t('settings.theme')}</AppText>
        <SegmentedControl
          options={THEMES.map(theme => ({value: theme, label: t(`settings.themes.${theme}`)}))}
          value={preferences.theme}
          onChange={theme => updatePreferences({theme})}
        />
      </Card>
    </>
  );
}
