import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A medicine bottle beside a pill organizer with its first days ticked. */
export function PillboxScene() {
  const palette = usePalette();
  return (
    <>
      <Rect x={38} y={52} width={62} height={84} rx={12} />
      <Rect x={43} y={32} width={52} height={20} rx={5} fill={palette['brand-mint']} />
      <Path d="M38 76h62v38H38z" fill={palette['warning-tint']} />
      <Path d="M69 86v18m-9-9h18" />
      <Path d="m206 94 4-34h32l4 34" fill={palette['brand-mint']} />
      <Rect x={126} y={94} width={160} height={42} rx={10} />
      <Path d="M166 94v42m40-42v42m40-42v42M138 115l6 6 11-12m23 6 6 6 11-12" fill="none" />
      <Circle cx={266} cy={115} r={8} fill={palette['brand-mint']} />
      <G transform="rotate(-30 174 54)">
        <Rect x={154} y={45} width={40} height={18} rx={9} />
        <Path d="M174 45h11a9 9 0 0 1 0 18h-11z" fill={palette['brand-mint']} />
      </G>
    </>
  );
}
