import { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A foot, and a magnifying glass that shows the crystals in its big toe. */
export function CrystalsScene() {
  const palette = usePalette();
  return (
    <>
      <Path d="M54 24c2 26 4 48 0 70-2 12-10 24-6 34 3 7 11 8 22 8 14 0 20-5 32-5s16 5 30 5h24c12 0 14-14 2-18l-16-4c-18-8-36-20-44-32-5-12-2-36 0-58" />
      <Path d="M68 94c3 6 10 7 14 2" fill="none" />
      <Circle
        cx={138}
        cy={125}
        r={17}
        fill={palette['brand-mint']}
        fillOpacity={0.5}
        strokeDasharray="1 7"
      />
      <Path d="M152 108l28-19" strokeDasharray="1 7" />
      <Path d="M250 98l26 30" strokeWidth={12} />
      <Circle cx={222} cy={66} r={42} />
      <Circle cx={222} cy={66} r={33} fill={palette['info-tint']} stroke="none" />
      <Path
        d="M200 74l10-18 16-14-10 18zM214 88l13-16 19-10-13 16zM231 46l8 4 5 8-8-4z"
        fill={palette.surface}
        stroke={palette.info}
        strokeWidth={2.5}
      />
    </>
  );
}
