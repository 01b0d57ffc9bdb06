export type Language = 'id' | 'en';
export type ThemePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: ThemePreference;
}
