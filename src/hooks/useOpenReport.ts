import { router } from 'expo-router';
import { useCallback } from 'react';

import type { Coordinates } from '../types/geo';
import { useServices } from './useServices';

/** Opens the Add event sheet, at `mapPoint` when given. A guest signs in first. */
export function useOpenReport(): (mapPoint?: Coordinates) => void {
  const { session } = useServices().stores;
  return useCallback(
    (mapPoint) => {
      const params = mapPoint ? { lat: String(mapPoint.lat), lon: String(mapPoint.lon) } : {};
      if (session.getState().user) {
        router.navigate({ pathname: '/report', params });
      } else {
        router.navigate({ pathname: '/sign-in', params: { ...params, next: 'report' } });
      }
    },
    [session],
  );
}
