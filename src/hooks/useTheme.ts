import { use } from 'react';

import { ThemeContext } from '../contexts/ThemeContext';
import type { Theme } from '../theme/createTheme';

export function useTheme(): Theme {
  return use(ThemeContext);
}
