import { randomUUID } from 'node:crypto';
import { deriveId } from '@vanbook/core/engine/deriveId';
import { invoiceIdFrom } from '@vanbook/core/operations/steps/invoiceSteps';
import { STAGES, type Stage } from '@vanbook/core/records/jobs';
import sharp from 'sharp';
import type { Client } from './api.ts';

export const SMALL_JPEG = await sharp({
  create: { width: 8, height: 6, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export const anHourlyLine = (id: string = randomUUID()) => ({
  id,
  description: 'Two movers and a truck',
  qty: '4',
  unitPriceCents: 16_137,
  taxable: true,
  hourly: true,
});

/**
 * Gives a business something for every operation to act on, in one batch. `crewId` is on every job but `unassigned`.
 * The same `set` always has the same ids, and books days that no other set does.
 */
export async function furnish(owner: Client, crewId: string, set = 0) {
  const ops: { type: string; args: object }[] = [];
  const queue = (type: string, args: object) => void ops.push({ type, args });
  const make = (type: string, args: object) => {
    const id = deriveId('furnishing', set, ops.length);
    queue(type, { id, ...args });
    return id;
  };
  let days = set * 10;
  const nextDay = () => new Date(Date.UTC(2100, 0, ++days)).toISOString();

  const customer = make('customer.create', {
    name: 'Noor Haddad',
    email: 'noor@example.com',
    phone: '0491 570 156',
    notes: 'Private: slow to pay',
    tags: ['Private tag'],
  });
  const spareCustomer = make('customer.create', { name: 'Private Stranger' });
  const address = make('address.save', {
    customerId: customer,
    line: '7 Gannet St',
    suburb: 'Manly',
  });
  const job = (stage: Stage) => {
    const id = make('job.create', {
      customerId: customer,
      title: `Haddad move, ${stage}`,
      start: nextDay(),
      fromAddressId: address,
    });
    queue('job.assign', { jobId: id, memberId: crewId });
    const quote = make('quote.save', {
      jobId: id,
      terms: 'Private terms',
      validUntil: '2150-01-01',
      items: [anHourlyLine(deriveId(id, 'line'))],
    });
    const steps = STAGES.slice(1, STAGES.indexOf(stage) + 1);
    for (const [index, step] of steps.entries()) {
      if (step === 'confirmed') queue('quote.accept', { id: quote });
      if (step === 'quoted') queue('quote.send', { id: quote });
      else queue('job.setStage', { id, stage: step, version: index + 1 });
    }
    return {
      id,
      quote,
      invoice: invoiceIdFrom(quote),
      version: steps.length + 1,
    };
  };
  const [enquiry, quoted, confirmed, started, completed, cancelled] = (
    [
      'enquiry',
      'quoted',
      'confirmed',
      'in_progress',
      'completed',
      'confirmed',
    ] as const
  ).map(job);
  queue('job.markLost', {
    id: cancelled.id,
    reason: 'Private reason',
    money: 'keep',
  });
  queue('surveyItem.count', {
    jobId: confirmed.id,
    room: 'Lounge',
    name: 'Sofa',
    litres: 1400,
    by: 1,
  });
  queue('message.sendTest', {
    kind: 'reminder',
    channel: 'email',
    body: 'Hello',
    to: owner.email,
  });
  const vehicle = make('vehicle.create', { name: 'Luton', capacityM3: '17' });
  queue('job.assignVehicle', { jobId: confirmed.id, vehicleId: vehicle });

  const made = {
    customer,
    spareCustomer,
    address,
    enquiry,
    quoted,
    confirmed,
    started,
    completed,
    cancelled,
    vehicle,
    crewId,
    unassigned: make('job.create', {
      customerId: spareCustomer,
      title: 'Private job',
      start: nextDay(),
    }),
    spareAddress: make('address.save', {
      customerId: customer,
      line: '1 Private Rd',
    }),
    payment: make('payment.record', {
      invoiceId: completed.invoice,
      amountCents: 10_000,
      paidOn: '2027-01-05',
      method: 'cash',
    }),
    pause: make('break.save', {
      jobId: started.id,
      start: '2027-01-05T02:00:00Z',
      end: null,
    }),
    note: make('note.add', {
      jobId: confirmed.id,
      body: 'The piano goes last',
    }),
    timeOff: make('unavailability.add', {
      memberId: owner.memberId,
      start: nextDay(),
      end: nextDay(),
      reason: 'Private appointment',
    }),
    priceItem: make('priceItem.save', {
      description: 'Private rate',
      unitPriceCents: 16_137,
      taxable: true,
    }),
    package: make('package.save', {
      name: 'Private package',
      items: [anHourlyLine()],
    }),
    invited: make('member.invite', {
      name: 'Ivy',
      email: `private-${set}-${owner.businessId}@example.com`,
      role: 'crew',
    }),
  };
  const results = await owner.ops(ops);
  const refused = results.findIndex(({ status }) => status !== 200);
  if (refused >= 0)
    throw new Error(
      `${ops[refused].type} was refused: ${JSON.stringify(results[refused])}`,
    );
  const { surveyItemId, messageId } = Object.assign({}, ...results);
  return {
    ...made,
    surveyItem: surveyItemId as string,
    message: messageId as string,
  };
}
