import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A speech bubble, a checklist and a stethoscope. */
export function VisitScene() {
  const palette = usePalette();
  return (
    <>
      <Path
        d="M40 42h42a12 12 0 0 1 12 12v44L80 86H40a12 12 0 0 1-12-12V54a12 12 0 0 1 12-12z"
        fill={palette['info-tint']}
        stroke={palette.info}
      />
      <Path d="M44 58h34M44 70h22" stroke={palette.info} />
      <Rect x={114} y={32} width={84} height={104} rx={10} />
      <Rect x={138} y={23} width={36} height={18} rx={6} fill={palette['brand-mint']} />
      {[64, 88, 112].map((y) => (
        <Path key={y} d={`M128 ${y}l5 5 9-10m12 5h30`} fill="none" />
      ))}
      <Path d="M226 36h-8v26a20 20 0 0 0 40 0V36h-8m-12 46v32a21 21 0 0 0 42 0v-8" fill="none" />
      <Circle cx={280} cy={95} r={12} />
      <Circle cx={280} cy={95} r={4} fill={palette['brand-mint']} />
    </>
  );
}
