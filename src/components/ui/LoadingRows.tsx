import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';

interface LoadingRowsProps {
  rowCount?: number;
}

/** The skeleton of a list that is loading. */
export function LoadingRows({ rowCount = 5 }: LoadingRowsProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useTranslations();
  const shapeStyle = { backgroundColor: colors.outline, borderRadius: RADII.full };
  return (
    <View accessible role="progressbar" aria-label={common.loading}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / rowCount }]}>
          <View style={[styles.disc, shapeStyle]} />
          <View style={styles.lines}>
            <View style={[styles.title, shapeStyle]} />
            <View style={[styles.subtitle, shapeStyle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  disc: { width: 44, height: 44 },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
});
