import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { durationsMs } from './tokens';

const kinds = {
  success: { icon: CircleCheck, durationMs: 2500, playHaptic: playSuccessHaptic },
  error: { icon: CircleAlert, durationMs: 6000, playHaptic: playErrorHaptic },
};

interface Toast {
  kind: keyof typeof kinds;
  message: string;
}

type ShowToast = (kind: Toast['kind'], message: string) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

export function useIsErrorToastVisible(): boolean {
  return use(CurrentToastContext)?.kind === 'error';
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((kind, message) => {
    kinds[kind].playHaptic();
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ kind, message });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), kinds[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast at the top of its parent. */
export function ToastOutlet() {
  const toast = use(CurrentToastContext);
  if (!toast) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-screen top-2">
      <Animated.View entering={FadeIn.duration(durationsMs.fade)}>
        <View
          role="status"
          className="flex-row items-center gap-gap rounded-field bg-toast px-card py-3.5"
        >
          <Icon source={kinds[toast.kind].icon} color="white" />
          <Text variant="bodyStrong" color="white">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
