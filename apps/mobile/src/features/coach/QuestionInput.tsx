import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_SHORT_TEXT_LENGTH, shortTextSchema } from '@/domain/fieldSchemas';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { coachDraftChanged } from '@/store/runtimeSlice';
import { FieldMessage } from '@/ui/FieldMessage';
import { IconButton } from '@/ui/IconButton';
import { MAX_FONT_SCALE } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

/** The length from which the character count shows. */
const COUNTER_THRESHOLD = 240;

interface Props {
  isSending: boolean;
  onAsk: (question: string) => void;
}

/** It has no `maxLength`, which would silently cut the end, and any urgent words, off pasted text. */
export function QuestionInput({ isSending, onAsk }: Props) {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.runtime.coachDraft);
  const setText = (nextText: string) => dispatch(coachDraftChanged(nextText));
  const [isFocused, setIsFocused] = useState(false);
  const { data: question, error } = shortTextSchema.safeParse(text);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  function submitQuestion(): void {
    if (!question || isSending) return;
    setText('');
    onAsk(question);
  }

  return (
    // The bottom padding clears the raised Coach tab.
    <View className="gap-1 px-screen pb-7 pt-2">
      <FieldMessage
        hint={
          text.length >= COUNTER_THRESHOLD
            ? `${text.trim().length} of ${MAX_SHORT_TEXT_LENGTH} characters`
            : undefined
        }
        error={error?.issues[0]?.message}
      />
      <View
        className={`flex-row items-end gap-1 rounded-sheet border-[1.5px] bg-surface p-1 ${error ? 'border-danger' : validBorderClass}`}
      >
        <TextInput
          aria-label="Your question"
          placeholder="Ask about gout…"
          placeholderTextColor={palette.secondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          returnKeyType="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="ml-3.5 max-h-28 min-h-touch min-w-0 flex-1 bg-surface py-3 font-sans text-row text-foreground outline-none"
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label="Send question"
          isDisabled={!question || isSending}
          onPress={submitQuestion}
        />
      </View>
    </View>
  );
}
