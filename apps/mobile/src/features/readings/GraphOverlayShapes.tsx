import { Path } from 'react-native-svg';
import { type ChangeMarker, getMarkerPath } from '@/domain/graphOverlays';
import type { PlotArea } from '@/domain/trendGraph';
import { usePalette } from '@/ui/theme';

export const BAND_OPACITY = 0.35;

interface Props {
  bands: { x: number; width: number }[];
  markers: ChangeMarker[];
  selectedMarker: ChangeMarker | undefined;
  area: PlotArea;
}

export function GraphOverlayShapes({ bands, markers, selectedMarker, area }: Props) {
  const palette = usePalette();
  // One path for all bands, because every SVG element is a native view.
  const bandsPath = bands
    .map(({ x, width }) => {
      const widthText = width.toFixed(2);
      return `M${x.toFixed(2)} ${area.top}h${widthText}V${area.bottom}h-${widthText}z`;
    })
    .join('');
  return (
    <>
      <Path d={bandsPath} fill={palette.severe} fillOpacity={BAND_OPACITY} />
      {markers.map(({ x }) => (
        <Path key={x} d={getMarkerPath(x, area.bottom + 2)} fill={palette.info} />
      ))}
      {selectedMarker && (
        <Path
          d={`M${selectedMarker.x} ${area.top}V${area.bottom}`}
          stroke={palette.info}
          strokeDasharray="2 3"
        />
      )}
    </>
  );
}
