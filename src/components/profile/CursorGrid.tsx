import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';
import { CURSOR_IMAGES } from '../../theme/images';
import { CURSOR_IDS, type CursorId } from '../../types/settings';
import { Touchable } from '../ui';

interface CursorGridProps {
  value: CursorId;
  onChange: (cursorId: CursorId) => void;
}

export function CursorGrid({ value, onChange }: CursorGridProps): ReactElement {
  const { colors } = useTheme();
  const texts = useTranslations().account.profile;
  const { device } = useServices().platform;

  function selectCursor(cursorId: CursorId): void {
    device.playHaptic('selection');
    onChange(cursorId);
  }

  return (
    <View role="radiogroup" aria-label={texts.cursorSection} style={styles.grid}>
      {CURSOR_IDS.map((cursorId) => (
        <Touchable
          key={cursorId}
          role="radio"
          aria-checked={cursorId === value}
          aria-label={texts.cursors[cursorId]}
          onPress={() => selectCursor(cursorId)}
          style={[
            styles.cell,
            cursorId === value
              ? { backgroundColor: colors.brandTint, borderColor: colors.brand, borderWidth: 2 }
              : { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
          ]}
        >
          <Image aria-hidden source={CURSOR_IMAGES[cursorId]} style={styles.image} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    // Four cells and their gaps fill a row.
    flexBasis: '21%',
    flexGrow: 1,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.lg,
  },
  image: { width: 52, height: 52 },
});
