import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 200;

interface VoicePlayer {
  isPlaying: boolean;
  positionSec: number;
  togglePlayback: () => Promise<void>;
  seekTo: (positionSec: number) => void;
}

/** Plays the file at `uri`. Playback pauses when `isActive` becomes false or the app is left. */
export function useVoicePlayer(uri: string, isActive: boolean): VoicePlayer {
  const player = useAudioPlayer(uri, { updateInterval: UPDATE_INTERVAL_MS });
  const { playing, currentTime } = useAudioPlayerStatus(player);

  useEffect(() => {
    if (!isActive && player.playing) player.pause();
  }, [isActive, player]);

  // expo-audio resumes on foreground, which would play a memo aloud when the phone is unlocked.
  useEffect(() => {
    if (!isActive) return;
    const subscription = AppState.addEventListener('change', () => player.pause());
    return () => subscription.remove();
  }, [isActive, player]);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (!didJustFinish) return;
      // The player stays at the end. Without the pause, Android plays again after the seek.
      player.pause();
      void player.seekTo(0);
    });
    return () => subscription.remove();
  }, [player]);

  async function togglePlayback(): Promise<void> {
    if (playing) return player.pause();
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    player.play();
  }

  return {
    isPlaying: playing,
    positionSec: currentTime,
    togglePlayback,
    seekTo: (positionSec) => void player.seekTo(positionSec),
  };
}
