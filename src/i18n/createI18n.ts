import {createInstance, type i18n} from 'i18next';
import type {Language} from '../models/preferences';
import {createFormatter} from '../utils/format';
import {en} from './en';
import {id} from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Older Android versions report Indonesian as `in`. */
export function getDeviceLanguage(languageTag: string): Language {
  return /^(id|in)\b/i.test(languageTag) ? 'id' : 'en';
}

/**
 * Messages format values as `{{amount, rupiah}}` and `{{count, number}}`. Indonesian messages
 * define both `_one` and `_other`: Hermes has no Intl.PluralRules, so i18next applies the English
 * plural rule to every language.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, id: {translation: id}},
    initAsync: false,
    // React Native renders text literally, and the documents escape their own text.
    interpolation: {escapeValue: false},
  });
  const {formatNumber, formatRupiah} = createFormatter(language);
  instance.services.formatter?.add('number', formatNumber);
  instance.services.formatter?.add('rupiah', formatRupiah);
  return instance;
}
