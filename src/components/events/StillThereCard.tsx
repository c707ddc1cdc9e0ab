import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { QUESTION_DURATION_MS, useStillThereQuestion } from '../../hooks/useStillThereQuestion';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';
import { AlertBadge, Button, Card, Text } from '../ui';

/** Asks a signed-in driver about the event that the car has just passed. */
export function StillThereCard(): ReactElement | null {
  const { common, events } = useTranslations();
  const question = useStillThereQuestion();
  if (!question) return null;

  const { event, getRemainingMs, answerQuestion } = question;
  return (
    <Animated.View key={event.id} entering={FadeInDown}>
      <Card role="status" variant="floating" style={styles.card}>
        <View style={styles.header}>
          <AlertBadge type={event.type} />
          <View style={styles.titles}>
            <Text size="subtitle" weight="bold">
              {events.stillThereQuestion}
            </Text>
            <Text size="label" color="foregroundMuted">
              {common.alertTypes[event.type]}
            </Text>
          </View>
        </View>
        <View style={styles.buttons}>
          <Button
            label={events.detail.stillThere}
            icon="checkmark"
            onPress={() => answerQuestion('confirm')}
            style={styles.button}
          />
          <Button
            label={events.detail.notThere}
            icon="close"
            variant="secondary"
            onPress={() => answerQuestion('refute')}
            style={styles.button}
          />
        </View>
        <CountdownBar getRemainingMs={getRemainingMs} />
      </Card>
    </Animated.View>
  );
}

interface CountdownBarProps {
  getRemainingMs: () => number;
}

function CountdownBar({ getRemainingMs }: CountdownBarProps): ReactElement {
  const { colors } = useTheme();
  const fraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }), []);

  useEffect(() => {
    const duration = getRemainingMs();
    fraction.set(duration / QUESTION_DURATION_MS);
    // The bar shows the time that is left, so reduced motion must not skip it.
    fraction.set(
      withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [fraction, getRemainingMs]);

  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceInset }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors.brand }, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm + SPACING.xs, borderRadius: RADII.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  titles: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
  track: { height: 4, marginHorizontal: SPACING.xs, borderRadius: RADII.full, overflow: 'hidden' },
  bar: { flex: 1, transformOrigin: 'left' },
});
