import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';

/** The subject's icon on a tile, above the descending steps of the logo. */
function StepsIllustration({ icon }: { icon: IconSource }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={200} height={148}>
        <Circle cx={100} cy={74} r={70} fill={palette['primary-tint']} />
        <Path
          d="M14 92h38v16h48v16h40v14h28"
          fill="none"
          stroke={palette.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={183} cy={138} r={6} fill={palette.accent} />
        <Circle cx={174} cy={30} r={7} fill={palette['brand-mint']} />
        <Circle cx={22} cy={46} r={4} fill={palette['brand-mint']} />
        <Rect x={68} y={26} width={64} height={64} rx={20} fill={palette.surface} />
      </Svg>
      <View className="absolute left-[84px] top-[42px]">
        <Icon source={icon} size={32} />
      </View>
    </View>
  );
}

interface Props {
  icon: IconSource;
  title: string;
  message: string;
}

/** A first-use, locked or error state. Its children are the actions that lead out of it. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<Props>) {
  return (
    <View className="grow items-center justify-center gap-gap px-2 py-6">
      <StepsIllustration icon={icon} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      <View className="gap-2 self-stretch pt-2">{children}</View>
    </View>
  );
}
