import { findPreviousVisitDate, formatCountdown, isUpcoming } from './appointments';

const TODAY = '2027-01-15';
const createAppointment = (localTime: string) => ({ date: new Date(localTime).toISOString() });

const appointments = [
  '2027-02-01T09:00',
  '2027-01-15T09:00',
  '2026-10-01T23:30',
  '2026-04-01T00:30',
].map(createAppointment);

test.each([
  ['2027-01-15T00:05', true],
  ['2027-01-14T23:55', false],
])('an appointment at local time %s has isUpcoming %s', (localTime, expected) => {
  expect(isUpcoming(createAppointment(localTime), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-15T23:55', 'Today'],
  ['2027-01-16T00:05', 'Tomorrow'],
  ['2027-01-27T10:00', 'In 12 days'],
])('the countdown to %s is "%s"', (localTime, expected) => {
  expect(formatCountdown(createAppointment(localTime), TODAY)).toBe(expected);
});

test('today’s appointment is not the previous visit', () => {
  expect(findPreviousVisitDate(appointments, undefined, TODAY)).toBe('2026-10-01');
});

test('the previous visit of a past appointment is the one before it', () => {
  expect(findPreviousVisitDate(appointments, appointments[2], TODAY)).toBe('2026-04-01');
});
