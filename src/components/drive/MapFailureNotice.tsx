import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { MapInsets } from '../../platform/mapView';
import { SPACING } from '../../theme';
import { Button, Icon, Text } from '../ui';

interface MapFailureNoticeProps {
  insets: MapInsets;
  onRetry: () => void;
}

/** Covers a map that failed to load. The speedometer and the alerts stay on top of it. */
export function MapFailureNotice({ insets, onRetry }: MapFailureNoticeProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  const { common, drive } = useTranslations();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <View style={[styles.content, insets]}>
        <View style={styles.topSpacer} />
        {!isShort && <Icon name="map-outline" size={40} color="brandText" />}
        <Text role="heading" size="subtitle" weight="bold" isCentered>
          {drive.mapFailed.title}
        </Text>
        <Text size="label" color="foregroundMuted" isCentered style={styles.message}>
          {drive.mapFailed.message}
        </Text>
        <Button label={common.retry} variant="secondary" size="medium" onPress={onRetry} />
        {!isShort && <View style={styles.bottomSpacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
  message: { paddingHorizontal: SPACING.lg },
  topSpacer: { flex: 3 },
  bottomSpacer: { flex: 1 },
});
