import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable } from 'react-native';
import type { Lesson } from '@/domain/course';
import { getLessonHref } from '@/features/learn/lessonRoute';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

export function LessonLink({ lesson }: { lesson: Lesson }) {
  return (
    <Pressable
      role="button"
      aria-label={`Lesson: ${lesson.title}${lesson.isLocked ? ', locked' : ''}`}
      onPress={() => router.navigate(getLessonHref(lesson.id))}
      className="min-h-touch flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <Icon source={BookOpen} size={18} />
      <Text variant="bodyStrong" color="primary" className="grow">
        {lesson.title}
      </Text>
      <Icon source={lesson.isLocked ? Lock : ChevronRight} color="secondary" size={18} />
    </Pressable>
  );
}
