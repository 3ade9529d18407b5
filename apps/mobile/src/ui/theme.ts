import { createContext, use } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_PALETTE = {
  background: '#FFFFFF',
  surface: '#F5F3F2',
  text: '#1E1A1B',
  muted: '#5E5659',
  outline: '#857C7F',
  divider: '#E3DEDD',
  accent: '#7A1F3D',
  accentTint: '#F7ECEF',
  onAccent: '#FFFFFF',
  exact: '#1F6B45',
  near: '#855600',
  miss: '#B3261E',
  scrim: '#14111266',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColourRole = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#141112',
  surface: '#221D1F',
  text: '#EFE9E7',
  muted: '#B5ABAE',
  outline: '#857A7E',
  divider: '#383033',
  accent: '#EBA0B6',
  accentTint: '#35222A',
  onAccent: '#141112',
  exact: '#7FD1A3',
  near: '#E8BC66',
  miss: '#FF9C8F',
  scrim: '#000000A6',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACE.lg;
export const RADIUS = 10;
export const MIN_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const MAX_COLUMN_WIDTH = 600;

const SERIF_FONT = 'Newsreader_500Medium';
const SERIF_ITALIC_FONT = 'Newsreader_400Regular_Italic';

// A phone scales text by itself. A browser's text size setting reaches only the root font size.
const BROWSER_FONT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

function createTypeSize(fontSize: number, lineHeight: number, maxScale = Infinity) {
  const scale = Math.min(BROWSER_FONT_SCALE, maxScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Large type grows less than body text, so that a long word still fits on a line. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;
/** Keeps a heading or a quote smaller than the title above it. */
export const MAX_HEADING_FONT_SCALE = 1.7;

export const TYPOGRAPHY = StyleSheet.create({
  figure: { ...createTypeSize(60, 68, MAX_DISPLAY_FONT_SCALE), fontFamily: SERIF_FONT },
  // A phone clips text at its line box, which must leave room for the accent of É.
  display: { ...createTypeSize(34, 44, MAX_DISPLAY_FONT_SCALE), fontFamily: SERIF_FONT },
  title: { ...createTypeSize(25, 32, MAX_DISPLAY_FONT_SCALE), fontFamily: SERIF_FONT },
  heading: { ...createTypeSize(20, 26, MAX_HEADING_FONT_SCALE), fontFamily: SERIF_FONT },
  quote: { ...createTypeSize(19, 26, MAX_HEADING_FONT_SCALE), fontFamily: SERIF_ITALIC_FONT },
  body: createTypeSize(17, 24),
  strong: { ...createTypeSize(17, 24), fontWeight: '600' },
  detail: createTypeSize(15, 21),
  label: { ...createTypeSize(15, 21), fontWeight: '600' },
  caption: createTypeSize(13, 17),
});

/** Provided once, so that each text and icon does not subscribe to the system's appearance. */
export const PaletteContext = createContext(LIGHT_PALETTE);

export function useSystemPalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** The width between the gutters, and the student's text size as a multiplier. */
export function useLayoutMetrics() {
  const { width, fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, MAX_COLUMN_WIDTH) - 2 * GUTTER,
    fontScale: fontScale * BROWSER_FONT_SCALE,
  };
}
