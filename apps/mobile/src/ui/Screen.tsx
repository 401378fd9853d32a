import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from './Toast';
import { spacing } from './tokens';

/** Space kept below a focused field, for its hint or error. */
const FIELD_MESSAGE_HEIGHT = 56;

/** Returns the padding of scrolling content, which clears the home bar and the raised tab. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: Math.max(insets.bottom, spacing.screen) + spacing.screen,
  };
}

/** A header above content that scrolls by itself, such as a virtualized list. */
export function ScreenFrame({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1">
        {children}
        {isFocused && <ToastOutlet />}
      </View>
    </View>
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** The main action, fixed above the home bar or the keyboard. */
  footer?: ReactNode;
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function Screen({ header, footer, children }: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentPadding, { flexGrow: 1, gap: spacing.gap }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View
              className="gap-1 px-screen py-gap"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
