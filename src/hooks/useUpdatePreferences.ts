import {useTranslation} from 'react-i18next';
import {usePreferences} from '../context/PreferencesContext';
import {useShowToast} from '../context/ToastContext';
import type {Preferences} from '../models/preferences';

/** Returns a function that changes preferences and reports a failure to store them in a toast. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const {t} = useTranslation();
  const {updatePreferences} = usePreferences();
  const showToast = useShowToast();
  return changes => {
    updatePreferences(changes).catch(() => showToast(t('common.preferenceNotSaved'), 'danger'));
  };
}
