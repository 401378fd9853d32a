import { addDays } from './dates';
import { getMotivationStatus, pickDailyMessage } from './motivation';

const today = '2027-01-09';
const messages = ['a', 'b', 'c'].map((id) => ({ id, status: 'noData' as const, text: id }));

test('the status is noData without a flare', () => {
  expect(getMotivationStatus([], today)).toBe('noData');
});

test.each([
  [0, 'inFlare'],
  [1, 'recovering'],
  [29, 'recovering'],
  [30, 'flareFree30'],
  [89, 'flareFree30'],
  [90, 'flareFree90'],
])('%i days after a flare ends the status is %s', (dayCount, expected) => {
  expect(
    getMotivationStatus([{ startDate: '2026-01-01', endDate: addDays(today, -dayCount) }], today),
  ).toBe(expected);
});

test('consecutive days use every message of the status before one repeats', () => {
  const texts = [0, 1, 2].map((dayCount) =>
    pickDailyMessage(messages, [], addDays(today, dayCount)),
  );

  expect(texts.sort()).toEqual(['a', 'b', 'c']);
});

test('the message does not depend on the order of the library', () => {
  const rotatedMessages = [...messages.slice(1), ...messages.slice(0, 1)];

  expect(pickDailyMessage(rotatedMessages, [], today)).toBe(pickDailyMessage(messages, [], today));
});

test('a status without messages gives none', () => {
  expect(pickDailyMessage(messages, [{ startDate: today, endDate: null }], today)).toBeUndefined();
});
