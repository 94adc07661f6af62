import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';

import {TEXT_STYLES, useColors, type TextVariant} from 'theme';

/** The system's text size scales every variant up to this size, so that a word of a title still fits on one line. */
const MAX_FONT_SIZE = 44;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Uses the secondary text colour. */
  isSecondary?: boolean;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function Text({variant = 'body', isSecondary, color, align, style, ...props}: TextProps): ReactElement {
  const colors = useColors();
  const defaultColor = isSecondary ? colors.secondaryText : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize}
      style={[
        TEXT_STYLES[variant],
        {color: color ?? defaultColor, textAlign: align, flexShrink: 1, minWidth: 0},
        style,
      ]}
      {...props}
    />
  );
}
