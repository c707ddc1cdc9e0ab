import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { Text } from '../ui';
import { DriveCard } from './DriveCard';

export function SectionCard(): ReactElement | null {
  const translations = useTranslations();
  const { isNarrow } = useScreenSize();
  const section = useAppStore('drive', (drive) => drive.section);
  if (!section) {
    return null;
  }
  const { averageKmh, advisedKmh, limitKmh, remainingDistanceM } = section;
  const texts = translations.drive.section;
  return (
    <DriveCard testID="section-card" type="average_speed" limitKmh={limitKmh} isCompact>
      <Text
        size={isNarrow ? 'body' : 'subtitle'}
        weight="bold"
        color={advisedKmh === null ? 'foreground' : 'danger'}
      >
        {averageKmh === null ? texts.title : texts.formatAverage(Math.round(averageKmh))}
      </Text>
      {advisedKmh !== null && (
        <Text size="label" weight="bold">
          {texts.formatAdvice(Math.floor(advisedKmh))}
        </Text>
      )}
      <Text size="label" color="foregroundMuted">
        {texts.formatRemainder(formatDistance(remainingDistanceM, translations))}
      </Text>
    </DriveCard>
  );
}
