import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/useAppStore';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import type { DriveState } from '../../stores/driveStore';
import { ALERT_SYMBOLS, RADII } from '../../theme';
import type { DriveAlert } from '../../types/alerts';
import { NumericText, Text } from '../ui';
import { DriveCard } from './DriveCard';

/** Inside a section, its card already counts down to the average-speed camera at the end. */
export function getVisibleAlerts({ alerts, section }: DriveState): readonly DriveAlert[] {
  return section ? alerts.filter(({ type }) => type !== 'average_speed') : alerts;
}

interface AlertCardProps {
  isCompact: boolean;
}

/** Shows the nearest alert. */
export function AlertCard({ isCompact }: AlertCardProps): ReactElement | null {
  const translations = useTranslations();
  const { isNarrow } = useScreenSize();
  const alert = useAppStore('drive', (drive) => getVisibleAlerts(drive)[0]);
  const otherAlertCount = useAppStore('drive', (drive) => getVisibleAlerts(drive).length - 1);
  if (!alert) {
    return null;
  }
  const typeName = translations.common.alertTypes[alert.type];
  return (
    <DriveCard
      testID="alert-card"
      type={alert.type}
      limitKmh={alert.limitKmh}
      isCompact={isCompact}
      footer={!isCompact && <ApproachBar key={alert.targetId} alert={alert} />}
    >
      <NumericText
        value={formatDistance(alert.distanceM, translations)}
        size={isCompact ? 'title' : 'display'}
      />
      <Text
        size={isCompact || isNarrow ? 'label' : 'body'}
        color="foregroundMuted"
        style={styles.typeName}
      >
        {otherAlertCount > 0
          ? `${typeName} · ${translations.drive.formatMoreAlerts(otherAlertCount)}`
          : typeName}
      </Text>
    </DriveCard>
  );
}

interface ApproachBarProps {
  alert: DriveAlert;
}

function ApproachBar({ alert }: ApproachBarProps): ReactElement {
  const { colors } = useTheme();
  const coveredFraction = Math.max(0.02, 1 - alert.distanceM / Math.max(1, alert.initialDistanceM));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(coveredFraction, { duration: 1000, easing: Easing.linear }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors.outline }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: ALERT_SYMBOLS[alert.type].color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  typeName: { marginTop: -3 },
  track: { height: 5, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
