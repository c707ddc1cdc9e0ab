import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/components/app/AppProviders';
import { CrashScreen } from '../src/components/app/CrashScreen';
import { RootNavigator } from '../src/components/app/RootNavigator';

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen retry={retry} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
