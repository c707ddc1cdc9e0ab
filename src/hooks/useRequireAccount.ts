import { router } from 'expo-router';

import { useServices } from './useServices';

/** Returns a function that runs `action` for a signed-in driver and opens Sign in for a guest. */
export function useRequireAccount(): (action: () => void) => void {
  const { session } = useServices().stores;
  return (action) => (session.getState().user ? action() : router.navigate('/sign-in'));
}
