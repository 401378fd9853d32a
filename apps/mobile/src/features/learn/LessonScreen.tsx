import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import type { Course, Lesson } from '@/domain/course';
import { PremiumGate } from '@/features/premium/PremiumGate';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { selectCourse, selectLesson } from '@/store/courseSelectors';
import { useAppSelector } from '@/store/hooks';
import { Card, RowGroup, SectionLabel } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { SourceList } from '@/ui/SourceList';
import { Text } from '@/ui/Text';
import { ChapterIllustration } from './ChapterIllustration';
import { CompletionButton } from './CompletionButton';
import { DisclaimerLine } from './DisclaimerLine';
import { LessonBody } from './LessonBody';
import { getLessonHref } from './lessonRoute';
import { LessonRow } from './LessonRow';
import { PendingDownload } from './PendingDownload';

function PendingLesson() {
  return (
    <Screen header={<Header title="Lesson" />}>
      <PendingDownload skeletonHeights={[176, 56, 160, 160]} />
    </Screen>
  );
}

function LessonReader({ course, lesson }: { course: Course; lesson: Lesson }) {
  if (lesson.body === null) return <PendingLesson />;
  const chapter = course.chapters.find(({ id }) => id === lesson.chapterId);
  const nextLesson = course.lessons.find(({ number }) => number === lesson.number + 1);

  return (
    <Screen header={<Header title={`Lesson ${lesson.number} of ${course.lessons.length}`} />}>
      <ChapterIllustration chapterId={lesson.chapterId} />
      <View className="gap-1.5 pt-2">
        <Text variant="label" color="accent">
          {`${chapter?.title} · ${lesson.readingMinutes} min read`}
        </Text>
        <Text role="heading" variant="headline">
          {lesson.title}
        </Text>
      </View>
      <LessonBody body={lesson.body} />
      <CompletionButton lesson={lesson} />
      {nextLesson && (
        <View className="gap-2 pt-gap">
          <SectionLabel>Next lesson</SectionLabel>
          <RowGroup>
            <LessonRow
              lesson={nextLesson}
              onPress={() => router.replace(getLessonHref(nextLesson.id))}
            />
          </RowGroup>
        </View>
      )}
      {lesson.sourceRefs.length > 0 && (
        <Card title="Sources">
          <SourceList sourceRefs={lesson.sourceRefs} />
        </Card>
      )}
      <DisclaimerLine />
    </Screen>
  );
}

export function LessonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useAppSelector(selectCourse);
  const lesson = useAppSelector((state) => selectLesson(state, id));

  if (!course) return <PendingLesson />;
  if (!lesson) return <NotFoundScreen noun="lesson" />;
  const reader = <LessonReader course={course} lesson={lesson} />;
  return lesson.free ? reader : <PremiumGate feature="lessons">{reader}</PremiumGate>;
}
