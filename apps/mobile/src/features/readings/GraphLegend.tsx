import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { getMarkerPath, type GraphOverlays } from '@/domain/graphOverlays';
import { formatValue, type Unit } from '@/domain/units';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { BAND_OPACITY } from './GraphOverlayShapes';

const SYMBOL_SIZE = 14;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <View aria-hidden>
        <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
          {children}
        </Svg>
      </View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

interface Props {
  goal: number | null;
  unit: Unit;
  overlays: GraphOverlays;
}

/** The goal is labeled here because the line of readings can cross any point of the plot. */
export function GraphLegend({ goal, unit, overlays }: Props) {
  const palette = usePalette();
  const hasFlares = overlays.flareRanges.length > 0;
  const hasChanges = overlays.medicationChanges.length > 0;
  if (goal === null && !hasFlares && !hasChanges) return null;

  return (
    <View className="flex-row flex-wrap gap-x-gap gap-y-1">
      {goal !== null && (
        <LegendItem label={`Goal ${formatValue(goal, unit)}`}>
          <Path d="M0 7h13" stroke={palette.accent} strokeWidth={2} strokeDasharray="5 3" />
        </LegendItem>
      )}
      {hasFlares && (
        <LegendItem label="Flare">
          <Rect
            x={2}
            y={1}
            width={10}
            height={12}
            rx={2}
            fill={palette.severe}
            fillOpacity={BAND_OPACITY}
          />
        </LegendItem>
      )}
      {hasChanges && (
        <LegendItem label="Medicine change">
          <Path d={getMarkerPath(7, 2)} fill={palette.info} />
        </LegendItem>
      )}
    </View>
  );
}
