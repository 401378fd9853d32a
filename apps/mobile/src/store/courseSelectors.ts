import { createSelector } from '@reduxjs/toolkit';
import { buildCourse, type Course, type Lesson } from '@/domain/course';
import { selectHasPremium } from './entitlementSlice';
import { selectRecordsById } from './recordSelectors';
import type { RootState } from './types';

/** Null until the library has been downloaded. */
export const selectCourse = createSelector(
  [
    (state: RootState) => state.content.library,
    (state: RootState) => selectRecordsById(state, 'lessonProgress'),
    selectHasPremium,
  ],
  (library, progressByLessonId, hasPremium): Course | null =>
    library && buildCourse(library, Object.keys(progressByLessonId), hasPremium),
);

export function selectLesson(state: RootState, lessonId: string | null): Lesson | undefined {
  return selectCourse(state)?.lessons.find(({ id }) => id === lessonId);
}
