/** Replaces expo-audio in Jest. The state changes follow its iOS and Android sources. */
import { EventEmitter } from 'node:events';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

class FakeSharedObject {
  protected events = new EventEmitter();

  addListener(eventName: string, listener: (payload: any) => void) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }
}

export class FakeRecorder extends FakeSharedObject {
  state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  metering = -160;
  /** iOS can stop the recorder for an interruption without updating `state`. */
  isInterrupted = false;
  /** Android reports a failed stop in its event alone. */
  doesStopFail = false;
  uri = 'file:///cache/recording.m4a';
  private startedAtMs = 0;
  private limitTimer: ReturnType<typeof setTimeout> | undefined;

  get isRecording() {
    return this.state === 'recording' && !this.isInterrupted;
  }

  async prepareToRecordAsync() {
    if (Platform.OS === 'android' && this.state !== 'idle') throw new Error('Already prepared');
    this.state = 'prepared';
  }

  record({ forDuration }: { forDuration: number }) {
    if (this.state !== 'prepared') return;
    this.state = 'recording';
    this.startedAtMs = Date.now();
    this.limitTimer = setTimeout(() => this.stop(), forDuration * 1000);
  }

  async stop() {
    clearTimeout(this.limitTimer);
    this.state = 'idle';
    // The event comes from the main queue, so it can follow the promise.
    setTimeout(() => this.emitFinished(this.doesStopFail ? null : this.uri));
  }

  emitFinished(url: string | null) {
    this.events.emit('recordingStatusUpdate', { isFinished: true, url });
  }

  getStatus() {
    return {
      canRecord: this.state !== 'idle',
      isRecording: this.state === 'recording',
      durationMillis: this.state === 'idle' ? 0 : Date.now() - this.startedAtMs,
      metering: this.metering,
    };
  }
}

export class FakePlayer extends FakeSharedObject {
  status = { playing: false, currentTime: 0, didJustFinish: false };

  get playing() {
    return this.status.playing;
  }

  updateStatus(changes: Partial<FakePlayer['status']>) {
    this.status = { ...this.status, didJustFinish: false, ...changes };
    this.events.emit('playbackStatusUpdate', this.status);
  }

  play = () => this.updateStatus({ playing: true });
  pause = () => this.updateStatus({ playing: false });
  seekTo = async (currentTime: number) => this.updateStatus({ currentTime });
}

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const setAudioModeAsync = jest.fn(async (_mode: object) => {});
export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();

export const useAudioRecorder = jest.fn(function useFakeRecorder() {
  return useState(() => new FakeRecorder())[0];
});

export const useAudioPlayer = jest.fn(function useFakePlayer() {
  return useState(() => new FakePlayer())[0];
});

export function useAudioPlayerStatus(player: FakePlayer) {
  const [status, setStatus] = useState(player.status);
  useEffect(() => player.addListener('playbackStatusUpdate', setStatus).remove, [player]);
  return status;
}
