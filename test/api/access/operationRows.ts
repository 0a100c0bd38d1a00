import { randomUUID as newId } from 'node:crypto';
import type { ArgsOf, OperationType } from '@vanbook/core/operations/catalogue';
import { anEmail } from '../../support/api.ts';
import { anHourlyLine, SMALL_JPEG } from '../../support/furnish.ts';
import type { FreshRecords } from './business.ts';
import { members, OFFICE, ON_THE_JOB, ownBusiness, OWNER } from './statuses.ts';

type Row<T extends OperationType> = [
  statuses: number[],
  example: (r: FreshRecords) => ArgsOf<T> | Promise<ArgsOf<T>>,
];

const SERVER_ONLY: Row<any> = [members(400), () => ({})];
const WORDING = {
  kind: 'reminder',
  channel: 'email',
  body: 'Private wording for {customer}',
} as const;
const TIMES = { start: '2026-01-05T01:00:00Z', end: '2026-01-05T02:00:00Z' };
const payment = () => ({
  id: newId(),
  amountCents: 500,
  paidOn: '2027-01-05',
  method: 'card' as const,
});

/** Who may run each operation, and arguments with which it succeeds. */
export const OPERATION_ROWS: { [T in OperationType]: Row<T> } = {
  'address.delete': [OFFICE, r => ({ id: r.spareAddress })],
  'address.save': [
    OFFICE,
    r => ({ id: r.address, customerId: r.customer, line: '9 Tern Pl' }),
  ],
  'break.remove': [ON_THE_JOB, r => ({ id: r.pause })],
  'break.save': [
    ON_THE_JOB,
    r => ({ id: r.pause, jobId: r.started.id, ...TIMES }),
  ],
  'business.retireNumbers': [
    ownBusiness(OFFICE),
    () => ({ numbers: [{ parentType: 'quote', number: 'Q-0900' }] }),
  ],
  'business.setIntakeKey': SERVER_ONLY,
  'business.setLogo': [
    ownBusiness(OWNER),
    () => ({
      dataUri: `data:image/jpeg;base64,${SMALL_JPEG.toString('base64')}`,
    }),
  ],
  'business.update': [
    ownBusiness(OWNER),
    () => ({ legalName: 'Kestrel Pty Ltd' }),
  ],
  'customer.create': [
    ownBusiness(OFFICE),
    () => ({ id: newId(), name: 'Ada', tags: ['Repeat'] }),
  ],
  'customer.delete': [OFFICE, r => ({ id: r.spareCustomer })],
  'customer.merge': [
    OFFICE,
    r => ({ id: r.spareCustomer, intoId: r.customer }),
  ],
  'customer.update': [OFFICE, r => ({ id: r.customer, name: 'Ada' })],
  'enquiry.receive': SERVER_ONLY,
  'enquiry.receiveEmail': SERVER_ONLY,
  'householdItem.save': [
    ownBusiness(OFFICE),
    () => ({ id: newId(), room: 'Shed', name: 'Kayak', litres: 600 }),
  ],
  'invoice.applyHours': [OFFICE, r => ({ id: r.completed.invoice })],
  'invoice.reissue': [OFFICE, r => ({ id: r.cancelled.invoice })],
  'invoice.save': [
    OFFICE,
    r => ({ id: r.completed.invoice, items: [anHourlyLine()] }),
  ],
  'invoice.send': [OFFICE, r => ({ id: r.completed.invoice })],
  'invoice.void': [OFFICE, r => ({ id: r.completed.invoice, money: 'move' })],
  'job.assign': [OFFICE, r => ({ jobId: r.unassigned, memberId: r.crewId })],
  'job.assignVehicle': [
    OFFICE,
    r => ({ jobId: r.started.id, vehicleId: r.vehicle }),
  ],
  'job.bookAgain': [OFFICE, r => ({ id: newId(), jobId: r.completed.id })],
  'job.correctTimes': [
    ON_THE_JOB,
    r => ({ id: r.completed.id, startedAt: TIMES.start }),
  ],
  'job.create': [
    OFFICE,
    r => ({ id: newId(), customerId: r.customer, title: 'Move' }),
  ],
  'job.delete': [OFFICE, r => ({ id: r.confirmed.id })],
  'job.markLost': [OFFICE, r => ({ id: r.confirmed.id })],
  'job.reopen': [OFFICE, r => ({ id: r.cancelled.id })],
  'job.setStage': [
    ON_THE_JOB,
    r => ({
      id: r.confirmed.id,
      stage: 'in_progress',
      version: r.confirmed.version,
    }),
  ],
  'job.signOff': [
    ON_THE_JOB,
    r => ({
      id: newId(),
      jobId: r.started.id,
      name: 'Noor',
      signature: 'M1 1L9 9',
    }),
  ],
  'job.tellCustomer': [OFFICE, r => ({ id: r.cancelled.id })],
  'job.unassign': [
    OFFICE,
    r => ({ jobId: r.confirmed.id, memberId: r.crewId }),
  ],
  'job.unassignVehicle': [
    OFFICE,
    r => ({ jobId: r.confirmed.id, vehicleId: r.vehicle }),
  ],
  'job.update': [OFFICE, r => ({ id: r.confirmed.id, title: 'Piano' })],
  'member.invite': [
    ownBusiness(OWNER),
    () => ({ id: newId(), name: 'Ivy', email: anEmail(), role: 'crew' }),
  ],
  'member.inviteAgain': [OWNER, r => ({ id: r.invited })],
  'member.update': [OWNER, r => ({ id: r.invited, role: 'owner' })],
  'message.cancel': [OFFICE, r => ({ id: r.message })],
  'message.log': [
    OFFICE,
    r => ({ id: newId(), customerId: r.customer, body: 'Rang them' }),
  ],
  'message.markSent': SERVER_ONLY,
  'message.retry': [OFFICE, r => ({ id: r.message })],
  'message.sendTest': [
    ownBusiness(OWNER),
    () => ({ ...WORDING, to: 'me@example.com' }),
  ],
  'note.add': [
    ON_THE_JOB,
    r => ({ id: newId(), jobId: r.confirmed.id, body: 'Narrow stairs' }),
  ],
  'package.delete': [OFFICE, r => ({ id: r.package })],
  'package.save': [
    ownBusiness(OFFICE),
    r => ({ id: r.package, name: 'Half day', items: [anHourlyLine()] }),
  ],
  'payment.correct': [OFFICE, r => ({ id: r.payment, replacement: payment() })],
  'payment.record': [
    OFFICE,
    r => ({ ...payment(), invoiceId: r.completed.invoice }),
  ],
  'payment.sendReceipt': [OFFICE, r => ({ id: r.payment })],
  'photo.add': SERVER_ONLY,
  'photo.delete': [ON_THE_JOB, async r => ({ id: await r.photo() })],
  'priceItem.delete': [OFFICE, r => ({ id: r.priceItem })],
  'priceItem.save': [ownBusiness(OFFICE), r => anHourlyLine(r.priceItem)],
  'quote.accept': [OFFICE, r => ({ id: r.quoted.quote })],
  'quote.decline': [OFFICE, r => ({ id: r.quoted.quote })],
  'quote.delete': [
    [200, 200, 404, 404, 401, 404, 401],
    r => ({ id: r.enquiry.quote }),
  ],
  'quote.expire': SERVER_ONLY,
  'quote.extend': [
    OFFICE,
    r => ({ id: r.quoted.quote, validUntil: '2160-01-01' }),
  ],
  'quote.save': [
    ON_THE_JOB,
    r => ({ id: newId(), jobId: r.enquiry.id, items: [anHourlyLine()] }),
  ],
  'quote.send': [OFFICE, r => ({ id: r.enquiry.quote })],
  'survey.save': [
    ON_THE_JOB,
    r => ({
      jobId: r.enquiry.id,
      fromAccess: { floor: 2, lift: false, parking: '' },
    }),
  ],
  'surveyItem.count': [
    ON_THE_JOB,
    r => ({
      jobId: r.enquiry.id,
      room: 'Hall',
      name: 'Box',
      litres: 50,
      by: 1,
    }),
  ],
  'surveyItem.update': [ON_THE_JOB, r => ({ id: r.surveyItem, loaded: true })],
  'template.save': [ownBusiness(OWNER), () => WORDING],
  'unavailability.add': [
    OFFICE,
    r => ({ id: newId(), memberId: r.crewId, ...TIMES }),
  ],
  'unavailability.remove': [OFFICE, r => ({ id: r.timeOff })],
  'vehicle.create': [
    ownBusiness(OFFICE),
    () => ({ id: newId(), name: 'Pantech' }),
  ],
  'vehicle.update': [OFFICE, r => ({ id: r.vehicle, active: false })],
};
