import {useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n, getDeviceLanguage} from '../i18n/createI18n';
import type {Preferences} from '../models/preferences';
import {usePlatform} from './PlatformContext';
import {ThemeTokensProvider} from './ThemeContext';

interface PresentationProviderProps {
  preferences?: Preferences;
  children: ReactNode;
}

/** Provides the language and the theme. Without `preferences`, both follow the device. */
export function PresentationProvider({
  preferences,
  children,
}: PresentationProviderProps): ReactElement {
  const {locale} = usePlatform();
  const language = preferences?.language ?? getDeviceLanguage(locale.getLanguageTag());
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeTokensProvider preference={preferences?.theme ?? 'system'}>
        {children}
      </ThemeTokensProvider>
    </I18nextProvider>
  );
}
