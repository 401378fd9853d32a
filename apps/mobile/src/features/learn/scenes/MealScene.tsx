import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** Cherries, a bowl of vegetables and a cup of coffee. */
export function MealScene() {
  const palette = usePalette();
  return (
    <>
      <Path d="M44 108c4-18 12-34 24-46-2 16 0 32 4 48" fill="none" />
      <Path d="M68 62c-4-14-16-18-28-16 3 13 14 19 28 16z" fill={palette['brand-mint']} />
      <G fill={palette['danger-tint']} stroke={palette.danger}>
        <Circle cx={42} cy={119} r={13} />
        <Circle cx={73} cy={123} r={13} />
        <Circle cx={186} cy={76} r={17} />
      </G>
      <G fill={palette['brand-mint']}>
        <Path d="M140 86c-22-2-32-20-28-40 20 2 34 16 28 40z" />
        <Path d="M152 86c-18-18-14-44 6-60 18 18 18 44-6 60z" />
        <Path d="m152 86 4-36m-16 36-16-26" />
      </G>
      <Path d="M102 84h112c0 22-12 38-30 45v7h-52v-7c-18-7-30-23-30-45z" />
      <Path
        d="M272 102h6a11 11 0 0 1 0 22h-6M244 82c-7-9 6-13 0-22m16 22c-7-9 6-13 0-22"
        fill="none"
      />
      <Path
        d="M230 94h42v30a12 12 0 0 1-12 12h-18a12 12 0 0 1-12-12z"
        fill={palette['warning-tint']}
      />
    </>
  );
}
