import { useState } from 'react';

import type { PermissionName } from '../platform/permissions';
import { useServices } from './useServices';

export const ONBOARDING_PERMISSIONS = [
  'foregroundLocation',
  'backgroundLocation',
  'notifications',
] as const;

interface Onboarding {
  permission: PermissionName;
  isRequesting: boolean;
  requestPermission: () => Promise<void>;
  showNextCard: () => void;
}

/** Steps through one card for each permission. Any answer, or none, leads to the next card. */
export function useOnboarding(): Onboarding {
  const { device, stores } = useServices();
  const [permission, setPermission] = useState<PermissionName>(ONBOARDING_PERMISSIONS[0]);
  const [isRequesting, setIsRequesting] = useState(false);

  function showNextCard(): void {
    const nextPermission = ONBOARDING_PERMISSIONS[ONBOARDING_PERMISSIONS.indexOf(permission) + 1];
    if (nextPermission) {
      setPermission(nextPermission);
    } else {
      stores.settings.setState({ hasCompletedOnboarding: true });
    }
  }

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    const foregroundStatus = stores.device.getState().permissions?.foregroundLocation;
    // Both systems grant "always" only after "while using".
    if (permission === 'backgroundLocation' && foregroundStatus !== 'granted') {
      await device.requestPermission('foregroundLocation');
    }
    await device.requestPermission(permission);
    setIsRequesting(false);
    showNextCard();
  }

  return { permission, isRequesting, requestPermission, showNextCard };
}
