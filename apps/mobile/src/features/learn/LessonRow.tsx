import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { Pressable, View } from 'react-native';
import type { Lesson } from '@/domain/course';
import { formatCount } from '@/domain/text';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

function describeLesson({ title, readingMinutes, isCompleted, isLocked }: Lesson): string {
  return [
    title,
    formatCount(readingMinutes, 'minute'),
    isCompleted && 'completed',
    isLocked && 'locked',
  ]
    .filter(Boolean)
    .join(', ');
}

function StatusIcon({ lesson }: { lesson: Lesson }) {
  if (lesson.isCompleted) return <Icon source={Check} color="on-primary" size={16} />;
  if (lesson.isLocked) return <Icon source={Lock} color="secondary" size={14} />;
  return <Icon source={Play} size={14} />;
}

export function LessonRow({ lesson, onPress }: { lesson: Lesson; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={describeLesson(lesson)}
      onPress={() => onPress()}
      className="min-h-touch flex-row items-center gap-gap py-3 active:opacity-60"
    >
      <View
        className={`size-7 items-center justify-center rounded-full ${lesson.isCompleted ? 'bg-primary' : 'bg-primary-tint'}`}
      >
        <StatusIcon lesson={lesson} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <FlexibleColumn>
          <Text variant="row">{lesson.title}</Text>
        </FlexibleColumn>
        {lesson.isCompleted && lesson.isLocked && (
          <Icon source={Lock} color="secondary" size={14} />
        )}
        <Text variant="caption" color="secondary">{`${lesson.readingMinutes} min`}</Text>
      </View>
    </Pressable>
  );
}
