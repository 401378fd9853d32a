import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { countCompletedLessons, findUpNextLesson, type Lesson } from '@/domain/course';
import { Button } from '@/ui/Button';
import { HeroCard } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { getLessonHref } from './lessonRoute';

export function UpNextCard({ lessons }: { lessons: Lesson[] }) {
  const lesson = findUpNextLesson(lessons);
  const completedCount = countCompletedLessons(lessons);
  const openLabel = completedCount === 0 ? 'Start' : 'Continue';

  return (
    <HeroCard>
      <View className="gap-1">
        <Text variant="label" color="white-soft">
          {lesson ? `Up next · Lesson ${lesson.number}` : 'Course complete'}
        </Text>
        <Text variant="title" color="white">
          {lesson?.title ?? 'Well done. Come back to any lesson when you need it.'}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <FlexibleColumn>
          <View className="mb-1">
            <ProgressBar
              variant="onHero"
              label="Course progress"
              progress={completedCount / lessons.length}
            />
          </View>
          <Text variant="caption" color="white-soft">
            {`${completedCount} of ${lessons.length} lessons done`}
          </Text>
        </FlexibleColumn>
        {lesson && (
          <Button
            variant="onHero"
            size="small"
            icon={lesson.isLocked ? Lock : undefined}
            label={lesson.isLocked ? 'Unlock' : openLabel}
            onPress={() => router.navigate(getLessonHref(lesson.id))}
          />
        )}
      </View>
    </HeroCard>
  );
}
