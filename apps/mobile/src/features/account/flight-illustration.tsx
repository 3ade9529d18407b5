import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { SWATCHES } from '../../components/note/swatches';
import { usePalette } from '../../ui/theme';

const WINE_COLOURS = [
  SWATCHES.lemon,
  SWATCHES.gold,
  SWATCHES.salmon,
  SWATCHES.ruby,
  SWATCHES.tawny,
];
const GLASS_SPACING = 72;
const WIDTH = GLASS_SPACING * WINE_COLOURS.length;
const HEIGHT = 150;

// One glass, centred on x = 0.
const BOWL_PATH = 'M-19 6C-22 24-28 42-28 58C-28 78-14 91 0 92C14 91 28 78 28 58C28 42 22 24 19 6';
const WINE_PATH = 'M-25.5 56C-26 76-13 88.5 0 89.5C13 88.5 26 76 25.5 56Z';
const STEM_PATH = 'M0 92V134C0 139-8 140.5-22 144C-8 147 8 147 22 144C8 140.5 0 139 0 134';
const HIGHLIGHT_PATH = 'M-19.5 65C-18.5 72-15 77.5-10 81';

/** A flight of five tasting glasses, from lemon to tawny. */
export function FlightIllustration() {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={{
        alignSelf: 'center',
        width: '100%',
        maxWidth: 1.2 * WIDTH,
        aspectRatio: WIDTH / HEIGHT,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {WINE_COLOURS.map((colour, index) => (
          <G key={colour} transform={`translate(${(index + 0.5) * GLASS_SPACING})`}>
            <Path d={WINE_PATH} fill={colour} />
            <Ellipse cy={56} rx={25.5} ry={3.5} fill={colour} />
            <Ellipse cy={56} rx={25.5} ry={3.5} fill="white" opacity={0.3} />
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={HIGHLIGHT_PATH} stroke="white" strokeWidth={1.5} opacity={0.6} />
              <G stroke={palette.muted}>
                <Ellipse cy={6} rx={19} ry={2.5} />
                <Path d={BOWL_PATH} />
                <Path d={STEM_PATH} />
              </G>
            </G>
          </G>
        ))}
      </Svg>
    </View>
  );
}
