import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '../../src/platform/permissions';
import { updatePermissions } from '../platform/simulatedPermissions';
import { reinstallApp, simulatorStore } from '../simulator/simulatorStore';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['foregroundLocation', 'Location'],
  ['backgroundLocation', 'Always'],
  ['notifications', 'Notifications'],
];

export function PermissionControls(): ReactNode {
  const permissions = useStore(simulatorStore, (state) => state.permissions);
  const { isLocationPrecise } = permissions;
  return (
    <section id="permission-controls" tabIndex={-1}>
      <h2>Permissions</h2>
      <div className="button-grid">
        {PERMISSION_LABELS.map(([name, label]) => {
          const isGranted = permissions[name] === 'granted';
          return (
            <button
              key={name}
              aria-pressed={isGranted}
              onClick={() => updatePermissions({ [name]: isGranted ? 'denied' : 'granted' })}
            >
              {label}
            </button>
          );
        })}
        <button
          aria-pressed={isLocationPrecise}
          onClick={() => updatePermissions({ isLocationPrecise: !isLocationPrecise })}
        >
          Precise
        </button>
      </div>
      <button className="link-button" onClick={reinstallApp}>
        Reinstall the app
      </button>
    </section>
  );
}
