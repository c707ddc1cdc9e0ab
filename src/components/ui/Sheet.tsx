import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../theme';

interface SheetProps {
  accessibilityLabel: string;
  /** Called after a swipe, a tap on the backdrop or `ref.close()` has closed the sheet. */
  onClose: () => void;
  isDimmed?: boolean;
  /** `false` turns off the swipe and the backdrop tap, as while a field holds unsent text. */
  isDismissible?: boolean;
  onContentLayout?: (event: LayoutChangeEvent) => void;
  ref?: Ref<BottomSheet>;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It opens on mount, inside a transparent modal route. */
export function Sheet({
  accessibilityLabel,
  onClose,
  isDimmed = true,
  isDismissible = true,
  onContentLayout,
  ref,
  children,
}: SheetProps): ReactElement {
  const { colors, floatingSurface } = useTheme();
  const { common } = useTranslations();
  const insets = useSafeAreaInsets();
  const { width } = useScreenSize();

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel={common.close}
        accessibilityHint=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[props.style, { backgroundColor: isDimmed ? colors.scrim : 'transparent' }]}
      />
    ),
    [colors.scrim, common.close, isDimmed, isDismissible],
  );

  const renderBackground = useCallback(
    () => <View style={[styles.background, floatingSurface]} />,
    [floatingSurface],
  );

  const renderHandle = useCallback(
    () => (
      <View style={styles.handle}>
        <View style={[styles.grabber, { backgroundColor: colors.controlTrack }]} />
      </View>
    ),
    [colors.controlTrack],
  );

  return (
    <BottomSheet
      // A rotation or a resize leaves an open sheet off screen, so it is mounted again.
      key={width}
      ref={ref}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={renderHandle}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      onClose={onClose}
      topInset={insets.top + SPACING.sm}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={accessibilityLabel}
          onLayout={onContentLayout}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
  handle: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  grabber: { width: 40, height: 5, borderRadius: RADII.full, opacity: 0.6 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md },
});
