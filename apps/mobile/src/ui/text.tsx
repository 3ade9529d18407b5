import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_DISPLAY_FONT_SCALE, TYPOGRAPHY, usePalette, type ColourRole } from './theme';

type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourRole;
  align?: 'left' | 'center' | 'right';
  /** Makes the text a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

const DISPLAY_VARIANTS: TextVariant[] = ['figure', 'display', 'title'];

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : undefined
      }
      style={[TYPOGRAPHY[variant], { color: palette[colour], textAlign: align }, style]}
      {...props}
    />
  );
}
