import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme';

interface ScreenProps {
  /** Stays above the scrolling content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** `false` for content that scrolls by itself, such as a list. It then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A full screen that keeps its content clear of the system bars and the keyboard. */
export function Screen({ header, isScrollable = true, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.md }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
