import { View } from 'react-native';
import { formatDuration } from '@/domain/attachments';
import { Slider } from '@/ui/Slider';

const THUMB_SIZE = 16;
const STEP_SEC = 5;

interface Props {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: Props) {
  return (
    <Slider
      label="Playback position"
      value={positionSec}
      maxValue={durationSec}
      valueText={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
      step={STEP_SEC}
      onChange={onSeek}
      thumbSize={THUMB_SIZE}
    >
      {(thumbLeft) => (
        <>
          <View className="h-1.5 overflow-hidden rounded-full bg-border">
            <View className="h-full bg-primary" style={{ width: thumbLeft + THUMB_SIZE / 2 }} />
          </View>
          <View
            className="absolute rounded-full bg-primary"
            style={{ left: thumbLeft, width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </>
      )}
    </Slider>
  );
}
