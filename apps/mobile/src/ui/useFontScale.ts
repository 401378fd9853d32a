import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './Text';

const LARGE_FONT_SCALE = 1.5;

/** Replaces the system's text size factor, for an entry point whose platform reports none. */
export const FontScaleContext = createContext<number | null>(null);

/** Returns the system's text size factor, from 1 to the lower of `maxScale` and MAX_FONT_SCALE. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(1, Math.min(use(FontScaleContext) ?? fontScale, maxScale, MAX_FONT_SCALE));
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
