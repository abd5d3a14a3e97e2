import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Multiplies font sizes, in addition to the system's font scale. */
export const TextScaleContext = createContext(1);

/** Bars do not scroll, so their text stops at 200% where the system goes further. */
export const MAX_BAR_FONT_SCALE = 2;

const MIN_ROW_LAYOUT_WIDTH = 280;

/** Returns the factor by which rendered text exceeds its nominal size. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * use(TextScaleContext);
}

/** Returns true when the text is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
