import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { layOutTrendGraph, type TrendGraphInput } from '@/domain/trendGraph';
import { usePalette } from '@/ui/theme';

const WIDTH = 108;
const HEIGHT = 52;
const area = { left: 2, right: WIDTH - 5, top: 4, bottom: HEIGHT - 4 };

export function Sparkline({
  readings,
  unit,
  goal,
}: Pick<TrendGraphInput, 'readings' | 'unit' | 'goal'>) {
  const palette = usePalette();
  const timesMs = readings.map((reading) => Date.parse(reading.measuredAt));
  const span = { startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) };
  const { points, polyline, goalY } = layOutTrendGraph({ readings, span, unit, goal, area });
  const lastPoint = points[points.length - 1];

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {goalY !== null && (
          <Line
            x1={0}
            x2={WIDTH}
            y1={goalY}
            y2={goalY}
            stroke={palette.accent}
            strokeDasharray="3 4"
          />
        )}
        <Polyline
          points={polyline}
          fill="none"
          stroke={palette.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={palette.primary} />}
      </Svg>
    </View>
  );
}
