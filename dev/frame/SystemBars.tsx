import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useResolvedTheme } from '../../src/hooks/useResolvedTheme';
import { simulatorStore } from '../simulator/simulatorStore';
import { useClockText } from './useClockText';

/** The status bar and the home indicator, in the color that the app's theme would give them. */
export function SystemBars({ insets }: { insets: EdgeInsets }): ReactNode {
  const isOffline = useStore(simulatorStore, (state) => state.isOffline);
  const isLocked = useStore(simulatorStore, (state) => state.isInBackground);
  const clockText = useClockText();
  const { colors } = useResolvedTheme('en');
  const color = isLocked ? colors.onFill : colors.foreground;
  return (
    <div className="system-bars" style={{ color }} aria-hidden>
      {insets.top > 0 && (
        <div className="status-bar" style={{ height: insets.top }}>
          <span>{clockText}</span>
          <span className="status-icons">
            <Ionicons name={isOffline ? 'airplane' : 'cellular'} size={15} color={color} />
            {!isOffline && <Ionicons name="wifi" size={16} color={color} />}
            <Ionicons name="battery-full" size={21} color={color} />
          </span>
        </div>
      )}
      {insets.bottom > 0 && <div className="home-indicator" />}
    </div>
  );
}
