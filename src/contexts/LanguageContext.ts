import { createContext } from 'react';

import type { Language } from '../types/settings';

export const LanguageContext = createContext<Language>('en');
