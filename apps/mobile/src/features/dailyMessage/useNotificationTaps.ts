import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Dismissing, unlike navigating, lets an editor with unsaved changes ask first. */
function openHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** A tap opens Home, which shows today's message. A tap that launches the app starts there anyway. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  useEffect(() => push.subscribeToTaps(openHome), [push]);
}
