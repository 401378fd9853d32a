import { formatRangeWithYear } from './dateFormats';

test.each([
  ['2026-09-30', '2026-09-30', '30 Sep 2026'],
  ['2026-09-30', '2026-10-02', '30 Sep – 2 Oct 2026'],
  ['2026-09-30', '2027-01-04', '30 Sep 2026 – 4 Jan 2027'],
])('%s to %s is formatted as "%s"', (startDate, endDate, expected) => {
  expect(formatRangeWithYear({ startDate, endDate })).toBe(expected);
});
