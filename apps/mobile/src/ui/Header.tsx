import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { MAX_TITLE_SCALE, Text } from './Text';
import { fontSizes } from './tokens';
import { useFontScale } from './useFontScale';

/** Leaves the current screen. A screen opened by a link may have no history to return to. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function HeaderBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-2 py-1">{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** `close` on modal screens, `none` where there is nowhere to return to. */
  navigation?: 'back' | 'close' | 'none';
  action?: ReactNode;
}

export function Header({ title, navigation = 'back', action }: HeaderProps) {
  // The title shares a bar that never scrolls with two buttons.
  const titleScale = useFontScale(MAX_TITLE_SCALE);
  const [fontSize, lineHeight] = fontSizes.heading;
  return (
    <HeaderBar>
      {navigation === 'back' && (
        <IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />
      )}
      {navigation === 'close' && <IconButton icon={X} label="Close" onPress={closeScreen} />}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        allowFontScaling={false}
        style={{ fontSize: fontSize * titleScale, lineHeight: lineHeight * titleScale }}
        className={`grow ${navigation === 'none' ? 'pl-2.5' : ''}`}
      >
        {title}
      </Text>
      <View className="pr-2">{action}</View>
    </HeaderBar>
  );
}

/** The large title at the top of a tab, with an optional action beside it. */
export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-gap gap-y-1">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {children}
    </View>
  );
}
