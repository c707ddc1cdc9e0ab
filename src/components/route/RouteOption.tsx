import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance, formatDuration } from '../../i18n/formatters';
import { ALERT_SYMBOLS, RADII, SPACING } from '../../theme';
import type { Route } from '../../types/api';
import { RoadIcon, Text, Touchable } from '../ui';

interface RouteOptionProps {
  route: Route;
  isFastest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteOption({
  route,
  isFastest,
  isSelected,
  onPress,
}: RouteOptionProps): ReactElement {
  const { colors } = useTheme();
  const translations = useTranslations();
  const distance = formatDistance(route.distance_m, translations);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected
          ? { borderColor: colors.brand, backgroundColor: colors.brandTint }
          : { borderColor: colors.outline },
      ]}
    >
      <Text size="heading" weight="bold">
        {formatDuration(route.duration_s, translations)}
      </Text>
      <Text size="label" color="foregroundMuted">
        {isFastest ? `${distance} · ${translations.route.preview.fastest}` : distance}
      </Text>
      <View style={styles.cameraCount}>
        <RoadIcon name={ALERT_SYMBOLS.fixed.glyph} size={18} color="brandText" />
        <Text size="label">{translations.route.formatCameraCount(route.camera_ids.length)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: 132,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 2,
  },
  cameraCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    marginTop: SPACING.xs,
  },
});
