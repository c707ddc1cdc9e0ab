import { router, useLocalSearchParams, useNavigation } from 'expo-router';

import type { SessionUser } from '../stores/sessionStore';
import { goBack } from '../utils/goBack';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';
import { useTranslations } from './useTranslations';

/** Returns a function that leaves Sign in for the screen that the driver was on the way to. */
export function useCompleteSignIn(): (user: SessionUser) => void {
  const { next, ...params } = useLocalSearchParams<{ next?: string; lat?: string; lon?: string }>();
  const navigation = useNavigation();
  const { device } = useServices().platform;
  const { account } = useTranslations();
  const showToast = useShowToast();

  return (user) => {
    device.playHaptic('success');
    // The driver may have closed the screen while the request was in flight.
    const isOpen = navigation.isFocused();
    if (isOpen && next === 'report') {
      router.replace({ pathname: '/report', params });
      return;
    }
    showToast({ variant: 'success', message: account.signIn.formatWelcome(user.nickname) });
    if (isOpen) goBack();
  };
}
