import { router } from 'expo-router';
import { useEffect } from 'react';
import { isEditorOpen } from '@/features/editor/openEditors';
import { useServices } from '@/services/ServicesContext';

function openHome(): void {
  if (isEditorOpen()) return;
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/**
 * A tap opens Home, which shows today's message, unless an editor is open. A tap that launches the
 * app starts there anyway.
 */
export function useNotificationTaps(): void {
  const { push } = useServices();
  useEffect(() => push.subscribeToTaps(openHome), [push]);
}
