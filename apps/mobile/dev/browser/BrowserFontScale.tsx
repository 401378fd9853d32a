import { type PropsWithChildren, useSyncExternalStore } from 'react';
import { MAX_TITLE_SCALE } from '@/ui/Text';
import { fontSizes } from '@/ui/tokens';
import { FontScaleContext } from '@/ui/useFontScale';

const DEFAULT_FONT_SIZE_PX = 16;

/** react-native-web ignores `maxFontSizeMultiplier`. */
function createTitleRules(fontScale: number): string {
  const scale = Math.min(fontScale, MAX_TITLE_SCALE);
  return (['title', 'headline', 'display'] as const)
    .map((name) => {
      const [size, lineHeight] = fontSizes[name];
      return `.text-${name}:not(input) { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px; }`;
    })
    .join('');
}

function subscribeToRootStyle(listener: () => void): () => void {
  const observer = new MutationObserver(listener);
  observer.observe(document.documentElement, { attributeFilter: ['style'] });
  return () => observer.disconnect();
}

function getRootFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
}

/** react-native-web always reports a `fontScale` of 1, so the root font size stands in for it. */
export function BrowserFontScale({ children }: PropsWithChildren) {
  const fontScale = useSyncExternalStore(subscribeToRootStyle, getRootFontScale);
  return (
    <FontScaleContext value={fontScale}>
      <style>{createTitleRules(fontScale)}</style>
      {children}
    </FontScaleContext>
  );
}
