import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistanceM } from '../../engine/geometry/spherical';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { RADII } from '../../theme';
import type { Coordinates } from '../../types/geo';
import { Icon, ListRow, type IconName } from '../ui';

interface PlaceRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** When given, the row shows the distance from the car. */
  position?: Coordinates | null;
  onPress: () => void;
}

export function PlaceRow({
  icon,
  title,
  subtitle,
  position,
  onPress,
}: PlaceRowProps): ReactElement {
  const { colors } = useTheme();
  const translations = useTranslations();
  const distance = useAppStore('drive', (drive) =>
    position && drive.position
      ? formatDistance(getDistanceM(drive.position, position), translations)
      : undefined,
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      maxLineCount={2}
      value={distance}
      leading={
        <View style={[styles.disc, { backgroundColor: colors.brandTint }]}>
          <Icon name={icon} size={20} color="brandText" />
        </View>
      }
      trailing={null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
