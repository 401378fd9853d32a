import { expect, test } from '@playwright/test';
import { runSimulation } from './simulation/runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);

if (!Number.isInteger(SEED_COUNT) || SEED_COUNT < 1) {
  throw new Error(
    `SIMULATION_SEED_COUNT must be a positive integer; received "${process.env.SIMULATION_SEED_COUNT}".`,
  );
}

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`three clients and the server converge with the model (seed ${seed})`, async () => {
    const { expectedRecords, serverRecords, clientStates } = await runSimulation(seed);

    expect(serverRecords).toEqual(expectedRecords);
    for (const clientState of clientStates)
      expect(clientState).toEqual({ records: expectedRecords, queue: [] });
  });
}
