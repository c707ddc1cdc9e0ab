import type { ReactElement } from 'react';

import { useDriveBanner, type DriveBannerKind } from '../../hooks/useDriveBanner';
import { useTranslations } from '../../hooks/useTranslations';
import { Banner, type IconName } from '../ui';

const APPEARANCES: Record<DriveBannerKind, { icon: IconName; variant?: 'danger' }> = {
  locationDenied: { icon: 'location', variant: 'danger' },
  locationApproximate: { icon: 'location', variant: 'danger' },
  trackingInterrupted: { icon: 'warning', variant: 'danger' },
  trackingPaused: { icon: 'pause-circle' },
  camerasMissing: { icon: 'cloud-download', variant: 'danger' },
  backgroundDenied: { icon: 'phone-portrait' },
  notificationsDenied: { icon: 'notifications-off' },
  camerasOutdated: { icon: 'time' },
  offline: { icon: 'cloud-offline' },
};

export function StatusBanner(): ReactElement | null {
  const { drive } = useTranslations();
  const banner = useDriveBanner();
  if (!banner) {
    return null;
  }
  return (
    <Banner
      {...APPEARANCES[banner.kind]}
      {...drive.banners[banner.kind]}
      isFloating
      action={{ label: drive.bannerActions[banner.action], onPress: banner.runAction }}
    />
  );
}
