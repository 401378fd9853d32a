import { screen } from '@testing-library/react-native';
import { selectTophiHistory } from '@/store/tophiSelectors';
import { createFlareData, createReadingData } from '@/testing/factories';
import type { TestAccount } from '@/testing/openSignedInStore';
import { premiumActions } from '@/testing/premiumActions';
import {
  fillField,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

const presentEntry = { status: 'present', recordedAt: '2027-01-15', note: 'Left elbow' } as const;

function openRemission(account: TestAccount = {}) {
  return renderApp('/remission', { ...account, actions: premiumActions });
}

async function openStoredEntry() {
  const services = await openRemission({ records: { tophiStatus: [presentEntry] } });
  await pressButton(/^History/);
  await pressButton(/^Present/);
  return services;
}

test.each([
  ['No flares logged', []],
  ['In a flare right now', [createFlareData({ endDate: null })]],
  ['10 of 365 days to a full year', [createFlareData({ endDate: '2027-01-05' })]],
  [
    'A full year without a logged flare',
    [createFlareData({ startDate: '2026-01-10', endDate: '2026-01-15' })],
  ],
])('the streak card reads "%s"', async (expectedText, flare) => {
  await openRemission({ records: { flare } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('weights and old readings leave the uric card empty', async () => {
  const reading = [
    createReadingData({ measuredAt: '2025-06-01T10:00:00Z' }),
    createReadingData({ type: 'weight', value: 80, measuredAt: '2027-01-01T10:00:00Z' }),
  ];

  await openRemission({ profile: { uricGoal: 6 }, records: { reading } });

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

test('without a goal, the uric card leads to the profile', async () => {
  await openRemission();

  await pressButton('Set your goal');

  expect(await screen.findByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
});

test('the later of two tophi entries on one date is the current status', async () => {
  await openRemission({ records: { tophiStatus: [presentEntry] } });

  await pressButton('Update tophi status');
  await pressControl('radio', /^Reducing/);
  await pressButton('Save status');

  await screen.findByText('2 updates');
  expect(screen.getByText('Reducing')).toBeOnTheScreen();
});

test('a tophi entry needs a status', async () => {
  await openRemission();

  await pressButton('Record tophi status');
  await pressButton('Save status');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose the one that fits best.');
});

test('editing a tophi entry replaces it', async () => {
  const services = await openStoredEntry();

  await fillField('Note', 'Right elbow');
  await pressButton('Save status');

  expect(selectTophiHistory(await readStoredState(services))).toMatchObject([
    { ...presentEntry, note: 'Right elbow' },
  ]);
});

test('deleting the only tophi entry empties the history', async () => {
  await openStoredEntry();

  await pressButton('Delete status');
  await pressButton('Yes, delete');

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});
