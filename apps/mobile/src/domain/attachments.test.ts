import { formatDuration, resolveTakenAt } from './attachments';

const now = new Date(2027, 0, 15, 12);

test('an EXIF time is read in the phone’s time zone', () => {
  expect(resolveTakenAt('2027:01:13 23:30:05', now.getTime())).toBe(
    new Date(2027, 0, 13, 23, 30, 5).toISOString(),
  );
});

test.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  'unknown',
  '2031:01:01 00:00:00',
])('the EXIF time %p gives the current time', (exifDateTime) => {
  expect(resolveTakenAt(exifDateTime, now.getTime())).toBe(now.toISOString());
});

test.each([
  [0, '0:00'],
  [65.9, '1:05'],
  [300, '5:00'],
])('%d seconds are shown as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
