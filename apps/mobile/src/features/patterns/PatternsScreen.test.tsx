import { screen } from '@testing-library/react-native';
import { createFlareData } from '@/testing/factories';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

const records = {
  flare: [
    createFlareData({ startDate: '2026-11-29', endDate: '2026-12-03', triggers: ['alcohol'] }),
    createFlareData({ startDate: '2025-06-01', endDate: '2025-06-10', triggers: ['alcohol'] }),
  ],
};

test('the card on the Flares tab opens the flare days per month', async () => {
  await renderApp('/flares', { records });

  await pressButton('Patterns. Last 12 months: 1 flare · 5 days');

  expect(
    await screen.findByRole('img', {
      name: 'Flare days per month: November 2026, 2 days; December 2026, 3 days.',
    }),
  ).toBeOnTheScreen();
});

test('the totals of the previous 12 months are shown for comparison', async () => {
  await renderApp('/patterns', { records });

  expect(screen.getByText('1 flare · 10 days')).toBeOnTheScreen();
});

test('"All time" counts the triggers of older flares', async () => {
  await renderApp('/patterns', { records });

  await pressControl('radio', 'All time');

  expect(screen.getByText('2 of 2 flares')).toBeOnTheScreen();
});

test('without flares the screen offers to log one', async () => {
  await renderApp('/patterns');

  expect(screen.getByRole('button', { name: 'Log flare' })).toBeOnTheScreen();
});
