import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { FONT_FAMILY, fontSizes, fontWeights, MAX_FONT_SCALE } from '@/lib/theme';

interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fontWeights;
  tone?: 'text' | 'textSecondary' | 'accent' | 'danger';
  /** Overrides `tone` for text on a coloured background. */
  color?: string;
  align?: 'center' | 'right';
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  color,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = {
    ...fontSizes[size],
    fontFamily: FONT_FAMILY,
    fontWeight: fontWeights[weight],
    color: color ?? colors[tone],
    textAlign: align,
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />;
}
