import { writeRecords } from '@/store/recordThunks';
import { createFlareData } from '@/testing/factories';
import { openStoreWithFlare } from '@/testing/storeSupport';
import { selectNextBatch } from './selectNextBatch';

async function queueFlares(flareCount: number, data = createFlareData()) {
  const { store } = await openStoreWithFlare();
  const ids = Array.from({ length: flareCount }, (_, index) => `queued-${index}`);
  await store.dispatch(writeRecords(ids.map((id) => ({ recordType: 'flare', id, data }))));
  return { ids, state: store.getState() };
}

test('a batch holds the oldest 500 changes', async () => {
  const { ids, state } = await queueFlares(501);

  expect(selectNextBatch(state).map(({ id }) => id)).toEqual(ids.slice(0, 500));
});

test('a batch of the largest valid records stays under 4 MB', async () => {
  const data = createFlareData({
    notes: '痛'.repeat(2000),
    triggers: Array(50).fill('痛'.repeat(300)),
  });
  const { state } = await queueFlares(100, data);

  const changes = selectNextBatch(state);

  expect(changes.length).toBeGreaterThan(0);
  expect(Buffer.byteLength(JSON.stringify({ changes }))).toBeLessThan(4_000_000);
});
