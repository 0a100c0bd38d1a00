// Crew print these, so they hold no prices and read only rows that crew have.
import { validate } from '../engine/validate.ts';
import * as field from '../records/fields.ts';
import type { Job } from '../records/jobs.ts';
import { STAGE_LABELS } from '../records/labels.ts';
import { bookedOn } from '../rules/availability.ts';
import {
  daysCovered,
  formatJobDates,
  spanOfPeriod,
} from '../rules/calendar.ts';
import { formatDuration, minutesWorked } from '../rules/hours.ts';
import { oldestFirst } from '../rules/ordering.ts';
import {
  itemsRoomByRoom,
  particularsOf,
  sellerOf,
} from '../rules/particulars.ts';
import { hasReached, lostLabel } from '../rules/stages.ts';
import { formatVolume, totalLitres } from '../rules/volumes.ts';
import { dayOf, formatDay, formatInstant } from '../rules/zones.ts';
import { formatAccess, inventory } from './inventory.ts';
import { present, type Block, type Printable } from './printable.ts';
import {
  panels,
  passage,
  places,
  stationeryOf,
  type Desk,
} from './stationery.ts';

/** Gives a photo as a data URI, or nothing when it cannot be had. */
export type PhotoReader = (photoId: string) => Promise<string | undefined>;

const DAMAGE_HEADINGS = { existing: 'Already there', new: 'New damage' };

const stamp = ({ business }: Desk, instant: string): string =>
  formatInstant(instant, business.timezone, 'D MMM YYYY, HH:mm');

/** Who, where and with what: all that a crew needs before setting off. */
async function briefing(
  { records, business, now }: Desk,
  job: Job,
): Promise<Block[]> {
  const { buyer, work } = await particularsOf(records, business, job, now);
  const survey = await records.get('surveys', job.id);
  const litres = totalLitres(
    await records.find('surveyItems', 'jobId', [job.id]),
  );
  const booked = (await bookedOn(records, [job.id])).map(one => one.id);
  const namesIn = async (table: 'members' | 'vehicles'): Promise<string> =>
    (await records.find(table, 'id', booked))
      .map(row => row.name)
      .sort()
      .join(', ');
  return present([
    panels({
      Customer: [buyer.name, buyer.phone],
      Crew: [
        (await namesIn('members')) || 'Nobody assigned',
        await namesIn('vehicles'),
        litres ? `${formatVolume(litres, business.volumeUnit)} to move` : '',
      ],
    }),
    panels(
      places(
        [work.from, formatAccess(survey?.fromAccess)],
        [work.to, formatAccess(survey?.toAccess)],
      ),
    ),
    passage('Instructions', job.instructions),
  ]);
}

async function times(desk: Desk, job: Job): Promise<Block[]> {
  if (!job.startedAt) return [];
  const breaks = await desk.records.find('breaks', 'jobId', [job.id]);
  const worked = minutesWorked(job, breaks, desk.now);
  const rested = minutesWorked(job, [], desk.now) - worked;
  return present<Block>([
    { type: 'heading', text: 'Times' },
    panels({
      Started: [stamp(desk, job.startedAt)],
      Completed: [job.completedAt ? stamp(desk, job.completedAt) : 'Not yet'],
      Breaks: [rested ? formatDuration(rested) : 'None'],
      Worked: [formatDuration(worked)],
    }),
  ]);
}

async function damage(
  desk: Desk,
  job: Job,
  photoOf?: PhotoReader,
): Promise<Block[]> {
  const { records } = desk;
  const notes = oldestFirst(await records.find('notes', 'jobId', [job.id]));
  const photos = oldestFirst(await records.find('photos', 'jobId', [job.id]));
  const blocks: Block[] = [];
  for (const note of notes) {
    if (!note.damage) continue;
    const taken = photos.filter(photo => photo.noteId === note.id);
    const dataUris = present(
      await Promise.all(taken.map(photo => photoOf?.(photo.id))),
    );
    const missing = taken.length - dataUris.length;
    blocks.push({
      type: 'text',
      heading: `${DAMAGE_HEADINGS[note.damage]} · ${stamp(desk, note.createdAt)}`,
      text: missing
        ? `${note.body}\nPhotos on record but not shown: ${missing}`
        : note.body,
    });
    if (dataUris.length) blocks.push({ type: 'photos', dataUris });
  }
  return blocks.length || job.completedAt
    ? [
        {
          type: 'heading',
          text: 'Damage',
          aside: blocks.length ? undefined : 'None noted',
        },
        ...blocks,
      ]
    : [];
}

async function signOff(desk: Desk, job: Job): Promise<Block> {
  const signed = oldestFirst(
    await desk.records.find('signOffs', 'jobId', [job.id]),
  ).pop();
  return {
    type: 'signature',
    path: signed?.signature,
    caption: signed
      ? `Signed by ${signed.name}, ${stamp(desk, signed.createdAt)}`
      : 'Customer’s name, signature and date',
  };
}

export async function jobSheet(
  desk: Desk,
  jobId: string,
  photoOf?: PhotoReader,
): Promise<Printable> {
  const { records, business, now } = desk;
  const job = await records.require('jobs', jobId);
  const customer = await records.get('customers', job.customerId);
  return {
    ...(await stationeryOf(records, sellerOf(business))),
    title: 'Job sheet',
    reference: customer?.name ?? '',
    facts: [
      {
        label: 'Status',
        value: job.lost ? lostLabel(job) : STAGE_LABELS[job.stage],
      },
      { label: 'Printed', value: stamp(desk, now) },
    ],
    blocks: [
      {
        type: 'heading',
        text: job.title,
        aside: formatJobDates(job, business.timezone),
      },
      ...(await briefing(desk, job)),
      ...(await times(desk, job)),
      ...inventory(
        'Load list',
        await itemsRoomByRoom(records, jobId),
        business.volumeUnit,
      ),
      ...(await damage(desk, job, photoOf)),
      { type: 'heading', text: 'Sign-off' },
      await signOff(desk, job),
    ],
  };
}

/** The jobs that the calendar shows on the day, earliest first. */
async function jobsOn(
  { records, business, now }: Desk,
  day: string,
): Promise<Job[]> {
  const zone = business.timezone;
  const around = await records.jobsAround(
    spanOfPeriod({ first: day, last: day }, zone),
  );
  return around
    .filter(job => {
      const days = daysCovered(job, zone, dayOf(now, zone));
      return !job.lost && days && days.first <= day && day <= days.last;
    })
    .sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
}

export async function runSheet(desk: Desk, day: string): Promise<Printable> {
  const { records, business, now } = desk;
  const jobs = await jobsOn(desk, validate(field.day, day));
  const blocks: Block[] = [];
  for (const [at, job] of jobs.entries()) {
    blocks.push({
      type: 'heading',
      text: `${at + 1}. ${job.title}`,
      aside: formatJobDates(job, business.timezone, 'ddd D MMM'),
    });
    if (!hasReached(job, 'confirmed')) {
      blocks.push({
        type: 'notice',
        tone: 'warning',
        text: 'Not confirmed yet.',
      });
    }
    blocks.push(...(await briefing(desk, job)));
  }
  return {
    ...(await stationeryOf(records, sellerOf(business))),
    title: 'Run sheet',
    reference: formatDay(day, 'ddd D MMM YYYY'),
    facts: [
      { label: 'Jobs', value: String(jobs.length) },
      { label: 'Printed', value: stamp(desk, now) },
    ],
    blocks: jobs.length
      ? blocks
      : [{ type: 'notice', tone: 'warning', text: 'No jobs on this day.' }],
  };
}
