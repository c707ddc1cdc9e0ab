import { useIsFocused } from 'expo-router';

import type { Coordinates } from '../types/geo';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** The car's position. A screen without focus does not re-render when it changes. */
export function useFocusedPosition(): Coordinates | null {
  const isFocused = useIsFocused();
  const { drive } = useServices().stores;
  const position = useAppStore('drive', (state) => (isFocused ? state.position : null));
  return position ?? drive.getState().position;
}
