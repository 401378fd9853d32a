import type { Schemas } from '@/domain/records';

export function createLesson(
  overrides: Partial<Schemas['LessonContent']> = {},
): Schemas['LessonContent'] {
  return {
    id: 'crystals',
    chapterId: 'basics',
    order: 1,
    title: 'Crystals',
    body: 'Crystals form in joints.\n\n## Key points\n\n- Gout is **treatable**.',
    free: true,
    readingMinutes: 3,
    sourceRefs: ['Example guideline. https://example.com/guideline'],
    ...overrides,
  };
}

/** Returns a library with the free lesson `crystals` and the premium lesson `drinks`. */
export function createLibrary(
  overrides: Partial<Schemas['ContentResponse']> = {},
): Schemas['ContentResponse'] {
  return {
    version: 'version-1',
    chapters: [{ id: 'basics', order: 1, title: 'The basics', summary: 'Where to start.' }],
    lessons: [
      createLesson(),
      createLesson({ id: 'drinks', order: 2, title: 'Drinks', body: 'Choose water.', free: false }),
    ],
    coachEntries: [
      { id: 'flare-first-steps', question: 'What helps a flare?', lessonId: 'crystals' },
      { id: 'coffee', question: 'Is coffee okay?', lessonId: 'drinks' },
      { id: 'tea', question: 'Is tea okay?', lessonId: 'drinks' },
    ],
    carePlanItems: [],
    motivationMessages: [
      { id: 'no-data', status: 'noData', text: 'Welcome.' },
      { id: 'in-flare', status: 'inFlare', text: 'Rest today.' },
      { id: 'recovering', status: 'recovering', text: 'Ease back in.' },
    ],
    ...overrides,
  };
}

export function createCoachResponse(
  overrides: Partial<Schemas['CoachResponse']> = {},
): Schemas['CoachResponse'] {
  return {
    id: 'exchange-1',
    question: 'coffee?',
    askedAt: '2027-01-15T10:00:00.000Z',
    entryId: 'coffee',
    matchedQuestion: 'Is coffee okay?',
    answer: 'Coffee is fine.',
    lessonId: 'drinks',
    urgentAdvice: null,
    counted: true,
    remaining: 2,
    ...overrides,
  };
}
