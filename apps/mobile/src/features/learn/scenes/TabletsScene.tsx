import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A capsule, a blister pack and a glass of water. */
export function TabletsScene() {
  const palette = usePalette();
  return (
    <>
      <G transform="rotate(-40 62 102)">
        <Rect x={30} y={88} width={64} height={28} rx={14} />
        <Path d="M62 88h18a14 14 0 0 1 0 28H62z" fill={palette['brand-mint']} />
      </G>
      <G transform="rotate(8 154 80)">
        <Rect x={116} y={26} width={76} height={108} rx={12} />
        <Path d="M154 36v88" strokeDasharray="1 7" strokeWidth={2} />
        {[50, 80, 110].map((y) => (
          <G key={y} fill={palette['brand-mint']}>
            <Circle cx={136} cy={y} r={10} />
            <Circle cx={172} cy={y} r={10} />
          </G>
        ))}
      </G>
      <Path d="M222 52h58l-7 78c0 4-3 6-7 6h-30c-4 0-7-2-7-6z" />
      <Path
        d="M233 82c12-7 24 7 36 0l-4 45h-28z"
        fill={palette['info-tint']}
        stroke={palette.info}
        strokeWidth={2.5}
      />
    </>
  );
}
