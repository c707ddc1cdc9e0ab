import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { getReactionCount } from '../../services/events/projectEvents';
import type { NearbyEvent } from '../../stores/eventStore';
import { RADII, SPACING, TOUCH_TARGETS } from '../../theme';
import { REACTION_EMOJIS, type ReactionEmoji } from '../../types/events';
import { Text, Touchable } from '../ui';

interface ReactionBarProps {
  event: NearbyEvent;
}

export function ReactionBar({ event }: ReactionBarProps): ReactElement {
  const { colors } = useTheme();
  const names = useTranslations().events.detail.reactions;
  const { events, platform } = useServices();
  const requireAccount = useRequireAccount();
  const ownReaction = useAppStore('events', ({ feedback }) => feedback.get(event.id)?.reaction);

  function toggleReaction(emoji: ReactionEmoji): void {
    platform.device.playHaptic('selection');
    events.setReaction(event.id, emoji === ownReaction ? null : emoji);
  }

  return (
    <View style={styles.bar}>
      {REACTION_EMOJIS.map((emoji) => {
        const count = getReactionCount(event, emoji);
        const isSelected = emoji === ownReaction;
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${names[emoji]}: ${count}`}
            onPress={() => requireAccount(() => toggleReaction(emoji))}
            style={[
              styles.reaction,
              { borderColor: isSelected ? colors.brand : colors.outline },
              isSelected && { backgroundColor: colors.brandTint },
            ]}
          >
            <Text>{emoji}</Text>
            {count > 0 && (
              <Text size="label" weight="bold">
                {count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  reaction: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
    minWidth: TOUCH_TARGETS.standard,
    minHeight: TOUCH_TARGETS.standard + SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 1.5,
  },
});
