import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useScreenSize } from '../../hooks/useScreenSize';
import { StillThereCard } from '../events/StillThereCard';
import { TurnBanner } from '../route/TurnBanner';
import { AlertCard, getVisibleAlerts } from './AlertCard';
import { SectionCard } from './SectionCard';
import { StatusBanner } from './StatusBanner';

const TALL_SCREEN_MIN_HEIGHT = 700;

/** The cards over the map. Less urgent ones give way, so that the road ahead stays visible. */
export function DriveCards(): ReactElement {
  const { height } = useScreenSize();
  const isGuiding = useAppStore('navigation', ({ guidance }) => guidance !== null);
  const hasAlert = useAppStore('drive', (drive) => getVisibleAlerts(drive).length > 0);
  const hasSection = useAppStore('drive', ({ section }) => section !== null);

  const slotCount = (height >= TALL_SCREEN_MIN_HEIGHT ? 3 : 2) - Number(isGuiding);
  const hasSectionSlot = slotCount > Number(hasAlert);
  const hasSpareSlot = slotCount > Number(hasAlert) + Number(hasSection);
  return (
    <>
      <TurnBanner />
      <AlertCard isCompact={isGuiding || hasSection} />
      {hasSectionSlot && <SectionCard />}
      {hasSpareSlot && <StillThereCard />}
      {hasSpareSlot && <StatusBanner />}
    </>
  );
}
