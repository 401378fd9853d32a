import { Circle, Line, Polyline } from 'react-native-svg';
import type { PlotArea, TrendGraphLayout } from '@/domain/trendGraph';
import { usePalette } from '@/ui/theme';

interface Props {
  layout: TrendGraphLayout;
  area: PlotArea;
  selectedReadingId: string | undefined;
}

/** The line of readings, the goal line and the selected reading. */
export function GraphSeries({ layout, area, selectedReadingId }: Props) {
  const palette = usePalette();
  const { points, polyline, goalY, isDense } = layout;
  const selectedPoint = points.find((point) => point.reading.id === selectedReadingId);

  return (
    <>
      <Polyline
        points={polyline}
        fill="none"
        stroke={palette.primary}
        strokeWidth={isDense ? 1.5 : 3}
        strokeLinejoin="round"
      />
      {goalY !== null && (
        <Line
          x1={area.left}
          x2={area.right}
          y1={goalY}
          y2={goalY}
          stroke={palette.accent}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
      {!isDense &&
        points.map(({ x, y, reading }) => (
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
      {selectedPoint && (
        <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={7} fill={palette.primary} />
      )}
    </>
  );
}
