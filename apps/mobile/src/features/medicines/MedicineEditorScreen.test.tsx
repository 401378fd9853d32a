import { act, screen } from '@testing-library/react-native';
import { selectMedications } from '@/store/visitSelectors';
import type { TestServices } from '@/testing/createTestServices';
import { fillField, pressButton, readStoredState, renderApp } from '@/testing/renderApp';
import { SEARCH_DEBOUNCE_MS } from './useDrugSearch';

const ALLOPURINOL = { name: 'allopurinol', rxcui: '519' };
const COLCHICINE = { name: 'colchicine', rxcui: '2683' };

async function openPicker() {
  const services = await renderApp('/medicine-editor');
  await pressButton('Choose a medicine');
  return services;
}

async function searchName(text: string) {
  await fillField('Medicine name', text);
  await act(() => jest.advanceTimersByTimeAsync(SEARCH_DEBOUNCE_MS));
}

async function saveMedicine(services: TestServices) {
  await pressButton('Save medicine');
  return selectMedications(await readStoredState(services));
}

test('a picked medicine is saved with its RxCUI and the dose as typed', async () => {
  const services = await openPicker();
  services.server.onGet('/drugs').reply(200, [ALLOPURINOL]);

  await searchName('allo');
  await pressButton('Allopurinol');
  await fillField('Dose', ' 1½ tablets ');

  expect(await saveMedicine(services)).toMatchObject([
    { ...ALLOPURINOL, dose: '1½ tablets', startDate: '2027-01-15', endDate: null },
  ]);
});

test('typed text that equals a result gets that result’s RxCUI', async () => {
  const services = await openPicker();
  services.server.onGet('/drugs').reply(200, [ALLOPURINOL]);

  await searchName('ALLOPURINOL ');
  await pressButton('Use “ALLOPURINOL”');

  expect(await saveMedicine(services)).toMatchObject([ALLOPURINOL]);
});

test('fast typing sends one search', async () => {
  const { server } = await openPicker();

  await fillField('Medicine name', 'al');
  await searchName('allo');

  expect(server.history.get.filter(({ url }) => url === '/drugs')).toMatchObject([
    { params: { q: 'allo' } },
  ]);
});

test('a late response does not replace the results of a newer search', async () => {
  const { server } = await openPicker();
  let sendLateResponse = () => {};
  server
    .onGet('/drugs')
    .replyOnce(
      () => new Promise((resolve) => (sendLateResponse = () => resolve([200, [ALLOPURINOL]]))),
    );
  server.onGet('/drugs').replyOnce(200, [COLCHICINE]);
  await searchName('allo');
  await searchName('colch');

  await act(async () => sendLateResponse());

  expect(screen.getByRole('button', { name: 'Colchicine' })).toBeOnTheScreen();
});

test('typed text can be used while the search is pending', async () => {
  const services = await openPicker();
  services.server.onGet('/drugs').reply(() => new Promise(() => {}));

  await searchName(' tart   cherry ');
  await pressButton('Use “tart cherry”');

  expect(await saveMedicine(services)).toMatchObject([{ name: 'tart cherry', rxcui: null }]);
});

test('a search that times out says that the typed name can be used', async () => {
  const { server } = await openPicker();
  server.onGet('/drugs').timeout();

  await searchName('allo');

  expect(screen.getByText(/Search isn’t answering. You can still use/)).toBeOnTheScreen();
});

test('offline, the picker says that search needs a connection', async () => {
  const { events } = await openPicker();

  await act(async () => events.emit('connection', false));

  expect(screen.getByText(/Search needs a connection/)).toBeOnTheScreen();
});

test('a name over the limit is refused with its length', async () => {
  await openPicker();

  await searchName('a'.repeat(301));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 300 characters. This has 301.');
});
