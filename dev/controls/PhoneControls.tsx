import type { ReactNode } from 'react';

import { Toggle } from './Toggle';

export function PhoneControls(): ReactNode {
  return (
    <section>
      <h2>Phone</h2>
      <div className="button-grid">
        <Toggle label="GPS lost" icon="navigate" stateKey="isGpsLost" />
        <Toggle label="Offline" icon="airplane" stateKey="isOffline" />
        <Toggle label="Background" icon="lock-closed" stateKey="isInBackground" />
        <Toggle label="Map failure" icon="map" stateKey="isMapBroken" />
        <Toggle label="Landscape" icon="phone-landscape" stateKey="isLandscape" />
        <Toggle label="Speaker" icon="volume-high" stateKey="isSpeakerOn" />
      </div>
    </section>
  );
}
