import { type Course, findUpNextLesson } from '@/domain/course';
import { selectCourse } from '@/store/courseSelectors';
import { useAppSelector } from '@/store/hooks';
import { TabTitle } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { ChapterCard } from './ChapterCard';
import { PendingDownload } from './PendingDownload';
import { UpNextCard } from './UpNextCard';

function CourseOutline({ chapters, lessons }: Course) {
  const currentChapterId = findUpNextLesson(lessons)?.chapterId;
  return (
    <>
      <UpNextCard lessons={lessons} />
      {chapters.map((chapter) => (
        <ChapterCard
          key={chapter.id}
          chapter={chapter}
          isCurrent={chapter.id === currentChapterId}
        />
      ))}
    </>
  );
}

export function LearnScreen() {
  const course = useAppSelector(selectCourse);
  return (
    <Screen>
      <TabTitle title="Learn" />
      {course ? (
        <CourseOutline {...course} />
      ) : (
        <PendingDownload skeletonHeights={[144, 74, 74, 74, 74]} />
      )}
    </Screen>
  );
}
