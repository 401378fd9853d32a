import dayjs from 'dayjs';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import type { DateRange } from '@/domain/dateRanges';
import type { FlareTotals } from '@/domain/flarePatterns';
import { formatCount } from '@/domain/text';
import { usePalette } from '@/ui/theme';
import { fontFamilies, fontSizes } from '@/ui/tokens';
import { useFontScale } from '@/ui/useFontScale';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

const MIN_BAR_HEIGHT = 4;
/** The scale covers at least this many days, so that a single flare day is not a full bar. */
const MIN_SCALE_DAYS = 5;
const BAR_WIDTH_RATIO = 0.78;
const LABEL_HEIGHT = 18;
/** The width of a two-digit count at the default text size. */
const LABEL_WIDTH = 16;

interface Props {
  months: (FlareTotals & DateRange)[];
  barHeight: number;
  showsCounts?: boolean;
}

function describeMonths(months: Props['months']): string {
  const descriptions = months
    .filter(({ dayCount }) => dayCount > 0)
    .map(
      ({ startDate, dayCount }) =>
        `${dayjs(startDate).format('MMMM YYYY')}, ${formatCount(dayCount, 'day')}`,
    );
  return `Flare days per month: ${descriptions.join('; ') || 'none'}.`;
}

export function MonthlyBars({ months, barHeight, showsCounts = false }: Props) {
  const palette = usePalette();
  const [width, measureWidth] = useLayoutWidth();
  const scaleDays = Math.max(MIN_SCALE_DAYS, ...months.map(({ dayCount }) => dayCount));
  const columnWidth = width / months.length;
  const labelScale = useFontScale(columnWidth / LABEL_WIDTH);
  const labelHeight = LABEL_HEIGHT * labelScale;
  const baseline = barHeight + (showsCounts ? labelHeight : 0);
  const height = baseline + labelHeight;
  const labelStyle = {
    textAnchor: 'middle',
    fontFamily: fontFamilies.medium,
    fontSize: fontSizes.label[0] * labelScale,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={describeMonths(months)}
      onLayout={measureWidth}
      style={{ height }}
    >
      <Svg width={width} height={height}>
        {months.map(({ startDate, dayCount }, index) => {
          const centerX = (index + 0.5) * columnWidth;
          const top =
            baseline - MIN_BAR_HEIGHT - (dayCount / scaleDays) * (barHeight - MIN_BAR_HEIGHT);
          return (
            <G key={startDate}>
              <Rect
                x={centerX - (columnWidth * BAR_WIDTH_RATIO) / 2}
                y={top}
                width={columnWidth * BAR_WIDTH_RATIO}
                height={baseline - top}
                rx={dayCount > 0 ? 4 : 2}
                fill={dayCount > 0 ? palette.severe : palette.border}
              />
              {showsCounts && dayCount > 0 && (
                <SvgText {...labelStyle} x={centerX} y={top - 5} fill={palette.foreground}>
                  {String(dayCount)}
                </SvgText>
              )}
              <SvgText
                {...labelStyle}
                x={centerX}
                y={height - 3 * labelScale}
                fill={palette.secondary}
              >
                {dayjs(startDate).format('MMM').charAt(0)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
