import './phone.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ServicesContext } from '../../src/contexts/ServicesContext';
import { Root } from '../../src/Root';
import type { Services } from '../../src/services/createServices';
import { simulatorStore } from '../simulator/simulatorStore';
import { LockScreen } from './LockScreen';
import { PermissionPrompt } from './PermissionPrompt';
import { SystemBars } from './SystemBars';

/** The limits of the media query in workbench.css, below which the phone fills the window. */
const MIN_FRAMED_WINDOW = { width: 860, height: 560 };
const SMALL_PHONE_WIDTH = 340;

const PORTRAIT_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 26, left: 0 };
const LANDSCAPE_INSETS: EdgeInsets = { top: 0, right: 47, bottom: 21, left: 47 };
const SMALL_PHONE_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

export function Phone({ services }: { services: Services }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isRotated = useStore(simulatorStore, (state) => state.isLandscape);
  const isInBackground = useStore(simulatorStore, (state) => state.isInBackground);

  const isFramed = width >= MIN_FRAMED_WINDOW.width && height >= MIN_FRAMED_WINDOW.height;
  const isLandscape = isFramed ? isRotated : width > height;
  const portraitInsets = width < SMALL_PHONE_WIDTH ? SMALL_PHONE_INSETS : PORTRAIT_INSETS;
  const insets = isLandscape ? LANDSCAPE_INSETS : portraitInsets;

  return (
    <div className={isLandscape ? 'phone phone-landscape' : 'phone'}>
      <div className="phone-screen">
        <main className="phone-app" inert={isInBackground}>
          <Root services={services} insets={insets} />
        </main>
        <ServicesContext value={services}>
          {isInBackground && <LockScreen />}
          <SystemBars insets={insets} />
        </ServicesContext>
        <PermissionPrompt />
      </div>
    </div>
  );
}
