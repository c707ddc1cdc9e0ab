import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { MAX_VOTE_DISTANCE_M } from '../../services/events/eventRules';
import type { NearbyEvent } from '../../stores/eventStore';
import { SPACING } from '../../theme';
import type { VoteValue } from '../../types/events';
import { Button, Text } from '../ui';

/** A narrower screen has no room for an icon beside a label and its count. */
const MIN_WIDTH_FOR_ICONS = 360;

interface VoteButtonsProps {
  event: NearbyEvent;
  /** `null` without a position. */
  distanceM: number | null;
}

export function VoteButtons({ event, distanceM }: VoteButtonsProps): ReactElement {
  const translations = useTranslations();
  const texts = translations.events.detail;
  const { events, platform } = useServices();
  const requireAccount = useRequireAccount();
  const hasIcons = useScreenSize().width >= MIN_WIDTH_FOR_ICONS;
  const isGuest = useAppStore('session', ({ user }) => user === null);
  const ownVote = useAppStore('events', ({ feedback }) => feedback.get(event.id)?.vote);
  const isInRange = distanceM !== null && distanceM <= MAX_VOTE_DISTANCE_M;
  const options = [
    { value: 'confirm', icon: 'checkmark', label: `${texts.stillThere} · ${event.confirms}` },
    { value: 'refute', icon: 'close', label: `${texts.notThere} · ${event.refutes}` },
  ] as const;

  function castVote(value: VoteValue): void {
    const isQueued = events.voteOnEvent(event.id, value) === 'queued';
    platform.device.playHaptic(isQueued ? 'success' : 'warning');
  }

  function formatHint(): string | null {
    if (ownVote) return texts.ownVotes[ownVote];
    if (!isInRange) return texts.formatVoteRange(formatDistance(MAX_VOTE_DISTANCE_M, translations));
    return isGuest ? texts.signInHint : null;
  }

  const hint = formatHint();
  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {options.map(({ value, icon, label }) => (
          <Button
            key={value}
            label={label}
            icon={hasIcons ? icon : undefined}
            variant={value === (ownVote ?? 'confirm') ? 'primary' : 'secondary'}
            isDisabled={!isInRange}
            onPress={() => requireAccount(() => castVote(value))}
            style={styles.button}
          />
        ))}
      </View>
      {hint && (
        <Text role="status" size="label" color="foregroundMuted" isCentered>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
