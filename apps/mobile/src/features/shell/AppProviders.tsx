import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';

export function AppProviders({ children }: PropsWithChildren) {
  const appearance = useAppSelector((state) => state.device.appearance);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance={appearance}>
          <StatusBar style="auto" />
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
