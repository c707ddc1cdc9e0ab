import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatorState } from '../simulator/simulatorState';
import { simulatorStore } from '../simulator/simulatorStore';

interface ToggleProps {
  label: string;
  icon: ComponentProps<typeof Ionicons>['name'];
  stateKey: Extract<keyof SimulatorState, `is${string}`>;
}

export function Toggle({ label, icon, stateKey }: ToggleProps): ReactNode {
  const isOn = useStore(simulatorStore, (state) => state[stateKey]);
  return (
    <button aria-pressed={isOn} onClick={() => simulatorStore.setState({ [stateKey]: !isOn })}>
      <Ionicons name={icon} size={15} color="currentColor" aria-hidden />
      {label}
    </button>
  );
}
