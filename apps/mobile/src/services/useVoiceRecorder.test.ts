import { act, renderHook } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { type FakeRecorder, setAudioModeAsync, useAudioRecorder } from '@/testing/fakeExpoAudio';
import { useVoiceRecorder } from './useVoiceRecorder';

beforeEach(() => jest.useFakeTimers());

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function renderRecorder() {
  const onFinished = jest.fn();
  const rendering = renderHook(() => useVoiceRecorder(onFinished));
  const recorder: FakeRecorder = useAudioRecorder.mock.results.at(-1)!.value;
  return { ...rendering, recorder, onFinished };
}

async function recordForSeconds(seconds: number) {
  const rendering = renderRecorder();
  await act(() => rendering.result.current.startRecording());
  await advanceSeconds(seconds);
  return rendering;
}

test('stopping delivers the file with its duration', async () => {
  const { result, onFinished } = await recordForSeconds(12);

  await act(async () => result.current.stopRecording());
  await advanceSeconds(0.1);

  expect(onFinished.mock.calls).toEqual([
    [{ uri: 'file:///cache/recording.m4a', durationSec: 12 }],
  ]);
});

test('a recording ends by itself after five minutes', async () => {
  const { onFinished } = await recordForSeconds(299.95);

  await advanceSeconds(1);

  expect(onFinished.mock.calls).toMatchObject([[{ durationSec: 300 }]]);
});

test('moving to the background finishes the recording', async () => {
  const { onFinished } = await recordForSeconds(7);
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  await act(async () => notifyAppState('background'));
  await advanceSeconds(0.1);

  expect(onFinished.mock.calls).toMatchObject([[{ durationSec: 7 }]]);
});

test('a pause by the system, as for a phone call, finishes the recording', async () => {
  const { recorder, onFinished } = await recordForSeconds(4);

  recorder.state = 'paused';
  await advanceSeconds(0.2);

  expect(onFinished.mock.calls).toMatchObject([[{ durationSec: 4 }]]);
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('%d dB is level %d', async (decibels, expected) => {
  const { result, recorder } = await recordForSeconds(1);

  recorder.metering = decibels;
  await advanceSeconds(0.1);

  expect(result.current.levels.at(-1)).toBe(expected);
});

test('a microphone that cannot be opened is a failure', async () => {
  const { result, recorder } = renderRecorder();
  jest.spyOn(recorder, 'prepareToRecordAsync').mockRejectedValue(new Error('Session busy'));

  await act(() => result.current.startRecording());

  expect(result.current.phase).toBe('failed');
});

test('a stop right after the start is a failure', async () => {
  const { result } = await recordForSeconds(0.2);

  await act(async () => result.current.stopRecording());
  await advanceSeconds(0.1);

  expect(result.current.phase).toBe('failed');
});

test('an interruption that the status does not report finishes the recording', async () => {
  const { recorder, onFinished } = await recordForSeconds(4);

  recorder.isInterrupted = true;
  await advanceSeconds(1);

  expect(onFinished.mock.calls).toMatchObject([[{ durationSec: 4 }]]);
});

test('recording interrupts the audio of other apps', async () => {
  await recordForSeconds(1);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true, interruptionMode: 'doNotMix' }),
  );
});

test('a start can be retried after the microphone was busy', async () => {
  const { result, recorder } = renderRecorder();
  jest.spyOn(recorder, 'record').mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await act(() => result.current.startRecording());
  await advanceSeconds(1);

  await act(() => result.current.startRecording());

  expect(result.current.phase).toBe('recording');
});

test('a recorder error releases the microphone', async () => {
  const { recorder } = await recordForSeconds(4);

  await act(async () => recorder.emitFinished(null));

  expect(recorder.isRecording).toBe(false);
});

if (Platform.OS === 'android') {
  test('a failed stop delivers no file', async () => {
    const { result, recorder, onFinished } = await recordForSeconds(4);
    recorder.doesStopFail = true;

    await act(async () => result.current.stopRecording());
    await advanceSeconds(0.1);

    expect(onFinished).not.toHaveBeenCalled();
  });
}

test('closing the recorder returns the audio session to playback', async () => {
  const { unmount } = await recordForSeconds(1);

  unmount();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});
