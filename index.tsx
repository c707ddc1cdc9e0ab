import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { Root } from './src/Root';
import { createServices } from './src/services/createServices';

// A background task or a car can launch the app without mounting anything, so the services start
// here and not in a component.
const services = createServices(createNativePlatform());
void services.start();

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);
