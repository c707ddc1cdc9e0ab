import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { ALERT_SYMBOLS, RADII, SPACING, TOUCH_TARGETS } from '../../theme';
import { EVENT_TYPES } from '../../types/alerts';
import type { EventType } from '../../types/api';
import { RoadIcon, Text, Touchable } from '../ui';

interface EventTypeFilterProps {
  /** `null` selects every type. */
  value: EventType | null;
  onChange: (value: EventType | null) => void;
}

export function EventTypeFilter({ value, onChange }: EventTypeFilterProps): ReactElement {
  const { colors } = useTheme();
  const { common, events } = useTranslations();
  const { device } = useServices().platform;

  function selectType(type: EventType | null): void {
    device.playHaptic('selection');
    onChange(type);
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={events.list.filterLabel} style={styles.chips}>
        {[null, ...EVENT_TYPES].map((type) => {
          const isSelected = type === value;
          const color = isSelected ? 'onFill' : 'foreground';
          return (
            <Touchable
              key={type ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectType(type)}
              style={[
                styles.chip,
                isSelected
                  ? { backgroundColor: colors.brandFill, borderColor: colors.brandFill }
                  : { backgroundColor: colors.surface, borderColor: colors.outline },
              ]}
            >
              {type && <RoadIcon name={ALERT_SYMBOLS[type].glyph} size={18} color={color} />}
              <Text size="label" color={color}>
                {type ? common.alertTypes[type] : events.list.allTypes}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm + SPACING.xs },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGETS.standard,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
});
