import { act, screen } from '@testing-library/react-native';
import type { SyncChange } from '@/domain/records';
import { changesSaved } from '@/store/recordsSlice';
import { createTestServices } from '@/testing/createTestServices';
import { createChange, createFlareData, createReadingData } from '@/testing/factories';
import { premiumActions } from '@/testing/premiumActions';
import { pressButton, renderApp } from '@/testing/renderApp';
import { mockSyncEndpoints } from '@/testing/storeSupport';

const NOTE = 'The rejected note';
const flareChange = createChange('flare', 'flare-1', createFlareData());

async function renderRejectedChange(change: SyncChange) {
  const services = createTestServices();
  mockSyncEndpoints(services.server, () => ({ status: 'rejected' }));
  await renderApp('/sync-status', {
    services,
    actions: [...premiumActions, changesSaved([change])],
  });
  await screen.findByRole('heading', { name: 'Couldn’t sync · 1' });
  return services;
}

test('an offline phone lists its waiting edits and deletions', async () => {
  const changes = [flareChange, createChange('reading', 'reading-1', null)];
  const { events } = await renderApp('/sync-status', { actions: [changesSaved(changes)] });

  await act(async () => events.emit('connection', false));

  expect(screen.getByText('Right knee · Sun 1 Mar 2026')).toBeOnTheScreen();
  expect(screen.getByText('Deleted reading')).toBeOnTheScreen();
});

test('an unreachable server is not reported as up to date', async () => {
  await renderApp('/sync-status');

  expect(await screen.findByRole('heading', { name: 'Waiting to sync' })).toBeOnTheScreen();
});

test.each([
  ['flare', 'Flare', createFlareData({ notes: NOTE })],
  ['reading', 'Reading', createReadingData({ note: NOTE })],
  ['tophiStatus', 'Tophi entry', { status: 'none', recordedAt: '2026-05-01', note: NOTE }],
  [
    'medication',
    'Medicine',
    {
      name: 'allopurinol',
      rxcui: null,
      dose: null,
      startDate: '2026-05-01',
      endDate: null,
      note: NOTE,
    },
  ],
  [
    'appointment',
    'Appointment',
    {
      date: '2026-05-01T10:00:00Z',
      doctorLabel: 'Dr. Lee',
      questions: [],
      medications: [],
      notes: NOTE,
    },
  ],
] as const)('a rejected %s leads to its editor', async (recordType, rowTitle, data) => {
  await renderRejectedChange(createChange(recordType, 'record-1', data));

  await pressButton(rowTitle);

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('"Try again" sends a rejected change once more', async () => {
  const { server } = await renderRejectedChange(flareChange);
  mockSyncEndpoints(server);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});
