import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { IconButton } from '../ui';

interface DriveControlsProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

export function DriveControls({ isFollowing, onRecenter }: DriveControlsProps): ReactElement {
  const { drive } = useTranslations();
  const { platform, stores } = useServices();
  const isMuted = useAppStore('settings', (settings) => settings.isMuted);
  const openReport = useOpenReport();

  function toggleMute(): void {
    platform.device.playHaptic('selection');
    stores.settings.setState({ isMuted: !isMuted });
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        accessibilityLabel={isMuted ? drive.unmute : drive.mute}
        color={isMuted ? 'danger' : 'foreground'}
        variant="floating"
        size="large"
        onPress={toggleMute}
      />
      <IconButton
        icon="locate"
        accessibilityLabel={drive.recenter}
        variant={isFollowing ? 'floating' : 'primary'}
        size="large"
        onPress={onRecenter}
      />
      <IconButton
        icon="add"
        accessibilityLabel={drive.addEvent}
        variant="primary"
        size="huge"
        onPress={() => openReport()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
