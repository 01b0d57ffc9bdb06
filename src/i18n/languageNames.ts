import type {Language} from '../models/preferences';

/** Each language is named in itself, so that a user finds it from any other language. */
export const LANGUAGE_NAMES: Record<Language, string> = {id: 'Indonesia', en: 'English'};
