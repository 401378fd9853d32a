import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import type { Reading } from '@/domain/records';
import {
  findNearestPoint,
  layOutTrendGraph,
  type PlotArea,
  type TrendGraphInput,
} from '@/domain/trendGraph';
import { describeTrend } from '@/domain/trendText';
import { formatValue } from '@/domain/units';
import { createScrubGesture } from '@/ui/scrubGesture';
import { usePalette } from '@/ui/theme';
import { fontFamilies, fontSizes } from '@/ui/tokens';
import { useLayoutWidth } from '@/ui/useLayoutWidth';
import { GraphAxes } from './GraphAxes';

const HEIGHT = 196;
/** With more points than this, markers would hide the line. */
const MAX_MARKER_COUNT = 30;

function getPlotArea(width: number): PlotArea {
  return { left: 38, right: width - 8, top: 10, bottom: HEIGHT - 30 };
}

interface Props extends Omit<TrendGraphInput, 'area'> {
  selectedReadingId: string | undefined;
  onSelect: (reading: Reading) => void;
}

export function TrendGraph({ readings, span, unit, goal, selectedReadingId, onSelect }: Props) {
  const palette = usePalette();
  const [width, measureWidth] = useLayoutWidth();
  const area = useMemo(() => getPlotArea(width), [width]);
  const layout = useMemo(
    () => (width > 0 ? layOutTrendGraph({ readings, span, unit, goal, area }) : null),
    [readings, span, unit, goal, area, width],
  );
  const description = useMemo(() => describeTrend(readings, unit, goal), [readings, unit, goal]);
  const selectedPoint = layout?.points.find((point) => point.reading.id === selectedReadingId);
  const hasMarkers = readings.length <= MAX_MARKER_COUNT;
  const gesture = createScrubGesture((x) => {
    if (layout) onSelect(findNearestPoint(layout.points, x).reading);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={measureWidth}
        style={{ height: HEIGHT }}
      >
        {layout && (
          <Svg width={width} height={HEIGHT}>
            <GraphAxes layout={layout} area={area} />
            {selectedPoint && (
              <Line
                x1={selectedPoint.x}
                x2={selectedPoint.x}
                y1={area.top}
                y2={area.bottom}
                stroke={palette.border}
                strokeWidth={2}
              />
            )}
            <Polyline
              points={layout.polyline}
              fill="none"
              stroke={palette.primary}
              strokeWidth={hasMarkers ? 3 : 1.5}
              strokeLinejoin="round"
            />
            {hasMarkers &&
              layout.points.map(({ x, y, reading }) => (
                <Circle
                  key={reading.id}
                  cx={x}
                  cy={y}
                  r={4}
                  fill={palette.surface}
                  stroke={palette.primary}
                  strokeWidth={2}
                />
              ))}
            {goal !== null && layout.goalY !== null && (
              <>
                <Line
                  x1={area.left}
                  x2={area.right}
                  y1={layout.goalY}
                  y2={layout.goalY}
                  stroke={palette.accent}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
                <SvgText
                  x={area.left + 2}
                  y={layout.goalY + 14}
                  fill={palette.accent}
                  fontFamily={fontFamilies.semibold}
                  fontSize={fontSizes.label[0]}
                >
                  {`Goal ${formatValue(goal, unit)}`}
                </SvgText>
              </>
            )}
            {selectedPoint && (
              <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={7} fill={palette.primary} />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
