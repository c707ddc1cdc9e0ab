import type { Language, Settings } from '../types/settings';
import { en } from './locales/en';
import { ru } from './locales/ru';

export type Translations = typeof en;

export const TRANSLATIONS: Record<Language, Translations> = { en, ru };

export function resolveLanguage(setting: Settings['language'], systemLanguage: Language): Language {
  return setting === 'system' ? systemLanguage : setting;
}
