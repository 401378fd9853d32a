import { G, Line, Text as SvgText } from 'react-native-svg';
import type { PlotArea, TrendGraphLayout } from '@/domain/trendGraph';
import { usePalette } from '@/ui/theme';
import { fontFamilies, fontSizes } from '@/ui/tokens';

/** A time label stays this far from the right edge, so that it is not clipped. */
const LABEL_HALF_WIDTH = 18;

export function GraphAxes({ layout, area }: { layout: TrendGraphLayout; area: PlotArea }) {
  const palette = usePalette();
  const labelStyle = {
    fill: palette.secondary,
    fontFamily: fontFamilies.medium,
    fontSize: fontSizes.label[0],
  };
  return (
    <>
      {layout.valueTicks.map(({ y, label }) => (
        <G key={label}>
          <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={palette.border} />
          <SvgText {...labelStyle} x={0} y={y + 4}>
            {label}
          </SvgText>
        </G>
      ))}
      {layout.timeTicks.map(({ x, label }) => (
        <SvgText
          key={x}
          {...labelStyle}
          x={Math.min(x, area.right - LABEL_HALF_WIDTH)}
          y={area.bottom + 28}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </>
  );
}
