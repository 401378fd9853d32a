import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { View } from 'react-native';
import { formatDuration, MAX_MEMO_DURATION_SEC } from '@/domain/attachments';
import { useRegisterOpenEditor } from '@/features/editor/openEditors';
import { useServices } from '@/services/ServicesContext';
import { type Recording, useVoiceRecorder } from '@/services/useVoiceRecorder';
import { Button } from '@/ui/Button';
import { Measurement } from '@/ui/Measurement';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

function LevelMeter({ levels, isRecording }: { levels: number[]; isRecording: boolean }) {
  return (
    <View aria-hidden className="h-14 flex-row items-center justify-between self-stretch">
      {levels.map((level, index) => (
        <View
          key={index}
          className={`min-h-1 w-1 rounded-full ${isRecording ? 'bg-primary' : 'bg-border'}`}
          style={{ height: `${level * 100}%` }}
        />
      ))}
    </View>
  );
}

interface Props {
  onRecorded: (recording: Recording) => void;
  onClose: () => void;
}

/** Dismissing the sheet keeps a recording in progress; only "Discard" drops it. */
export function VoiceRecorderSheet({ onRecorded, onClose }: Props) {
  const { mediaFiles } = useServices();
  useRegisterOpenEditor();
  const isDiscardedRef = useRef(false);
  const { phase, elapsedSec, levels, startRecording, stopRecording } = useVoiceRecorder(
    (recording) => {
      onClose();
      if (isDiscardedRef.current) void mediaFiles.removeTemporaryFile(recording.uri);
      else onRecorded(recording);
    },
  );
  const isRecording = phase === 'recording' || phase === 'stopping';

  function beginRecording(): Promise<void> {
    isDiscardedRef.current = false;
    return startRecording();
  }

  function discardRecording(): void {
    isDiscardedRef.current = true;
    stopRecording();
  }

  return (
    <Sheet title="Voice memo" onClose={isRecording ? stopRecording : onClose}>
      <View className="items-center gap-2 rounded-card border border-border bg-surface-nested p-card">
        <Measurement
          isLarge
          value={formatDuration(elapsedSec)}
          suffix={`of ${formatDuration(MAX_MEMO_DURATION_SEC)}`}
        />
        <LevelMeter levels={levels} isRecording={isRecording} />
        <Text color="secondary" className="text-center">
          {isRecording
            ? 'Recording. It stops by itself after five minutes, or if you leave the app.'
            : 'Say how it feels, what you took and what you can’t do today.'}
        </Text>
      </View>
      {phase === 'failed' && (
        <Notice
          tone="danger"
          title="Nothing was recorded."
          message="End any call, then record for at least a second."
        />
      )}
      {isRecording ? (
        <>
          <Button
            icon={Check}
            label="Stop and keep"
            isBusy={phase === 'stopping'}
            onPress={stopRecording}
          />
          <Button
            variant="destructive"
            size="medium"
            label="Discard recording"
            onPress={discardRecording}
          />
        </>
      ) : (
        <>
          <Button
            icon={Mic}
            label="Start recording"
            isBusy={phase === 'starting'}
            onPress={beginRecording}
          />
          <Button variant="secondary" size="medium" label="Cancel" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
