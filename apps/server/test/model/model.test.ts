// Random sequences of every operation, against the real server and a model of the rules.
// Longer, or with other sequences: MODEL_RUNS=50 MODEL_SEED=7 npx vitest run model
import { dayOf, instantOn } from '@cotiza/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import * as accounts from './accounts';
import { checkInvariants } from './invariants';
import * as jobs from './jobs';
import * as quoting from './quoting';
import { newWorld, NothingToActOn, RightlyRefused, stepOf } from './world';

const RUNS = Number(process.env.MODEL_RUNS ?? 3);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS = 200;

const { publishTerms, ...accountOperations } = accounts;
const OPERATIONS = { ...accountOperations, ...quoting, ...jobs };
/** The rest weigh 2. Without weights, few jobs would last long enough to get an extra. */
const WEIGHTS = {
  post: 7,
  send: 12,
  accept: 10,
  edit: 3,
  scheduleVisit: 4,
  missVisit: 6,
  finishVisit: 3,
  proposeExtra: 9,
  approveExtra: 8,
  declineExtra: 4,
  withdrawExtra: 4,
  confirm: 4,
  resolveReport: 6,
  pay: 4,
  cancel: 1,
  signUp: 1,
  deleteAccount: 1,
  changeTerms: 1,
  voidJob: 1,
};
const OPENING = ['signUp', 'signUp', 'post', 'signUp'];

const numbers = fc.array(fc.noBias(fc.nat()), { minLength: 16, maxLength: 16 });
const names = fc.constantFrom(
  ...Object.keys(OPERATIONS).flatMap(name =>
    Array(WEIGHTS[name] ?? 2).fill(name),
  ),
);
const sequences = fc.tuple(
  ...OPENING.map(name => fc.tuple(fc.constant(name), numbers)),
  ...Array(STEPS).fill(fc.tuple(fc.noBias(names), numbers)),
);

let server;
beforeAll(async () => {
  server = await startTestServer();
  // From early morning, so that only the model's own waits change the day.
  const now = server.services.clock.now();
  await server.advanceClock((instantOn(dayOf(now), 25) - now) / 1000);
});
afterAll(() => server.stop());

async function play(sequence, succeeded) {
  const world = newWorld(server);
  await publishTerms(world);
  const played = [];
  try {
    for (const [name, drawn] of sequence) {
      played.push(name);
      try {
        await OPERATIONS[name](world, stepOf(drawn));
        succeeded.add(name);
      } catch (error) {
        if (error instanceof NothingToActOn) continue;
        if (!(error instanceof RightlyRefused)) throw error;
      }
      await checkInvariants(world);
    }
    await checkInvariants({ ...world, finished: true });
  } catch (cause) {
    throw new Error(`With MODEL_SEED=${SEED}, after: ${played.join(' ')}`, {
      cause,
    });
  }
}

test(
  'the server does what the model does, step by step',
  { timeout: RUNS * 120_000 },
  async () => {
    const succeeded = new Set();
    for (const sequence of fc.sample(sequences, { seed: SEED, numRuns: RUNS }))
      await play(sequence, succeeded);
    const neverWorked = Object.keys(OPERATIONS).filter(
      name => !succeeded.has(name),
    );
    expect(neverWorked, 'these need more runs').toEqual([]);
  },
);
