import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslations } from '../../hooks/useTranslations';
import { EmptyState, Screen } from '../ui';

export function NotFoundScreen(): ReactElement {
  const { title, message, action } = useTranslations().about.notFound;
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
