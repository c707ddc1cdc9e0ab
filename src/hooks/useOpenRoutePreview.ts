import { router } from 'expo-router';

import type { Destination } from '../types/navigation';
import { useServices } from './useServices';

/** Returns a function that plans a route and replaces the current modal with its preview. */
export function useOpenRoutePreview(): (destination: Destination) => void {
  const { navigation } = useServices();
  return (destination) => {
    void navigation.planRoute(destination);
    router.replace('/route');
  };
}
