import { useLayoutMetrics } from './theme';

const LARGE_FONT_SCALE = 1.4;

/** From this text size on, rows stack and decoration gives its room to the words. */
export function useIsLargeText(): boolean {
  return useLayoutMetrics().fontScale >= LARGE_FONT_SCALE;
}
