import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { PermissionName } from '../../platform/permissions';
import { RADII, SPACING } from '../../theme';
import type { AlertType } from '../../types/alerts';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { RadarLogo } from '../app/RadarLogo';
import { LimitSign } from '../drive/LimitSign';
import { AlertBadge, Card, Text } from '../ui';

/** Centers of the badges, as fractions of the artwork's side. */
const BADGES: Record<PermissionName, { type: AlertType; x: number; y: number }[]> = {
  foregroundLocation: [
    { type: 'fixed', x: 0.73, y: 0.22 },
    { type: 'police_check', x: 0.15, y: 0.43 },
    { type: 'road_works', x: 0.76, y: 0.77 },
  ],
  backgroundLocation: [
    { type: 'mobile_radar', x: 0.27, y: 0.22 },
    { type: 'red_light', x: 0.85, y: 0.46 },
    { type: 'average_speed', x: 0.32, y: 0.81 },
  ],
  notifications: [
    { type: 'accident', x: 0.2, y: 0.7 },
    { type: 'closure', x: 0.8, y: 0.7 },
  ],
};

interface OnboardingArtworkProps {
  permission: PermissionName;
  size: number;
}

export function OnboardingArtwork({ permission, size }: OnboardingArtworkProps): ReactElement {
  const translations = useTranslations();
  const badgeSize = Math.max(34, size * 0.14);
  return (
    <View aria-hidden style={styles.artwork}>
      <View>
        <RadarLogo size={size} />
        {BADGES[permission].map(({ type, x, y }, index) => (
          <Animated.View
            key={type}
            entering={ZoomIn.delay(index * 80)}
            style={[
              styles.badge,
              { left: size * x - badgeSize / 2, top: size * y - badgeSize / 2 },
            ]}
          >
            <AlertBadge type={type} size={badgeSize} hasRing />
          </Animated.View>
        ))}
      </View>
      {permission === 'notifications' && (
        <Card variant="floating" style={[styles.notification, { bottom: size * 0.7 }]}>
          <AlertBadge type="fixed" size={40} />
          <View style={styles.notificationTexts}>
            <Text allowFontScaling={false} weight="bold">
              {translations.common.alertTypes.fixed}
            </Text>
            <Text allowFontScaling={false} size="label" color="foregroundMuted">
              {formatDistance(600, translations)}
            </Text>
          </View>
          <LimitSign limitKmh={60} size={40} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
  badge: { position: 'absolute' },
  notification: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: 270,
    padding: SPACING.sm + 2,
    borderRadius: RADII.xl,
  },
  notificationTexts: { flex: 1 },
});
