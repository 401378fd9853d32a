import { Stack } from 'expo-router';
import { useScreenOptions } from './useScreenOptions';

export function SignedInLayout() {
  return <Stack screenOptions={useScreenOptions()} />;
}
