import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../ui';

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function StepHeading({ illustration, title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {illustration}
      <Text role="heading" size="heading" weight="bold" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="foregroundMuted" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  title: { marginTop: SPACING.sm },
  message: { alignSelf: 'stretch' },
});
