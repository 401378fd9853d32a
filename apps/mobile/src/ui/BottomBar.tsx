import { Platform, Pressable, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconSource } from './Icon';
import { fontSizes } from './tokens';
import { useFontScale } from './useFontScale';

/** iOS has no accessibility trait for a tab, and would read it as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The narrowest window in which labels at their default size keep a gap between them. */
const MIN_BAR_WIDTH = 260;
const MAX_LABEL_SCALE = 1.5;
const LABEL_LINE_HEIGHT = 18;

export interface BottomBarItem {
  name: string;
  label: string;
  icon: IconSource;
  isRaised?: boolean;
}

function ItemIcon({ item, isSelected }: { item: BottomBarItem; isSelected: boolean }) {
  if (item.isRaised) {
    return (
      <View
        className={`size-14 items-center justify-center rounded-full border-4 border-brand-bright ${isSelected ? 'bg-brand-deep' : 'bg-white'}`}
      >
        <Icon source={item.icon} color={isSelected ? 'white' : 'brand'} size={26} />
      </View>
    );
  }
  return (
    <View
      className={`h-7 w-[52px] items-center justify-center rounded-field ${isSelected ? 'bg-white-faint' : 'bg-transparent'}`}
    >
      <Icon source={item.icon} color={isSelected ? 'white' : 'white-soft'} />
    </View>
  );
}

interface Props {
  items: BottomBarItem[];
  selectedName: string;
  onSelect: (name: string) => void;
}

export function BottomBar({ items, selectedName, onSelect }: Props) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const labelScale = useFontScale(Math.min(width / MIN_BAR_WIDTH, MAX_LABEL_SCALE));
  const labelStyle = {
    fontSize: fontSizes.label[0] * labelScale,
    lineHeight: LABEL_LINE_HEIGHT * labelScale,
  };
  return (
    // Android delivers touches only inside a parent's bounds, so the bounds include the raised
    // item, and the negative margin lets the screen show behind it.
    <View pointerEvents="box-none" className="-mt-5" style={{ paddingBottom: insets.bottom }}>
      <View className="absolute inset-x-0 bottom-0 top-5 rounded-t-card bg-brand-bright" />
      <View role="tablist" pointerEvents="box-none" className="flex-row items-end px-1">
        {items.map((item) => {
          const isSelected = item.name === selectedName;
          return (
            <Pressable
              key={item.name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={item.label}
              onPress={() => {
                playSelectionHaptic();
                onSelect(item.name);
              }}
              className="flex-1 items-center gap-0.5 pb-2 active:opacity-70"
            >
              <ItemIcon item={item} isSelected={isSelected} />
              {/* The negative margin lets a long label use the space beside its shorter neighbors. */}
              <Text
                allowFontScaling={false}
                style={labelStyle}
                className={`-mx-2 font-semibold ${isSelected ? 'text-white' : 'text-white-soft'}`}
              >
                {item.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
