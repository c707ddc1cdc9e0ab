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
  /** Smaller text, so that three options fit side by side. */
  isCompact: boolean;
  onPress: () => void;
}

export function RouteOption({
  route,
  isFastest,
  isSelected,
  isCompact,
  onPress,
}: RouteOptionProps): ReactElement {
  const { colors } = useTheme();
  const translations = useTranslations();
  const detailSize = isCompact ? 'caption' : 'label';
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
      <Text size={isCompact ? 'title' : 'heading'} weight="bold">
        {formatDuration(route.duration_s, translations)}
      </Text>
      <Text size={detailSize} color="foregroundMuted">
        {isFastest ? `${distance} · ${translations.route.preview.fastest}` : distance}
      </Text>
      <View style={styles.cameraCount}>
        <RoadIcon name={ALERT_SYMBOLS.fixed.glyph} size={16} color="brandText" />
        <Text size={detailSize}>
          {translations.route.formatCameraCount(route.camera_ids.length)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: 96,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 2,
  },
  cameraCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
