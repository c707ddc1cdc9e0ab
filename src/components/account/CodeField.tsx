import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { CODE_LENGTH, extractCode } from '../../services/account/accountRules';
import { RADII, SPACING } from '../../theme';
import { Text } from '../ui';

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One real input lies over the digit cells, so that paste and autofill work as usual. */
export function CodeField({ value, error, onChange }: CodeFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { codeLabel } = useTranslations().account.signIn;
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (isFocused && index === value.length) return colors.brand;
    return error ? colors.danger : colors.outline;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surfaceInset, borderColor: getBorderColor(index) },
              ]}
            >
              <Text size="heading" weight="bold">
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={codeLabel}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {!!error && (
        <Text role="alert" size="label" color="danger" isCentered>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: RADII.md,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
