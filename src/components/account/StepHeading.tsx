import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks/useScreenSize';
import { SPACING } from '../../theme';
import { Text } from '../ui';

/** A shorter screen drops the illustration, so that the field stays above the keyboard. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function StepHeading({ illustration, title, message }: StepHeadingProps): ReactElement {
  const { height } = useScreenSize();
  return (
    <View style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && illustration}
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
