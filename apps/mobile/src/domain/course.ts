import type { Schemas } from './records';

export type Lesson = Schemas['LessonContent'] & {
  /** The 1-based position in the course. `order` can have gaps after an edit. */
  number: number;
  isLocked: boolean;
  isCompleted: boolean;
};

export type Chapter = Schemas['ChapterContent'] & { number: number; lessons: Lesson[] };

export interface Course {
  chapters: Chapter[];
  /** In reading order. */
  lessons: Lesson[];
}

function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.order - right.order);
}

/** Orders the content and adds the user's state. A locked lesson has no body, even if cached. */
export function buildCourse(
  content: Pick<Schemas['ContentResponse'], 'chapters' | 'lessons'>,
  completedLessonIds: readonly string[],
  hasPremium: boolean,
): Course {
  const orderedChapters = sortByOrder(content.chapters);
  const lessons = orderedChapters
    .flatMap(({ id }) => sortByOrder(content.lessons.filter(({ chapterId }) => chapterId === id)))
    .map((lesson, index) => {
      const isLocked = !lesson.free && !hasPremium;
      return {
        ...lesson,
        body: isLocked ? null : lesson.body,
        number: index + 1,
        isLocked,
        isCompleted: completedLessonIds.includes(lesson.id),
      };
    });
  const chapters = orderedChapters
    .filter(({ id }) => lessons.some(({ chapterId }) => chapterId === id))
    .map((chapter, index) => ({
      ...chapter,
      number: index + 1,
      lessons: lessons.filter(({ chapterId }) => chapterId === chapter.id),
    }));
  return { chapters, lessons };
}

export function countCompletedLessons(lessons: readonly Lesson[]): number {
  return lessons.filter((lesson) => lesson.isCompleted).length;
}

/** Returns the first unfinished lesson that the user can open, or else the first locked one. */
export function findUpNextLesson(lessons: readonly Lesson[]): Lesson | undefined {
  const unfinishedLessons = lessons.filter((lesson) => !lesson.isCompleted);
  return unfinishedLessons.find((lesson) => !lesson.isLocked) ?? unfinishedLessons[0];
}

export interface LessonSection {
  /** Null for the text before the first heading. */
  title: string | null;
  markdown: string;
}

/** Splits a lesson's Markdown at each `##` heading. */
export function splitLessonSections(body: string): LessonSection[] {
  return body
    .split(/^(?=## )/m)
    .filter((text) => text.trim() !== '')
    .map((text) => {
      const [headingLine = '', title] = /^## (.*)/.exec(text) ?? [];
      return { title: title?.trim() ?? null, markdown: text.slice(headingLine.length).trim() };
    });
}
