import { Circle, Line, Path, Polyline } from 'react-native-svg';
import type { PlotArea, TrendGraphLayout } from '@/domain/trendGraph';
import { usePalette } from '@/ui/theme';

interface Props {
  layout: TrendGraphLayout;
  area: PlotArea;
  selectedReadingId: string | undefined;
}

/** Returns the SVG path of a circle with a radius of 4. */
function getDotPath({ x, y }: { x: number; y: number }): string {
  return `M${(x - 4).toFixed(1)} ${y.toFixed(1)}a4 4 0 1 0 8 0a4 4 0 1 0-8 0z`;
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
        strokeLinejoin={isDense ? 'bevel' : 'round'}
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
      {/* One path for all dots, because every SVG element is a native view. */}
      <Path
        d={isDense ? '' : points.map(getDotPath).join('')}
        fill={palette.surface}
        stroke={palette.primary}
        strokeWidth={2}
      />
      {selectedPoint && (
        <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={7} fill={palette.primary} />
      )}
    </>
  );
}
