import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { goBack } from '../../utils/goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `tab` has a large title; `stack` has a back button and `modal` a close button. */
  variant?: 'tab' | 'stack' | 'modal';
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
}: ScreenHeaderProps): ReactElement {
  const { common } = useTranslations();
  return (
    <View style={[styles.header, variant === 'tab' && styles.tabHeader]}>
      {variant === 'stack' && (
        <IconButton
          icon="chevron-back"
          variant="inset"
          accessibilityLabel={common.back}
          onPress={goBack}
        />
      )}
      {variant === 'modal' && (
        <IconButton
          icon="close"
          variant="inset"
          accessibilityLabel={common.close}
          onPress={goBack}
        />
      )}
      <View style={styles.texts}>
        {!!title && (
          <Text role="heading" size={variant === 'tab' ? 'display' : 'title'} weight="bold">
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text size="label" color="foregroundMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  tabHeader: { paddingTop: SPACING.md },
  texts: { flex: 1 },
});
