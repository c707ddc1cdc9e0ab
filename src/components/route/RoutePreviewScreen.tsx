import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';
import { goBack } from '../../utils/goBack';
import { Card, IconButton } from '../ui';
import { RoutePreviewMap } from './RoutePreviewMap';
import { RoutePreviewPanel } from './RoutePreviewPanel';

const MAX_PANEL_WIDTH = 380;

export function RoutePreviewScreen(): ReactElement | null {
  const { navigation } = useServices();
  const { common } = useTranslations();
  const safeArea = useSafeAreaInsets();
  const { width, isLandscape } = useScreenSize();
  const preview = useAppStore('navigation', (state) => state.preview);
  const [panelHeight, setPanelHeight] = useState(0);

  // The preview ends with Go, on the phone or in the car, or is cancelled by leaving the screen.
  useEffect(() => () => navigation.cancelPreview(), [navigation]);
  useEffect(() => {
    if (!preview) {
      router.dismissTo('/');
    }
  }, [preview]);

  const top = safeArea.top + SPACING.sm;
  const left = safeArea.left + SPACING.sm;
  const panelWidth = Math.min(MAX_PANEL_WIDTH, width / 2);
  const mapInsets = useMemo(
    () => ({
      top: isLandscape ? top : top + SPACING.md,
      right: safeArea.right + SPACING.sm,
      bottom: (isLandscape ? safeArea.bottom : panelHeight) + SPACING.sm,
      left: isLandscape ? left + panelWidth + SPACING.sm : left,
    }),
    [isLandscape, top, left, safeArea.right, safeArea.bottom, panelHeight, panelWidth],
  );

  if (!preview) {
    return null;
  }
  const panelStyle = isLandscape
    ? { left, width: panelWidth, bottom: safeArea.bottom + SPACING.sm, maxHeight: '76%' as const }
    : [styles.portraitPanel, { paddingBottom: safeArea.bottom }];
  return (
    <View style={styles.screen}>
      <RoutePreviewMap preview={preview} insets={mapInsets} />
      <View style={[styles.backButton, { top, left: left + SPACING.xs }]}>
        <IconButton
          icon="chevron-back"
          variant="floating"
          size="large"
          accessibilityLabel={common.back}
          onPress={goBack}
        />
      </View>
      <Card
        variant="floating"
        style={[styles.panel, panelStyle]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <ScrollView bounces={false}>
          <RoutePreviewPanel preview={preview} />
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute' },
  panel: { position: 'absolute', borderRadius: RADII.xl },
  portraitPanel: {
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '70%',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
