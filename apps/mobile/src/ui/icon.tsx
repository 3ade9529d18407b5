import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette, type ColourRole } from './theme';

/** Import each one from `lucide-react-native/icons/<name>`: the index would bundle them all. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  colour?: ColourRole;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ glyph: Glyph, colour = 'text', size = 22 }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[colour]} size={size} strokeWidth={1.75} />
    </View>
  );
});
