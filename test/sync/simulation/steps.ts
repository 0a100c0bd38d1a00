import type { OperationType } from '@vanbook/core/operations/catalogue';
import fc from 'fast-check';
import {
  deliverTwice,
  loseAnswer,
  loseRequest,
  type Fault,
} from '../../support/network.ts';
import { Dice } from './Dice.ts';
import type { Firm } from './Firm.ts';
import { EXTRA_TURNS, GENERATORS } from './generators.ts';
import type { Handset } from './Handset.ts';

type Happening = (firm: Firm, handset: Handset, dice: Dice) => unknown;

const PATHS = [
  '/',
  '/outbox',
  '/outbox',
  '/sync',
  '/photos',
  '/jobs',
  '/quotes',
  '/invoices',
];

const syncThrough =
  (faultOf: (firm: Firm) => Fault): Happening =>
  (firm, handset, dice) => {
    handset.network.next(dice.pick(PATHS), faultOf(firm));
    return handset.sync();
  };

const holdBack =
  (firm: Firm): Fault =>
  (send, request) => {
    firm.lateRequests.push(send);
    return loseRequest(send, request);
  };

/** Everything but an edit, each with its weight. */
export const HAPPENINGS: Record<string, [number, Happening]> = {
  sync: [140, (_firm, handset) => handset.sync()],
  'all sync at once': [
    15,
    firm => Promise.all(firm.handsets.map(handset => handset.sync())),
  ],
  'lost request': [25, syncThrough(() => loseRequest)],
  'lost answer': [50, syncThrough(() => loseAnswer)],
  'repeated request': [25, syncThrough(() => deliverTwice)],
  'request held up': [20, syncThrough(holdBack)],
  'held-up request arrives': [
    20,
    firm =>
      firm.lateRequests
        .shift()?.()
        .catch(() => {}),
  ],
  'go live': [25, (_firm, handset) => handset.device.courier.start()],
  'lose signal': [15, (_firm, handset) => handset.device.courier.stop()],
  'event lost or held up': [
    25,
    (_firm, handset, dice) =>
      (handset.eventFault = dice.pick(['lost', 'late'] as const)),
  ],
  'held-up events arrive': [
    20,
    firm => firm.handsets.forEach(handset => handset.hearLateEvents()),
  ],
  'device restart': [20, (_firm, handset) => handset.restart()],
  'server restart': [2, firm => firm.server.restart()],
  backup: [4, firm => firm.backUp()],
  'restore, if there is a backup': [60, firm => firm.restore()],
};

const EDITS = (Object.keys(GENERATORS) as OperationType[]).flatMap(type =>
  Array<string>(1 + (EXTRA_TURNS[type] ?? 0)).fill(type),
);

const step = fc.tuple(
  fc.oneof(
    { weight: 900, arbitrary: fc.constantFrom(...EDITS) },
    ...Object.entries(HAPPENINGS).map(([kind, [weight]]) => ({
      weight,
      arbitrary: fc.constant(kind),
    })),
  ),
  fc.noShrink(fc.integer({ min: 1, max: 2 ** 31 - 2 })),
);

export const history = (mostSteps: number) =>
  fc.array(step, { minLength: 10, maxLength: mostSteps, size: 'max' });

export async function take(firm: Firm, [kind, seed]: [string, number]) {
  const dice = new Dice(seed);
  if (!(kind in HAPPENINGS)) return firm.edit(kind as OperationType, dice);
  const handset = dice.pick(firm.handsets);
  if (await handset.staySignedIn())
    await HAPPENINGS[kind][1](firm, handset, dice);
}
