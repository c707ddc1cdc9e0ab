import { use } from 'react';

import { LanguageContext } from '../contexts/LanguageContext';
import { TRANSLATIONS, type Translations } from '../i18n';

export function useTranslations(): Translations {
  return TRANSLATIONS[use(LanguageContext)];
}
