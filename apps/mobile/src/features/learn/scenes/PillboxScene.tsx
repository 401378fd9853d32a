import { Circle, Path, Rect } from 'react-native-svg';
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
      <Circle cx={226} cy={36} r={12} />
      <Path d="m218 44 16-16" />
    </>
  );
}
