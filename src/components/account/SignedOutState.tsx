import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslations } from '../../hooks/useTranslations';
import { EmptyState } from '../ui';

/** Replaces a screen's content after its session has ended, or when a guest follows a link to it. */
export function SignedOutState(): ReactElement {
  const { profile, signIn } = useTranslations().account;
  return (
    <EmptyState
      icon="person-outline"
      title={profile.guestTitle}
      message={profile.guestBody}
      action={{ label: signIn.action, onPress: () => router.navigate('/sign-in') }}
    />
  );
}
