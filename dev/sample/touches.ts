// What happens on some jobs besides the usual steps.
import type { Note } from '@vanbook/core/records/jobs';
import { addMinutes } from '@vanbook/core/rules/zones';
import { DAY, HOUR, type JobStory } from './JobStory.ts';
import { PHOTO_SIZE, SIGNATURE, type Scene } from './pictures.ts';

/** Stores a photo's file, and gives its `storagePath`. */
export type Camera = (scene: Scene) => Promise<string>;
export type Touch = (story: JobStory, camera: Camera) => void;

type Moment = keyof JobStory['times'];

export const note =
  (
    near: Moment,
    body: string,
    scenes: Scene[] = [],
    damage: Note['damage'] = null,
  ): Touch =>
  ({ diary, firm, times, leader, jobId }, camera) =>
    diary.at(
      // At the end of a job, notes are made before the customer signs.
      addMinutes(
        times[near],
        (damage ? 12 : 8) - (near === 'completed' ? 25 : 0),
      ),
      ['started', 'completed'].includes(near) ? leader : firm.office,
      async run => {
        const id = diary.dice.id();
        await run('note.add', { id, jobId, body, damage });
        for (const scene of scenes) {
          const storagePath = await camera(scene);
          await run('photo.add', {
            ...PHOTO_SIZE,
            id: diary.dice.id(),
            jobId,
            noteId: damage && id,
            storagePath,
          });
        }
      },
    );

export const phoneCall =
  (after: Moment, body: string): Touch =>
  ({ diary, firm, times, plan, jobId }) =>
    diary.at(addMinutes(times[after], DAY), firm.office, run =>
      run('message.log', {
        id: diary.dice.id(),
        customerId: plan.customer.id,
        jobId,
        body,
      }),
    );

const INVENTORY: [
  room: string,
  name: string,
  litres: number,
  count: number,
  care?: 'fragile' | 'dismantle',
][] = [
  ['Living room', 'Sofa, 3 seats', 1400, 1],
  ['Living room', 'Armchair', 500, 2],
  ['Living room', 'Television', 250, 1, 'fragile'],
  ['Living room', 'Bookcase', 570, 2],
  ['Living room', 'Upright piano', 1700, 1, 'fragile'],
  ['Dining room', 'Dining table', 850, 1, 'dismantle'],
  ['Dining room', 'Dining chair', 140, 6],
  ['Kitchen', 'Fridge', 1100, 1],
  ['Kitchen', 'Carton of crockery', 100, 12, 'fragile'],
  ['Bedroom', 'Queen bed', 1800, 2, 'dismantle'],
  ['Bedroom', 'Wardrobe', 1100, 2],
  ['Bedroom', 'Chest of drawers', 600, 3],
  ['Garage', 'Bicycle', 280, 3],
  ['Garage', 'Large carton', 130, 24],
];

export const survey: Touch = ({ diary, firm, times, jobId }) =>
  diary.at(addMinutes(times.enquired, 45), firm.owner, async run => {
    await run('survey.save', {
      jobId,
      fromAccess: {
        floor: 0,
        lift: false,
        parking: 'Driveway, with low branches on the left',
      },
      toAccess: {
        floor: 3,
        lift: true,
        parking: 'Loading dock, 3.4 m clearance',
      },
      printWithQuote: true,
    });
    for (const [room, name, litres, by, care] of INVENTORY) {
      const { surveyItemId: id } = await run('surveyItem.count', {
        jobId,
        room,
        name,
        litres,
        by,
      });
      if (care) await run('surveyItem.update', { id, [care]: true });
    }
  });

export const teaBreak: Touch = ({ diary, times, leader, jobId }) => {
  const start = addMinutes(times.started, 1.5 * HOUR);
  const end = addMinutes(start, 25);
  diary.at(end, leader, run =>
    run('break.save', { id: diary.dice.id(), jobId, start, end }),
  );
};

export const signOff: Touch = ({ diary, times, leader, jobId, plan }) =>
  diary.at(addMinutes(times.completed, -2), leader, run =>
    run('job.signOff', {
      id: diary.dice.id(),
      jobId,
      name: plan.customer.name,
      signature: SIGNATURE,
    }),
  );

export const payment =
  (amountCents: number): Touch =>
  story =>
    story.diary.at(story.times.paid, story.firm.office, async run => {
      const { paymentId } = await story.pay(run, story.times.paid, amountCents);
      await run('payment.sendReceipt', { id: paymentId });
    });

export const reissue: Touch = ({ diary, firm, times, invoiceId: id }) =>
  diary.at(addMinutes(times.invoiced, DAY), firm.office, async run => {
    await run('invoice.void', { id });
    const { invoiceId } = await run('invoice.reissue', { id });
    await run('invoice.send', { id: invoiceId });
  });

export const archiveCustomer: Touch = ({ diary, firm, times, plan }) =>
  diary.at(addMinutes(times.paid, DAY), firm.office, run =>
    run('customer.delete', { id: plan.customer.id }),
  );

/** The second mover falls ill once the job is booked. */
export const sickDay: Touch = ({
  diary,
  firm,
  times,
  plan: { team, start = '', end = '' },
}) =>
  diary.at(addMinutes(times.confirmed, DAY), firm.office, run =>
    run('unavailability.add', {
      id: diary.dice.id(),
      memberId: team?.memberIds[1] ?? '',
      start,
      end,
      reason: 'Physio for his shoulder',
    }),
  );
