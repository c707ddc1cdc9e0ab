import { createContext } from 'react';

import { createTheme } from '../theme/createTheme';

export const ThemeContext = createContext(createTheme('dark', 'en'));
