import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {
  type GraphOverlays,
  layOutChangeMarkers,
  layOutFlareBands,
  MARKER_SIZE,
} from '@/domain/graphOverlays';
import type { MedicationChange } from '@/domain/medicationChanges';
import { findNearestPoint, layOutTrendGraph, type TrendGraphInput } from '@/domain/trendGraph';
import { describeOverlays, describeTrend } from '@/domain/trendText';
import { createScrubGesture } from '@/ui/scrubGesture';
import { useFontScale } from '@/ui/useFontScale';
import { useLayoutWidth } from '@/ui/useLayoutWidth';
import { GraphAxes } from './GraphAxes';
import { GraphLegend } from './GraphLegend';
import { GraphOverlayShapes } from './GraphOverlayShapes';
import { GraphSeries } from './GraphSeries';

// Both are in viewBox units. At large text sizes the whole drawing is magnified.
const HEIGHT = 196;
/** A narrower drawing has room for only one time label. */
const MIN_WIDTH = 190;
const MAX_SCALE = 1.5;

/** The reading and the medicine marker's changes that are nearest to a touch. */
export interface GraphSelection {
  readingId: string;
  changes: MedicationChange[];
}

interface GraphData extends Omit<TrendGraphInput, 'area'> {
  overlays: GraphOverlays;
}

interface Props extends GraphData {
  selection?: GraphSelection;
  onSelect?: (selection: GraphSelection) => void;
}

function layOutPlot({ overlays, ...input }: GraphData, width: number) {
  const area = { left: 38, right: width - 8, top: 10, bottom: HEIGHT - 32 };
  const layout = layOutTrendGraph({ ...input, area });
  return {
    area,
    layout,
    bands: layOutFlareBands(overlays.flareRanges, layout.getX),
    markers: layOutChangeMarkers(overlays.medicationChanges, layout.getX, MARKER_SIZE),
  };
}

export function TrendGraph({ readings, span, unit, goal, overlays, selection, onSelect }: Props) {
  const [viewWidth, measureWidth] = useLayoutWidth();
  const scale = useFontScale(Math.min(viewWidth / MIN_WIDTH, MAX_SCALE));
  const width = viewWidth / scale;
  const plot = useMemo(
    () => (width > 0 ? layOutPlot({ readings, span, unit, goal, overlays }, width) : null),
    [readings, span, unit, goal, overlays, width],
  );
  const description = useMemo(
    () => [describeTrend(readings, unit, goal), ...describeOverlays(overlays)].join(' '),
    [readings, unit, goal, overlays],
  );
  const selectedMarker = plot?.markers.find(({ changes }) =>
    changes.some((change) => selection?.changes.includes(change)),
  );

  function selectNearest(x: number): void {
    if (!plot) return;
    onSelect?.({
      readingId: findNearestPoint(plot.layout.points, x).reading.id,
      changes: plot.markers.length > 0 ? findNearestPoint(plot.markers, x).changes : [],
    });
  }

  return (
    <>
      <GestureDetector gesture={createScrubGesture((x) => selectNearest(x / scale))}>
        <View
          accessible
          role="img"
          aria-label={description}
          onLayout={measureWidth}
          style={{ height: HEIGHT * scale }}
        >
          {plot && (
            <Svg width={viewWidth} height={HEIGHT * scale} viewBox={`0 0 ${width} ${HEIGHT}`}>
              <GraphOverlayShapes
                bands={plot.bands}
                markers={plot.markers}
                selectedMarker={selectedMarker}
                area={plot.area}
              />
              <GraphAxes layout={plot.layout} area={plot.area} />
              <GraphSeries
                layout={plot.layout}
                area={plot.area}
                selectedReadingId={selection?.readingId}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      <GraphLegend goal={goal} unit={unit} overlays={overlays} />
    </>
  );
}
