import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** Safe-area insets that replace the measured ones, for a host that draws its own system bars. */
export const InsetsOverrideContext = createContext<EdgeInsets | undefined>(undefined);
