import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { usePalette } from '@/ui/theme';
import { getChapterArtwork } from './chapterArtwork';

/** Draws a chapter's scene. Scenes share a 320 by 160 canvas and inherit its fill and stroke. */
export function ChapterIllustration({ chapterId }: { chapterId: string }) {
  const palette = usePalette();
  const { Scene } = getChapterArtwork(chapterId);
  return (
    <View aria-hidden className="h-44 rounded-hero bg-primary-tint">
      <Svg width="100%" height="100%" viewBox="0 0 320 160">
        <G
          fill={palette.surface}
          stroke={palette.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
