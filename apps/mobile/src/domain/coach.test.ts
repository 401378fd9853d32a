import { createCoachResponse, createLibrary } from '@/testing/contentFactories';
import { type CoachExchange, convertToTurn, listSuggestedQuestions } from './coach';

function listSuggestionsAfter(...exchanges: Partial<CoachExchange>[]) {
  const turns = exchanges.map((exchange) => convertToTurn(createCoachResponse(exchange)));
  return listSuggestedQuestions(createLibrary().coachEntries, turns);
}

test('an empty conversation suggests the starter questions that the library has', () => {
  expect(listSuggestionsAfter()).toEqual(['What helps a flare?']);
});

test('an answer suggests the other questions of its lesson', () => {
  expect(listSuggestionsAfter({ entryId: 'coffee' })).toEqual(['Is tea okay?']);
});

test('the closest other questions come before those of the lesson', () => {
  expect(
    listSuggestionsAfter({ entryId: 'coffee', alternativeEntryIds: ['flare-first-steps'] }),
  ).toEqual(['What helps a flare?', 'Is tea okay?']);
});

test('a close question from the same lesson is suggested once', () => {
  expect(listSuggestionsAfter({ entryId: 'coffee', alternativeEntryIds: ['tea'] })).toEqual([
    'Is tea okay?',
  ]);
});

test('a fallback reply suggests the closest questions', () => {
  expect(
    listSuggestionsAfter({ entryId: null, lessonId: null, alternativeEntryIds: ['tea'] }),
  ).toEqual(['Is tea okay?']);
});

test('the starter questions return once every question of the lesson is answered', () => {
  expect(listSuggestionsAfter({ entryId: 'coffee' }, { entryId: 'tea' })).toEqual([
    'What helps a flare?',
  ]);
});

test('nothing is suggested after urgent advice', () => {
  expect(listSuggestionsAfter({ urgentAdvice: 'Seek urgent care now.' })).toEqual([]);
});
