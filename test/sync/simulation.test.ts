import { OPERATIONS } from '@vanbook/core/operations/catalogue';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/server.ts';
import { Firm } from './simulation/Firm.ts';
import { GENERATORS } from './simulation/generators.ts';
import { HAPPENINGS, history, take } from './simulation/steps.ts';
import { Tally } from './simulation/Tally.ts';

const HISTORIES = Number(process.env.SIMULATION_HISTORIES ?? 16);
const MOST_STEPS = Number(process.env.SIMULATION_STEPS ?? 160);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
/** The `path` of a failure runs that history alone, and cuts it down to the steps that matter. */
const PATH = process.env.SIMULATION_PATH;
/** A backup holds every business on the server, so the server is replaced before they pile up. */
const HISTORIES_PER_SERVER = 8;

const MOST_EXTRA_HISTORIES = 60;

const TYPES = OPERATIONS.map(({ type }) => type).sort();

let server: TestServer;
afterAll(() => server?.stop());

test('every operation has a generator', () => {
  expect(Object.keys(GENERATORS).sort()).toEqual(TYPES);
});

test(
  'whatever befalls four devices, they end as a fresh sign-in would, with nothing lost',
  { timeout: 600_000 + HISTORIES * 10_000 },
  async () => {
    const tally = new Tally();
    const began = performance.now();
    let played = 0;

    const property = fc.asyncProperty(history(MOST_STEPS), async steps => {
      if (played++ % HISTORIES_PER_SERVER === 0) {
        await server?.stop();
        server = await startTestServer({
          now: '2027-03-01T01:00:00Z',
          env: { SMTP_URL: undefined },
        });
      }
      const firm = new Firm(server, tally);
      try {
        await firm.open();
        for (const step of steps) {
          await take(firm, step);
          if (step[0] in HAPPENINGS) tally.step(step[0]);
        }
        await firm.checkAtRest();
      } finally {
        await firm.close();
      }
    });
    await fc.assert(property, {
      seed: SEED,
      unbiased: true,
      ...(PATH
        ? { path: PATH, numRuns: 1 }
        : { numRuns: HISTORIES, endOnFailure: true }),
    });

    if (PATH) return;

    // A short run can miss a rare operation by chance.
    const neverSaved = () =>
      TYPES.filter(type => !tally.operations[type]?.saved);
    for (
      let extra = 1;
      extra <= MOST_EXTRA_HISTORIES && neverSaved().length;
      extra++
    ) {
      await fc.assert(property, {
        seed: -extra,
        unbiased: true,
        numRuns: 1,
        endOnFailure: true,
      });
    }

    if (process.env.SIMULATION_HISTORIES) {
      console.table(
        Object.fromEntries(TYPES.map(type => [type, tally.operations[type]])),
      );
      console.table(tally.steps);
      const each = Math.round((performance.now() - began) / played);
      console.log(
        `${played} histories at ${each} ms each: ${tally.total('saved')} operations saved, ${tally.total('refused')} refused.`,
      );
    }
    expect(neverSaved(), 'operations that were never saved').toEqual([]);
    expect(tally.total('saved')).toBeGreaterThan(3 * tally.total('refused'));
    expect(tally.total('refused')).toBeGreaterThan(0);
  },
);
