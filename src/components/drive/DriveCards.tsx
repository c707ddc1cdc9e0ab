import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useScreenSize } from '../../hooks/useScreenSize';
import { StillThereCard } from '../events/StillThereCard';
import { TurnBanner } from '../route/TurnBanner';
import { AlertCard, getVisibleAlerts } from './AlertCard';
import { SectionCard } from './SectionCard';
import { StatusBanner } from './StatusBanner';

/** The cards over the map. Less urgent ones give way, so that the road ahead stays visible. */
export function DriveCards(): ReactElement {
  const { isShort } = useScreenSize();
  const isGuiding = useAppStore('navigation', ({ guidance }) => guidance !== null);
  const hasAlert = useAppStore('drive', (drive) => getVisibleAlerts(drive).length > 0);
  const hasSection = useAppStore('drive', ({ section }) => section !== null);

  const urgentCardCount = [isGuiding, hasAlert, hasSection].filter(Boolean).length;
  const canShowSection = !isShort || urgentCardCount < 3;
  const canShowNotices = isShort ? !hasAlert && !hasSection : urgentCardCount < 3;
  return (
    <>
      <TurnBanner />
      <AlertCard isCompact={isGuiding || hasSection} />
      {canShowSection && <SectionCard />}
      {canShowNotices && <StillThereCard />}
      {canShowNotices && <StatusBanner />}
    </>
  );
}
