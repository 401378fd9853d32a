import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { getJoint, type Joint, type JointSite, jointSites, sides } from '@/domain/joints';
import { usePalette } from '@/ui/theme';
import { fontFamilies } from '@/ui/tokens';

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 212;

/** The figure is a mirror image: the user's left is on the left. This is its left half. */
const HALF_BODY_PATH =
  'M51 31H36c-8 0-13 4-15 12L10 96c-2 8-3 15 2 16s7-5 9-13l10-42 2 44 1 43 2 42-9 12c-3 5 0 9 5 9h9c4 0 6-3 6-7l1-56 2-34h1z';

const leftJointPositions: Record<JointSite, { cx: number; cy: number }> = {
  shoulder: { cx: 30, cy: 41 },
  elbow: { cx: 22, cy: 69 },
  wrist: { cx: 16, cy: 94 },
  thumb: { cx: 19, cy: 102 },
  fingers: { cx: 12, cy: 107 },
  hip: { cx: 40, cy: 103 },
  knee: { cx: 41, cy: 146 },
  ankle: { cx: 41.5, cy: 182 },
  heel: { cx: 44, cy: 191 },
  midfoot: { cx: 37, cy: 194 },
  big_toe: { cx: 41, cy: 203 },
  other_toes: { cx: 31, cy: 202 },
};

const MARK_RADIUS = 5;

interface Props {
  joints: readonly Joint[];
  width?: number;
  /** Returns the factor by which a joint's mark is scaled. */
  getMarkScale?: (joint: Joint) => number;
}

/** Marks `joints` on a body. It is decorative: text beside it names the same joints. */
export function BodyFigure({ joints, width = 92, getMarkScale = () => 1 }: Props) {
  const palette = usePalette();
  const mirror = `translate(${VIEW_WIDTH} 0) scale(-1 1)`;
  const labelStyle = {
    y: 20,
    fontSize: 13,
    fontFamily: fontFamilies.semibold,
    fill: palette.secondary,
  };

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <SvgText x={4} {...labelStyle}>
          L
        </SvgText>
        <SvgText x={87} {...labelStyle}>
          R
        </SvgText>
        <Circle cx={50} cy={15} r={13} fill={palette.border} />
        <Path d={HALF_BODY_PATH} fill={palette.border} />
        <Path d={HALF_BODY_PATH} fill={palette.border} transform={mirror} />
        {sides.map((side) => (
          <G key={side} transform={side === 'right' ? mirror : undefined}>
            {jointSites.map((site) => (
              <Circle key={site} {...leftJointPositions[site]} r={2} fill={palette.surface} />
            ))}
            {jointSites
              .filter((site) => joints.includes(getJoint(side, site)))
              .map((site) => (
                <Circle
                  key={site}
                  {...leftJointPositions[site]}
                  r={MARK_RADIUS * getMarkScale(getJoint(side, site))}
                  fill={palette.severe}
                  stroke={palette.severe}
                  strokeOpacity={0.25}
                  strokeWidth={8 * getMarkScale(getJoint(side, site))}
                />
              ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
