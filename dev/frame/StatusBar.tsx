import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { simulatorStore } from '../simulator/simulatorStore';

export function StatusBar({ height }: { height: number }): ReactNode {
  const isOffline = useStore(simulatorStore, (state) => state.isOffline);
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <span>9:41</span>
      <span className="status-icons">
        <Ionicons name={isOffline ? 'airplane' : 'cellular'} size={15} color="white" />
        {!isOffline && <Ionicons name="wifi" size={16} color="white" />}
        <Ionicons name="battery-full" size={21} color="white" />
      </span>
    </div>
  );
}
