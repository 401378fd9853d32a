import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/dates';
import { Client } from './Client';
import { Model, type SimulatedRecord } from './Model';
import { Network } from './Network';
import { Random } from './Random';
import { ServerAccount } from './ServerAccount';
import { User } from './User';

const STEP_COUNT = 60;
const START_TIME_MS = Date.parse('2026-06-01T12:00:00Z');
const CLOCK_OFFSETS_MS = [0, MS_PER_DAY, -MS_PER_DAY];
const ONLINE_PROBABILITY = 0.7;

/** Returns every kind of step, each repeated according to its weight. */
function listWeightedSteps(user: User, account: ServerAccount, random: Random) {
  async function syncWhileEditing(client: Client) {
    client.network.onResponseInFlight = () => user.editRandomRecord(client);
    await client.attemptSync();
    client.network.onResponseInFlight = undefined;
  }

  const steps: [weight: number, runStep: (client: Client) => unknown][] = [
    [4, (client) => user.createRecord(client)],
    [2, (client) => user.attachPhoto(client)],
    [10, (client) => user.editRandomRecord(client)],
    [2, (client) => user.deleteRandomRecord(client)],
    [9, (client) => client.attemptSync()],
    [4, syncWhileEditing],
    [3, (client) => (client.network.isOnline = random.drawBoolean(ONLINE_PROBABILITY))],
    [2, (client) => client.network.replayPush()],
    [2, (client) => client.restartAfterCrash()],
    [1, (client) => client.restartAfterFlush()],
    [1, () => (random.drawBoolean(0.5) ? account.createBackup() : account.restoreBackup())],
  ];
  return steps.flatMap(([weight, runStep]) => Array<typeof runStep>(weight).fill(runStep));
}

/** Ends all faults. Every client then pushes all that it holds, and pulls what the others pushed. */
async function convergeClients(clients: Client[], user: User) {
  for (const client of clients) {
    client.network.isOnline = true;
    client.network.areFaultsEnabled = false;
    await client.attemptSync();
    await user.correctRejectedRecords(client);
    await client.attemptSync();
  }
  for (const client of clients) await client.attemptSync();
}

function indexById(records: SimulatedRecord[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Runs the steps that `seed` determines, and returns the predicted and the actual final states. */
export async function runSimulation(seed: number) {
  const random = new Random(seed);
  const model = new Model();
  const user = new User(model, random);
  const account = await ServerAccount.create();
  let timeMs = START_TIME_MS;
  const clients = CLOCK_OFFSETS_MS.map(
    (offsetMs) => new Client(new Network(account, random), () => timeMs + offsetMs),
  );
  for (const client of clients) await client.signIn();

  const steps = listWeightedSteps(user, account, random);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    timeMs += MS_PER_MINUTE;
    const runStep = random.drawItem(steps)!;
    await runStep(random.drawItem(clients)!);
  }
  await convergeClients(clients, user);

  return {
    expectedRecords: indexById(model.listExpectedRecords()),
    serverRecords: indexById(await account.fetchRecords()),
    clientStates: clients.map((client) => ({
      records: indexById(client.listRecords()),
      queue: client.listQueueEntries(),
    })),
  };
}
