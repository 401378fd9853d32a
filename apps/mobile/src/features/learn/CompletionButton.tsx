import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { Lesson } from '@/domain/course';
import { useAction } from '@/features/shell/useAction';
import { useAppDispatch } from '@/store/hooks';
import { completeLesson } from '@/store/lessonThunks';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';

export function CompletionButton({ lesson }: { lesson: Lesson }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const completion = useAction(async () => {
    await dispatch(completeLesson(lesson.id));
    showToast('success', 'Progress saved');
  });

  if (!lesson.isCompleted)
    return <Button icon={Check} label="Mark complete" onPress={completion.run} />;
  return (
    <View className="min-h-14 flex-row items-center justify-center gap-2 rounded-sheet bg-primary-tint px-6 py-2">
      <Icon source={CircleCheck} size={22} />
      <Text variant="heading" color="primary">
        Completed
      </Text>
    </View>
  );
}
