import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export function SearchBar(): ReactElement {
  const { floatingSurface } = useTheme();
  const { route } = useTranslations();
  return (
    <Touchable
      aria-label={route.search.prompt}
      onPress={() => router.push('/search')}
      style={[styles.bar, floatingSurface]}
    >
      <Icon name="search" color="foregroundMuted" />
      <Text size="subtitle" color="foregroundMuted">
        {route.search.prompt}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.md + SPACING.xs,
    borderRadius: RADII.full,
  },
});
