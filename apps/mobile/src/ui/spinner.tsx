import { ActivityIndicator, type ViewProps } from 'react-native';
import { usePalette, type ColourRole } from './theme';

interface SpinnerProps extends Pick<ViewProps, 'style'> {
  label: string;
  colour?: ColourRole;
}

export function Spinner({ label, colour = 'muted', style }: SpinnerProps) {
  const palette = usePalette();
  // On a phone, an ActivityIndicator ignores aria-label.
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      color={palette[colour]}
      style={style}
    />
  );
}
