import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { CarFrame } from '../platform/carDisplay';
import type { MapInsets } from '../platform/mapView';
import { COLORS, FONT_SIZES, RADII, SPACING } from '../theme';
import type { ColorScheme } from '../types/common';
import { CarIconImage } from './CarIconImage';

interface CarMapOverlayProps extends Pick<CarFrame, 'speed' | 'banner'> {
  colorScheme: ColorScheme;
  insets: MapInsets;
}

/**
 * The banner and the speed, drawn over the map where the car allows it. It uses the system font,
 * because a launch from the car loads none of the app's fonts.
 */
export function CarMapOverlay({
  speed,
  banner,
  colorScheme,
  insets,
}: CarMapOverlayProps): ReactElement {
  const colors = COLORS[colorScheme];
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  const overspeedSurface = { backgroundColor: colors.dangerFill, borderColor: colors.dangerFill };
  const speedText = { color: speed.isOverspeed ? colors.onFill : colors.foreground };

  return (
    <View style={[styles.overlay, insets]}>
      {banner && (
        <View style={[styles.banner, surface]}>
          <CarIconImage icon={banner.icon} size={40} tintColor={colors.brandText} />
          <View style={styles.bannerText}>
            <Text numberOfLines={2} style={[styles.title, { color: colors.foreground }]}>
              {banner.title}
            </Text>
            {banner.subtitle && (
              <Text numberOfLines={2} style={[styles.subtitle, { color: colors.foregroundMuted }]}>
                {banner.subtitle}
              </Text>
            )}
          </View>
        </View>
      )}
      <View style={[styles.speed, surface, speed.isOverspeed && overspeedSurface]}>
        <Text allowFontScaling={false} style={[styles.speedValue, speedText]}>
          {speed.valueText}
        </Text>
        <Text allowFontScaling={false} style={[styles.speedUnit, speedText]}>
          {speed.unitText}
        </Text>
      </View>
      {speed.limitKmh !== null && (
        <View
          style={[styles.limit, { backgroundColor: colors.onFill, borderColor: colors.dangerFill }]}
        >
          <Text allowFontScaling={false} style={[styles.limitValue, { color: colors.signText }]}>
            {speed.limitKmh}
          </Text>
        </View>
      )}
    </View>
  );
}

const circle = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.full,
} as const;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
    minWidth: 220,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
  },
  bannerText: { flexShrink: 1 },
  title: { fontSize: FONT_SIZES.title, fontWeight: '700', fontVariant: ['tabular-nums'] },
  subtitle: { fontSize: FONT_SIZES.body },
  speed: { ...circle, right: 0, bottom: 0, width: 80, height: 80, borderWidth: 1 },
  speedValue: { fontSize: 32, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  speedUnit: { fontSize: FONT_SIZES.caption },
  limit: { ...circle, right: 62, bottom: 46, width: 52, height: 52, borderWidth: 5 },
  limitValue: { fontSize: 20, fontWeight: '700' },
});
