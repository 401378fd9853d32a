import { act, screen } from '@testing-library/react-native';
import { createFlareData, createReadingData } from '@/testing/factories';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

function renderHomeWithFlare(startDate: string, endDate: string | null) {
  return renderApp('/', { records: { flare: [createFlareData({ startDate, endDate })] } });
}

test('the streak is a dash without a flare', async () => {
  await renderApp('/');

  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('"It has ended" starts the streak from the chosen day', async () => {
  await renderHomeWithFlare('2027-01-10', null);

  await pressButton('It has ended');
  await pressControl('radio', 'Yesterday');

  expect(await screen.findByRole('img', { name: '1 day' })).toBeOnTheScreen();
});

test('"It has ended" refuses a day before the start', async () => {
  await renderHomeWithFlare('2027-01-15', null);

  await pressButton('It has ended');
  await pressControl('radio', 'Yesterday');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be before the start date/);
});

test('today rolls over while the app is open', async () => {
  await renderHomeWithFlare('2027-01-01', '2027-01-05');

  jest.setSystemTime(new Date(2027, 0, 15, 23, 59, 30));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole('img', { name: '11 days' })).toBeOnTheScreen();
});

test('the latest uric acid value is shown against the goal, in the chosen unit', async () => {
  await renderApp('/', {
    profile: { uricUnit: 'mmol', uricGoal: 6 },
    records: {
      reading: [
        createReadingData({ value: 5, measuredAt: '2026-11-01T09:00:00Z' }),
        createReadingData({ value: 7, measuredAt: '2027-01-04T09:00:00Z' }),
      ],
    },
  });

  expect(screen.getByRole('button', { name: /^Uric acid/ })).toHaveTextContent(
    /Above goal0\.42 mmol\/LYour goal: 0\.36 or lower/,
  );
});
