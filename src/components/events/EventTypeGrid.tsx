import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { MAX_CONTENT_WIDTH, RADII, SPACING, TOUCH_TARGETS } from '../../theme';
import { EVENT_TYPES } from '../../types/alerts';
import type { EventType } from '../../types/api';
import { AlertBadge, Text, Touchable } from '../ui';

/** A cell of this width fits the longest word of a label at a font scale of 1. */
const MIN_CELL_WIDTH = 80;
const BORDER_WIDTH = 2;
const PORTRAIT_COLUMN_COUNT = 4;

interface EventTypeGridProps {
  value: EventType | undefined;
  onChange: (type: EventType) => void;
}

export function EventTypeGrid({ value, onChange }: EventTypeGridProps): ReactElement {
  const { colors } = useTheme();
  const { common, events } = useTranslations();
  const { device } = useServices().platform;
  const { width, isLandscape } = useScreenSize();
  const columnCount = isLandscape ? EVENT_TYPES.length : PORTRAIT_COLUMN_COUNT;
  const cellWidth = Math.min(width, MAX_CONTENT_WIDTH) / columnCount;
  // In a narrow cell, two words on one line would touch the next label.
  const wordSeparator = cellWidth > MIN_CELL_WIDTH ? ' ' : '\n';

  function selectType(type: EventType): void {
    device.playHaptic('selection');
    onChange(type);
  }

  return (
    <View role="radiogroup" aria-label={events.report.typeLabel} style={styles.grid}>
      {EVENT_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          aria-label={common.alertTypes[type]}
          onPress={() => selectType(type)}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / columnCount) / 10}%` },
            type === value && { borderColor: colors.brand, backgroundColor: colors.brandTint },
          ]}
        >
          <AlertBadge type={type} size={TOUCH_TARGETS.driving} />
          <Text
            size="caption"
            isCentered
            maxFontSizeMultiplier={Math.max(1, cellWidth / MIN_CELL_WIDTH)}
            style={styles.label}
          >
            {common.alertTypes[type].replace(' ', wordSeparator)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  // The longest Russian word needs the whole cell, or it breaks in the middle.
  label: { alignSelf: 'stretch', marginHorizontal: -BORDER_WIDTH },
});
