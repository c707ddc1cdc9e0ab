import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The empty, error or offline state of a screen, with what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.ring, { borderColor: colors.outline }]}>
        <View style={[styles.circle, styles.disc, { backgroundColor: colors.brandTint }]}>
          <Icon name={icon} size={36} color="brandText" />
        </View>
      </View>
      <Text role="heading" size="title" weight="bold" isCentered>
        {title}
      </Text>
      <Text color="foregroundMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  ring: { width: 112, height: 112, borderWidth: 1, marginBottom: SPACING.sm },
  disc: { width: 80, height: 80 },
  action: { marginTop: SPACING.md, minWidth: 200 },
});
