import { screen } from '@testing-library/react-native';
import { changesSaved } from '@/store/recordsSlice';
import { createTestServices } from '@/testing/createTestServices';
import { createChange, createReadingData } from '@/testing/factories';
import { pressButton, renderApp } from '@/testing/renderApp';
import { mockSyncEndpoints } from '@/testing/storeSupport';

async function exportAllRecords(options: Parameters<typeof renderApp>[1]) {
  const { documents } = await renderApp('/export', options);
  await pressButton('All records');
  return JSON.parse(documents.sharedTextFiles[0]!.text);
}

test('the JSON file holds an unsynced reading at full precision', async () => {
  const data = createReadingData({ value: 360 / 59.48 });

  const { records } = await exportAllRecords({
    actions: [changesSaved([createChange('reading', 'reading-0', data)])],
  });

  expect(records.reading).toMatchObject([data]);
});

test('the JSON file of a free user holds the records of premium features', async () => {
  const tophiStatus = [{ status: 'present', recordedAt: '2026-05-01', note: null } as const];

  const { records } = await exportAllRecords({ records: { tophiStatus } });

  expect(records.tophiStatus).toMatchObject(tophiStatus);
});

test('the JSON file holds coach questions that were asked on another phone', async () => {
  const services = createTestServices();
  const exchanges = [
    { id: 'exchange-1', question: 'Is coffee ok?', askedAt: '2026-05-01T10:00:00Z' },
  ];
  mockSyncEndpoints(services.server);
  services.server.onGet('/coach/exchanges').reply(200, { exchanges, remaining: 2 });

  expect((await exportAllRecords({ services })).coachExchanges).toEqual(exchanges);
});

test('a phone that cannot sync says that the files may miss changes', async () => {
  await renderApp('/export');

  expect(await screen.findByText(/may miss recent changes/)).toBeOnTheScreen();
});

test('a file that cannot be written is reported', async () => {
  const services = createTestServices();
  jest.spyOn(services.documents, 'shareTextFile').mockRejectedValue(new Error('disk full'));
  await renderApp('/export', { services });

  await pressButton('Flares');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
