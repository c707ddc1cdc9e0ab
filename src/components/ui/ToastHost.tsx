import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADII, SPACING, TAB_BAR_HEIGHT, TOUCH_TARGETS } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

const VARIANT_ICONS = {
  success: { name: 'checkmark-circle', color: 'positive' },
  info: { name: 'information-circle', color: 'brandText' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastHostProps {
  edge: 'top' | 'bottom';
}

/** Shows the oldest toast. Its timer runs only while the app is on screen. */
export function ToastHost({ edge }: ToastHostProps): ReactElement | null {
  const toast = useAppStore('toasts', ({ toasts }) => toasts[0]);
  const dismissToast = useAppStore('toasts', (state) => state.dismissToast);
  const isInForeground = useAppStore('device', (state) => state.isInForeground);
  const { floatingSurface } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || !isInForeground) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast, isInForeground]);

  if (!toast) {
    return null;
  }
  const offset = edge === 'top' ? insets.top : insets.bottom + TAB_BAR_HEIGHT;
  return (
    <View style={[styles.host, { [edge]: offset + SPACING.sm }]}>
      <Animated.View
        key={toast.message}
        role="status"
        entering={FadeInDown}
        style={[styles.toast, floatingSurface]}
      >
        <Icon {...VARIANT_ICONS[toast.variant]} size={24} />
        <Text style={styles.message}>{toast.message}</Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH_TARGETS.driving + SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.xl,
  },
  message: { flex: 1 },
});
