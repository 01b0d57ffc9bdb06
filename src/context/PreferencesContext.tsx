import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import type {Db} from '../database/db';
import type {Preferences} from '../models/preferences';
import {savePreferences} from '../services/preferenceService';
import {createRequiredContext} from './createRequiredContext';
import {PresentationProvider} from './PresentationProvider';

interface PreferencesValue {
  preferences: Preferences;
  /** Applies the changes at once, and rejects when they could not be stored. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesContext');

export {usePreferences};

interface PreferencesProviderProps {
  deviceDb: Db;
  initialPreferences: Preferences;
  children: ReactNode;
}

export function PreferencesProvider({
  deviceDb,
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const [preferences, setPreferences] = useState(initialPreferences);
  const value = useMemo<PreferencesValue>(
    () => ({
      preferences,
      async updatePreferences(changes) {
        const nextPreferences = {...preferences, ...changes};
        setPreferences(nextPreferences);
        await savePreferences(deviceDb, nextPreferences);
      },
    }),
    [deviceDb, preferences],
  );
  return (
    <PreferencesContext value={value}>
      <PresentationProvider preferences={preferences}>{children}</PresentationProvider>
    </PreferencesContext>
  );
}
