import type { PermissionName } from '../platform/permissions';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

export type DriveBannerKind =
  | 'locationDenied'
  | 'locationApproximate'
  | 'trackingInterrupted'
  | 'trackingPaused'
  | 'backgroundDenied'
  | 'notificationsDenied'
  | 'camerasMissing'
  | 'camerasOutdated'
  | 'offline';

export interface DriveBanner {
  kind: DriveBannerKind;
  action: 'allow' | 'settings' | 'resume' | 'retry';
  runAction: () => void;
}

/** Returns the most urgent thing that does not work, with its fix. */
export function useDriveBanner(): DriveBanner | null {
  const { platform, device, drive, cameras, events } = useServices();
  const permissions = useAppStore('device', (state) => state.permissions);
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const trackingStatus = useAppStore('drive', (state) => state.trackingStatus);
  const coverage = useAppStore('cameras', (state) => state.coverage);

  if (!permissions) {
    return null;
  }

  const settingsFix = {
    action: 'settings',
    runAction: () => void platform.permissions.openSystemSettings(),
  } as const;
  const resumeFix = { action: 'resume', runAction: () => void drive.resumeTracking() } as const;
  const retryFix = {
    action: 'retry',
    runAction: () => {
      void cameras.refreshTiles();
      void events.refreshEvents();
    },
  } as const;
  const getPermissionFix = (name: PermissionName): Omit<DriveBanner, 'kind'> =>
    permissions[name] === 'undetermined'
      ? { action: 'allow', runAction: () => void device.requestPermission(name) }
      : settingsFix;

  const bannersByUrgency: [isActive: boolean, DriveBanner][] = [
    [
      permissions.foregroundLocation !== 'granted',
      { kind: 'locationDenied', ...getPermissionFix('foregroundLocation') },
    ],
    [!permissions.isLocationPrecise, { kind: 'locationApproximate', ...settingsFix }],
    [
      trackingStatus === 'interrupted',
      { kind: 'trackingInterrupted', ...resumeFix, action: 'retry' },
    ],
    [trackingStatus === 'paused', { kind: 'trackingPaused', ...resumeFix }],
    [coverage === 'missing', { kind: 'camerasMissing', ...retryFix }],
    [
      permissions.backgroundLocation !== 'granted',
      { kind: 'backgroundDenied', ...getPermissionFix('backgroundLocation') },
    ],
    [
      permissions.notifications !== 'granted',
      { kind: 'notificationsDenied', ...getPermissionFix('notifications') },
    ],
    [coverage === 'outdated', { kind: 'camerasOutdated', ...retryFix }],
    [!isOnline, { kind: 'offline', ...retryFix }],
  ];
  return bannersByUrgency.find(([isActive]) => isActive)?.[1] ?? null;
}
