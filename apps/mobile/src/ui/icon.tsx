import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TYPOGRAPHY, usePalette, type ColourRole } from './theme';

/** Import each one from `lucide-react-native/icons/<name>`: the index would bundle them all. */
export type IconGlyph = LucideIcon;

const DEFAULT_SIZE = 22;

interface IconProps {
  glyph: IconGlyph;
  colour?: ColourRole;
  size?: number;
  marginTop?: number;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  colour = 'text',
  size = DEFAULT_SIZE,
  marginTop,
}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={marginTop !== undefined && { marginTop }}>
      <Glyph color={palette[colour]} size={size} strokeWidth={1.75} />
    </View>
  );
});

interface LeadingIconProps extends Omit<IconProps, 'marginTop'> {
  textVariant: 'body' | 'detail';
}

/** In a top-aligned row, is centred on the first line of the text beside it at any text size. */
export function LeadingIcon({ textVariant, size = DEFAULT_SIZE, ...props }: LeadingIconProps) {
  const lineHeight = TYPOGRAPHY[textVariant].lineHeight * useWindowDimensions().fontScale;
  return <Icon {...props} size={size} marginTop={(lineHeight - size) / 2} />;
}
