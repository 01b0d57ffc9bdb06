import {I18nManager, Platform, Settings} from 'react-native';
import type {Locale} from '../types';

const UNDETERMINED_LANGUAGE_TAG = 'und';

/** Converts Java's `Locale.toString()`, such as `in_ID` or `id_ID_#u-fw-mon`. */
function convertJavaLocale(identifier: string): string {
  const [language, region] = identifier.split('_');
  // Before Android 15, Java reports Indonesian by its withdrawn ISO 639 code.
  return [language === 'in' ? 'id' : language, region].filter(Boolean).join('-');
}

function getLanguageTag(): string {
  if (Platform.OS === 'android') {
    const {localeIdentifier} = I18nManager.getConstants();
    return convertJavaLocale(localeIdentifier ?? UNDETERMINED_LANGUAGE_TAG);
  }
  const languageTags: string[] | undefined = Settings.get('AppleLanguages');
  return languageTags?.[0] ?? UNDETERMINED_LANGUAGE_TAG;
}

export const locale: Locale = {getLanguageTag};
