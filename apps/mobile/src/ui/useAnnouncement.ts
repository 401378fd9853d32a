import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes, unless it does so while `isMuted`. */
export function useAnnouncement(message: string | undefined, isMuted = false): void {
  const announce = useEffectEvent((text: string) => {
    if (!isMuted) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
