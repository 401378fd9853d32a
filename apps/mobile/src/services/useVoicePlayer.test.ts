import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { type FakePlayer, setAudioModeAsync, useAudioPlayer } from '@/testing/fakeExpoAudio';
import { useVoicePlayer } from './useVoicePlayer';

async function startPlayback() {
  const rendering = renderHook((isActive: boolean) => useVoicePlayer('file:///a.m4a', isActive), {
    initialProps: true,
  });
  await act(() => rendering.result.current.togglePlayback());
  const player: FakePlayer = useAudioPlayer.mock.results.at(-1)!.value;
  return { ...rendering, player };
}

test('a memo plays even in silent mode', async () => {
  const { result } = await startPlayback();

  expect(result.current.isPlaying).toBe(true);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('a finished memo returns to its start, paused', async () => {
  const { result, player } = await startPlayback();

  await act(async () => player.updateStatus({ currentTime: 9, didJustFinish: true }));

  expect(result.current).toMatchObject({ isPlaying: false, positionSec: 0 });
});

test('a memo pauses when it stops being the active one', async () => {
  const { result, rerender } = await startPlayback();

  rerender(false);

  expect(result.current.isPlaying).toBe(false);
});

test('a memo that the library resumes on foreground is paused', async () => {
  const { result } = await startPlayback();
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  act(() => notifyAppState('active'));

  expect(result.current.isPlaying).toBe(false);
});
