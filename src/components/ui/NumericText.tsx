import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SIZES } from '../../theme';
import { Text, type TextProps } from './Text';

const DIGIT_WIDTH_EM = 0.6;

interface NumericTextProps extends Pick<TextProps, 'color' | 'testID'> {
  value: string;
  size: keyof typeof FONT_SIZES;
}

/** Draws each digit in a fixed-width cell, so that a changing number does not shift. */
export function NumericText({ value, size, color, testID }: NumericTextProps): ReactElement {
  const digitStyle = { width: Math.ceil(FONT_SIZES[size] * DIGIT_WIDTH_EM) };
  return (
    <View accessible role="img" aria-label={value} style={styles.row} testID={testID}>
      {value.match(/\d|\D+/g)?.map((part, index) => {
        const isDigit = /\d/.test(part);
        return (
          <Text
            key={index}
            allowFontScaling={false}
            size={size}
            weight="bold"
            color={color}
            isCentered={isDigit}
            style={isDigit && digitStyle}
          >
            {part}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
