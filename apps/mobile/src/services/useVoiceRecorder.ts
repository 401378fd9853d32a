import {
  RecordingPresets,
  type RecordingStatus,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { MAX_MEMO_DURATION_SEC } from '@/domain/attachments';

const SPEECH_OPTIONS = { numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;
const LEVEL_COUNT = 32;

export interface Recording {
  /** A temporary file. */
  uri: string;
  durationSec: number;
}

type Phase = 'idle' | 'starting' | 'recording' | 'stopping' | 'finished' | 'failed';

interface VoiceRecorder {
  phase: Phase;
  elapsedSec: number;
  /** Recent loudness from 0 to 1, oldest first. */
  levels: number[];
  startRecording: () => Promise<void>;
  stopRecording: () => void;
}

/**
 * Records one memo. `onFinished` receives it however it ends: by `stopRecording`, at the time
 * limit, by a phone call, or when the app moves to the background.
 */
export function useVoiceRecorder(onFinished: (recording: Recording) => void): VoiceRecorder {
  const recorder = useAudioRecorder({ ...RecordingPresets.HIGH_QUALITY, ...SPEECH_OPTIONS });
  const [phase, setPhase] = useState<Phase>('idle');
  const [elapsedSec, setElapsedSec] = useState(0);
  const [levels, setLevels] = useState(() => Array<number>(LEVEL_COUNT).fill(0));
  const isFinishedRef = useRef(false);
  // The automatic screen lock would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function startRecording(): Promise<void> {
    isFinishedRef.current = false;
    setPhase('starting');
    setElapsedSec(0);
    try {
      // By default iOS keeps other apps' audio playing, into the microphone.
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: MAX_MEMO_DURATION_SEC });
      setPhase('recording');
    } catch {
      failRecording();
    }
  }

  function failRecording(): void {
    isFinishedRef.current = true;
    setPhase('failed');
    // Until it is stopped, Android's recorder holds the microphone and refuses to prepare again.
    recorder.stop().catch(() => null);
  }

  /** The time limit is reported by an event alone; a stop may be reported by both it and a promise. */
  function finishRecording(uri: string | null): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    // A stopped recorder reports a duration of 0, so the last polled one is used.
    const durationSec = Math.round(elapsedSec);
    // Android leaves an invalid file after a stop that comes right after the start.
    if (uri === null || durationSec === 0) return failRecording();
    setPhase('finished');
    onFinished({ uri, durationSec });
  }

  function stopRecording(): void {
    if (phase !== 'recording') return;
    setPhase('stopping');
    recorder.stop().then(
      () => {
        // Android also resolves after a failed stop. Only its event tells whether the file is valid.
        if (Platform.OS !== 'android') finishRecording(recorder.uri);
      },
      () => finishRecording(null),
    );
  }

  const pollStatus = useEffectEvent(() => {
    const { canRecord, durationMillis, metering } = recorder.getStatus();
    // On iOS the status holds the module's own state, which can miss an interruption.
    if (recorder.isRecording) {
      const level = 1 - (metering ?? SILENCE_DECIBELS) / SILENCE_DECIBELS;
      setElapsedSec(Math.min(durationMillis / 1000, MAX_MEMO_DURATION_SEC));
      setLevels([...levels.slice(1), Math.min(Math.max(level, 0), 1)]);
    } else if (canRecord) {
      // The system paused the recorder. iOS would resume it without the time limit.
      stopRecording();
    }
  });

  // An unfinished file is unplayable, and the system may terminate an app in the background.
  const handleAppStateChange = useEffectEvent((appState: string) => {
    if (appState === 'background') stopRecording();
  });

  const handleStatus = useEffectEvent(({ isFinished, url }: RecordingStatus) => {
    if (isFinished) finishRecording(url);
  });

  useEffect(() => {
    if (phase !== 'recording') return;
    const timer = setInterval(() => pollStatus(), POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [phase]);

  useEffect(() => {
    const subscription = recorder.addListener('recordingStatusUpdate', (status) =>
      handleStatus(status),
    );
    return () => {
      subscription.remove();
      void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    };
  }, [recorder]);

  return { phase, elapsedSec, levels, startRecording, stopRecording };
}
