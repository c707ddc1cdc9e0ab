import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { InsetsOverrideContext } from './contexts/InsetsOverrideContext';
import { ServicesContext } from './contexts/ServicesContext';
import type { Services } from './services/createServices';

// One element for every render: a re-render of ExpoRoot rebuilds the routes and resets navigation.
const ROUTER = <ExpoRoot context={require.context('../app')} />;

interface RootProps {
  services: Services;
  insets?: EdgeInsets;
}

/** The app's component tree, which every entry point renders with its own services. */
export function Root({ services, insets }: RootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <InsetsOverrideContext value={insets}>{ROUTER}</InsetsOverrideContext>
    </ServicesContext>
  );
}
