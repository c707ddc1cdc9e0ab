import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslations } from '../../hooks/useTranslations';
import { EmptyState, Screen } from '../ui';

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const { about, common } = useTranslations();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        {...about.crash}
        action={{ label: common.retry, onPress: () => void retry() }}
      />
    </Screen>
  );
}
