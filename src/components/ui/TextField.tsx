import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { FONT_SIZES, RADII, SPACING, TOUCH_TARGETS } from '../../theme';
import { selectFonts } from '../../theme/fonts';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, for a field whose placeholder says the same. */
  isLabelHidden?: boolean;
  isInSheet?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  isInSheet = false,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme, fonts } = useTheme();
  const { SheetTextInput } = useServices().platform;
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;
  const focusColor = isFocused ? colors.brand : colors.surfaceInset;
  const fontFamily = selectFonts(inputProps.value ?? '', fonts).regular;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text size="label" color="foregroundMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surfaceInset, borderColor: error ? colors.danger : focusColor },
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.brand}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.foreground, fontFamily }, style]}
        />
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" size="label" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGETS.driving,
    fontSize: FONT_SIZES.body,
    // The border of `box` shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
