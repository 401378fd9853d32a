import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatDuration } from '@/domain/attachments';
import { createScrubGesture } from '@/ui/scrubGesture';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

const THUMB_SIZE = 16;
const STEP_SEC = 5;

interface Props {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: Props) {
  const [width, measureWidth] = useLayoutWidth();
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const thumbLeft = (positionSec / Math.max(1, durationSec)) * travelWidth;
  const seekWithinMemo = (targetSec: number) =>
    onSeek(Math.min(Math.max(targetSec, 0), durationSec));
  const gesture = createScrubGesture((x) =>
    seekWithinMemo(((x - THUMB_SIZE / 2) / travelWidth) * durationSec),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, role="slider" is not adjustable.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekWithinMemo(
            positionSec + (nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC),
          )
        }
        onLayout={measureWidth}
        className="h-touch flex-1 justify-center"
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View className="h-full bg-primary" style={{ width: thumbLeft + THUMB_SIZE / 2 }} />
        </View>
        <View
          className="absolute rounded-full bg-primary"
          style={{ left: thumbLeft, width: THUMB_SIZE, height: THUMB_SIZE }}
        />
      </View>
    </GestureDetector>
  );
}
