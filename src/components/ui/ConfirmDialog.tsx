import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useTranslations();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Card variant="floating" style={styles.dialog}>
          <Text role="heading" size="title" weight="bold" isCentered>
            {title}
          </Text>
          <Text color="foregroundMuted" isCentered style={styles.message}>
            {message}
          </Text>
          <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
          <Button label={common.cancel} variant="secondary" onPress={onCancel} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
  },
  message: { marginBottom: SPACING.sm },
});
