import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { use, useEffect } from 'react';
import { useIsEditorOpen } from '@/features/editor/openEditors';
import { useAppSelector } from '@/store/hooks';
import { fontAssets } from '@/ui/fonts';
import { AppProviders } from './AppProviders';
import { ErrorScreen } from './ErrorScreen';
import { selectAppStage } from './selectAppStage';
import { StorageRecoveryContext, StoreProvider } from './StoreProvider';
import { useScreenOptions } from './useScreenOptions';

/** The one route that each stage allows. Routes not listed here, such as the care plan, are public. */
const routeNamesByStage = {
  recovery: 'recovery',
  welcome: 'welcome',
  signIn: 'sign-in',
  firstSync: 'first-sync',
  profileSetup: 'profile-setup',
  ready: '(app)',
};

function RootStack() {
  const isEditorOpen = useIsEditorOpen();
  const appStage = useAppSelector((state) => selectAppStage(state, isEditorOpen));
  const currentStage = use(StorageRecoveryContext) ? 'recovery' : appStage;
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={useScreenOptions()} unstable_screenErrorBoundary={ErrorScreen}>
      {Object.entries(routeNamesByStage).map(([stage, routeName]) => (
        <Stack.Protected key={stage} guard={stage === currentStage}>
          <Stack.Screen name={routeName} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <StoreProvider>
      <AppProviders>{(areFontsLoaded || fontError) && <RootStack />}</AppProviders>
    </StoreProvider>
  );
}
