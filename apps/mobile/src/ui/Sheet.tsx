import X from 'lucide-react-native/icons/x';
import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './theme';
import { durationsMs, spacing } from './tokens';

const SLIDE_DISTANCE = 120;

const IsInSheetContext = createContext(false);

/** A sheet must not open another: when two close together, iOS can leave the first presented. */
export function useIsInSheet(): boolean {
  return use(IsInSheetContext);
}

interface Props {
  title: string;
  onClose: () => void;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: durationsMs.sheet })), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-backdrop"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + spacing.gap }}
        >
          <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
            <View onAccessibilityEscape={onClose} className="shrink rounded-t-sheet bg-surface">
              <View className="flex-row items-center justify-between pl-screen pr-2 pt-3">
                <Text role="heading" variant="title">
                  {title}
                </Text>
                <IconButton icon={X} label="Dismiss" onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View
                  className="gap-gap px-screen pt-2"
                  style={{ paddingBottom: insets.bottom + spacing.card }}
                >
                  <IsInSheetContext value>{children}</IsInSheetContext>
                </View>
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
