import { addDays } from './dates';
import { getMotivationStatus, listDailyMessages, pickDailyMessage } from './motivation';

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

test.each([
  ['2027-01-09', ['inFlare', 'recovering']],
  [null, ['inFlare', 'inFlare']],
])('messages follow an earlier flare that outlasts a later one until %s', (endDate, expected) => {
  const statuses = ['inFlare', 'recovering'] as const;
  const flares = [
    { startDate: '2027-01-02', endDate: '2027-01-03' },
    { startDate: '2027-01-01', endDate },
    { startDate: '2026-01-01', endDate: '2026-01-02' },
  ];

  const dailyMessages = listDailyMessages(
    statuses.map((status) => ({ id: status, status, text: status })),
    flares,
    [today, addDays(today, 1)],
  );

  expect(dailyMessages.map(({ text }) => text)).toEqual(expected);
});
