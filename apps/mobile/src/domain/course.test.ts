import { createLesson, createLibrary } from '@/testing/contentFactories';
import { buildCourse, findUpNextLesson, splitLessonSections } from './course';

const addedChapter = { id: 'added', order: 0, title: 'Added', summary: '' };
const chapters = [...createLibrary().chapters, addedChapter];

test('lessons are numbered by chapter order, then by lesson order', () => {
  const lessons = [
    createLesson({ id: 'third', order: 20 }),
    createLesson({ id: 'second', order: 10 }),
    createLesson({ id: 'first', order: 35, chapterId: 'added' }),
  ];

  expect(buildCourse({ chapters, lessons }, [], false).lessons).toMatchObject([
    { id: 'first', number: 1 },
    { id: 'second', number: 2 },
    { id: 'third', number: 3 },
  ]);
});

test('a chapter without lessons is omitted', () => {
  const course = buildCourse(createLibrary({ chapters }), [], false);

  expect(course.chapters).toMatchObject([{ id: 'basics', number: 1 }]);
});

test('a cached premium body is withheld without premium', () => {
  const { lessons } = buildCourse(createLibrary(), [], false);

  expect(lessons[1]).toMatchObject({ id: 'drinks', isLocked: true, body: null });
});

test.each([
  { rule: 'skips a locked lesson', completedIds: ['first'], expectedId: 'third' },
  {
    rule: 'is locked after the last free lesson',
    completedIds: ['first', 'third'],
    expectedId: 'second',
  },
  {
    rule: 'is absent in a finished course',
    completedIds: ['first', 'second', 'third'],
    expectedId: undefined,
  },
])('the lesson up next $rule', ({ completedIds, expectedId }) => {
  const lessons = [
    createLesson({ id: 'first', order: 1 }),
    createLesson({ id: 'second', order: 2, free: false }),
    createLesson({ id: 'third', order: 3 }),
  ];

  const course = buildCourse({ chapters, lessons }, completedIds, false);

  expect(findUpNextLesson(course.lessons)?.id).toBe(expectedId);
});

test.each(['\n', '\r\n'])('a body with %j line endings splits at its headings', (lineEnding) => {
  const body = ['Opening.', '', '## Key points ', '', '- One'].join(lineEnding);

  expect(splitLessonSections(body)).toEqual([
    { title: null, markdown: 'Opening.' },
    { title: 'Key points', markdown: '- One' },
  ]);
});

test('a third-level heading stays inside its section', () => {
  expect(splitLessonSections('\n## Food\n### Fish')).toEqual([
    { title: 'Food', markdown: '### Fish' },
  ]);
});
