import { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** An open book with a bookmark. */
export function BookScene() {
  const palette = usePalette();
  return (
    <>
      <Rect x={72} y={42} width={176} height={94} rx={8} fill={palette['brand-mint']} />
      <Path d="M160 40c-20-14-50-16-76-10v92c26-6 56-4 76 8 20-12 50-14 76-8V30c-26-6-56-4-76 10z" />
      <Path
        d="M160 40v90M100 54c16-2 30 0 44 6m-44 14c16-2 30 0 44 6m-44 14c10-1 18-1 28 1m48 5c14-6 28-8 44-6"
        fill="none"
      />
      <Path d="M198 28v46l10-9 10 9V27z" fill={palette['warning-tint']} stroke={palette.warning} />
    </>
  );
}
