import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getStaticStyle } from './static-style';
import {
  MAX_DISPLAY_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  TYPOGRAPHY,
  usePalette,
  type ColourRole,
} from './theme';

type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourRole;
  align?: 'left' | 'center' | 'right';
  /** Makes the text a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: MAX_DISPLAY_FONT_SCALE,
  display: MAX_DISPLAY_FONT_SCALE,
  title: MAX_DISPLAY_FONT_SCALE,
  heading: MAX_HEADING_FONT_SCALE,
  quote: MAX_HEADING_FONT_SCALE,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        getStaticStyle('color', palette[colour]),
        align && getStaticStyle('textAlign', align),
        style,
      ]}
      {...props}
    />
  );
}
