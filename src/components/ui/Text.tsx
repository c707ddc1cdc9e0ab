import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { FONT_SIZES, type Colors } from '../../theme';
import { selectFonts } from '../../theme/fonts';

const LINE_HEIGHT_RATIO = 1.3;
export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof FONT_SIZES;
  weight?: 'regular' | 'bold';
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fonts } = useTheme();
  const text = typeof props.children === 'string' ? props.children : '';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        {
          color: colors[color],
          fontFamily: selectFonts(text, fonts)[weight],
          fontSize: FONT_SIZES[size],
          lineHeight: Math.round(FONT_SIZES[size] * LINE_HEIGHT_RATIO),
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
