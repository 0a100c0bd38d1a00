import { paperNumber } from '@vanbook/core/rules/paperNumbers';
import type { ArgsOf, OperationType } from '@vanbook/core/operations/catalogue';
import { nextStage, previousStage } from '@vanbook/core/rules/stages';
import { addDays, addMinutes } from '@vanbook/core/rules/zones';
import type { Rows } from '../../support/api.ts';
import { anHourlyLine, SMALL_JPEG } from '../../support/furnish.ts';
import type { Dice } from './Dice.ts';

/** What the device that makes the edit shows. */
export interface View extends Rows {
  now: string;
  isCrew: boolean;
  /** Stays an active owner, so that someone can always let the others back in. */
  founderId: string;
}

const idOf = ({ id }: { id: string }) => ({ id });
const seen = ({ id, revision }: { id: string; revision: number }) => ({
  id,
  revision,
});
const jobId = (d: Dice, v: View) => d.pick(v.jobs).id;
const day = (d: Dice, v: View) => addDays(v.now.slice(0, 10), d.below(16) - 2);
const email = (d: Dice) => `customer${d.below(5)}@example.com`;
const lines = (d: Dice) =>
  Array.from({ length: 1 + d.below(3) }, () => ({
    ...anHourlyLine(d.id()),
    qty: d.pick(['1', '2.05', '0.333']),
    unitPriceCents: d.below(50_000),
    taxable: !d.oneIn(3),
  }));
const liveInvoice = (d: Dice, v: View) =>
  d.pick(v.invoices, one => one.status !== 'void');
const sentQuote = (d: Dice, v: View) =>
  d.pick(v.quotes, one => one.status === 'sent');
const money = (d: Dice, v: View) => ({
  id: d.id(),
  amountCents: d.below(50_000) - 5000,
  paidOn: day(d, v),
  method: 'card' as const,
});
const settlement = (d: Dice, v: View) => ({
  money: d.pick([undefined, 'refund', 'keep', 'move'] as const),
  toInvoiceId: d.oneIn(2) ? liveInvoice(d, v).id : undefined,
});
const wording = (d: Dice) => ({
  kind: d.pick(['confirmation', 'reminder', 'follow_up'] as const),
  channel: d.pick(['email', 'sms'] as const),
  body: `Hello {customer}. ${d.word()}`,
});

/** Within a few days, so that bookings often clash. */
function span(d: Dice, v: View) {
  const start = addMinutes(
    `${v.now.slice(0, 10)}T00:00:00Z`,
    6 * 60 * d.below(10),
  );
  return { start, end: addMinutes(start, 60 * d.pick([4, 12, 30])) };
}

/** Arguments for each operation, most of which the rules allow. */
export const GENERATORS: {
  [T in OperationType]: (d: Dice, v: View) => ArgsOf<T>;
} = {
  'address.delete': (d, v) =>
    idOf(
      d.pick(
        v.addresses,
        ({ id }) => !v.jobs.some(job => job.fromAddressId === id),
      ),
    ),
  'address.save': (d, v) => ({
    ...(d.oneIn(2)
      ? d.pick(v.addresses)
      : { id: d.id(), customerId: d.pick(v.customers).id }),
    line: d.word(),
  }),
  'break.remove': (d, v) => idOf(d.pick(v.breaks)),
  'break.save': (d, v) => ({
    id: d.id(),
    jobId: d.pick(v.jobs, job => job.startedAt).id,
    start: v.now,
    end: d.pick([null, addMinutes(v.now, 20)]),
  }),
  'business.retireNumbers': (d, v) => ({
    numbers: [
      {
        parentType: 'quote',
        number: paperNumber('quotes', d.pick(v.businesses).lastQuoteNumber + 1),
      },
    ],
  }),
  'business.setIntakeKey': (d, v) => ({
    intakeKey: v.businesses[0].id + d.below(1000),
  }),
  'business.setLogo': d => ({
    dataUri: d.pick([
      null,
      `data:image/jpeg;base64,${SMALL_JPEG.toString('base64')}`,
    ]),
  }),
  'business.update': (d, v) =>
    d.oneIn(2)
      ? { crewCanQuote: !d.pick(v.businesses).crewCanQuote }
      : d.pick([
          { name: d.word() },
          { taxRatePct: '9.975' },
          { reminderHoursBefore: d.below(72) },
          { quoteNudgeDays: 2, invoiceReminderDays: 3 },
        ]),
  'customer.create': d => ({ id: d.id(), name: d.word(), email: email(d) }),
  'customer.delete': (d, v) => idOf(d.pick(v.customers)),
  'customer.merge'(d, v) {
    const { id } = d.pick(v.customers);
    return { id, intoId: d.pick(v.customers, other => other.id !== id).id };
  },
  'customer.update': (d, v) => ({
    ...idOf(d.pick(v.customers)),
    ...d.pick([
      { name: d.word() },
      { email: email(d) },
      { phone: '' },
      { notes: d.word(), tags: [d.word()] },
    ]),
  }),
  'enquiry.receive': d => ({
    id: d.id(),
    source: 'web',
    name: d.word(),
    email: email(d),
    from: d.word(),
    message: d.word(),
  }),
  'enquiry.receiveEmail': (d, v) => ({
    id: d.id(),
    thread: d.oneIn(2) ? [d.pick(v.messages).id] : [],
    byStaff: false,
    email: email(d),
    message: d.word(),
  }),
  'householdItem.save': d => ({
    id: d.id(),
    room: 'Shed',
    name: d.word(),
    litres: d.below(900),
  }),
  'invoice.applyHours': (d, v) =>
    seen(
      d.pick(v.invoices, one =>
        v.jobs.some(job => job.id === one.jobId && job.completedAt),
      ),
    ),
  'invoice.reissue': (d, v) => ({
    ...idOf(d.pick(v.invoices, one => one.status === 'void')),
    money: d.pick(['keep', 'move'] as const),
  }),
  'invoice.save': (d, v) => ({
    ...seen(liveInvoice(d, v)),
    dueDate: day(d, v),
    items: lines(d),
  }),
  'invoice.send': (d, v) => seen(liveInvoice(d, v)),
  'invoice.void': (d, v) => ({
    ...idOf(liveInvoice(d, v)),
    ...settlement(d, v),
  }),
  'job.assign': (d, v) => ({
    jobId: jobId(d, v),
    memberId: d.pick(v.members, one => one.role === 'crew' && one.authUserId)
      .id,
  }),
  'job.assignVehicle': (d, v) => ({
    jobId: jobId(d, v),
    vehicleId: d.pick(v.vehicles).id,
  }),
  'job.bookAgain': (d, v) => ({ id: d.id(), jobId: jobId(d, v) }),
  'job.correctTimes': (d, v) => ({
    ...idOf(d.pick(v.jobs, job => job.startedAt)),
    startedAt: addMinutes(v.now, -60 - d.below(300)),
  }),
  'job.create': (d, v) => ({
    id: d.id(),
    customerId: d.pick(v.customers).id,
    title: d.word(),
    ...(d.oneIn(4) ? {} : span(d, v)),
  }),
  'job.delete': (d, v) => idOf(d.pick(v.jobs)),
  'job.markLost': (d, v) => ({
    ...idOf(d.pick(v.jobs, job => !job.completedAt)),
    reason: d.word(),
    ...settlement(d, v),
  }),
  'job.reopen': (d, v) => ({
    ...idOf(d.pick(v.jobs, job => job.lost)),
    unassignClashes: d.oneIn(2),
  }),
  'job.tellCustomer': (d, v) => ({
    ...idOf(d.pick(v.jobs, job => job.stage === 'confirmed')),
    byPhone: d.oneIn(2),
  }),
  'job.setStage'(d, v) {
    const { id, stage, version } = d.pick(
      v.jobs,
      job =>
        !job.lost &&
        (v.isCrew
          ? /confirmed|progress/
          : /confirmed|progress|completed|invoiced/
        ).test(job.stage),
    );
    return {
      id,
      version,
      stage:
        (!v.isCrew && d.oneIn(3) ? previousStage(stage) : nextStage(stage)) ??
        'completed',
    };
  },
  'job.signOff': (d, v) => ({
    id: d.id(),
    jobId: jobId(d, v),
    name: d.word(),
    signature: 'M1 1L90 40',
  }),
  'job.unassign': (d, v) => d.pick(v.assignments),
  'job.unassignVehicle': (d, v) => d.pick(v.vehicleAssignments),
  'job.update'(d, v) {
    const { id, customerId } = d.pick(v.jobs);
    if (d.oneIn(4))
      return {
        id,
        fromAddressId: d.pick(v.addresses, one => one.customerId === customerId)
          .id,
      };
    return {
      id,
      unassignClashes: d.oneIn(3),
      ...d.pick([
        span(d, v),
        span(d, v),
        { ...span(d, v), end: null, ongoing: d.oneIn(2) },
        { instructions: d.word() },
      ]),
    };
  },
  'member.invite': (d, v) => ({
    id: d.id(),
    name: d.word(),
    email: `${d.below(1000)}-${v.founderId}@example.com`,
    role: 'crew',
  }),
  'member.inviteAgain': (d, v) =>
    idOf(d.pick(v.members, one => !one.authUserId)),
  'member.update'(d, v) {
    const { id, active } = d.pick(
      v.members.filter(one => one.id !== v.founderId),
    );
    return !active || d.oneIn(4)
      ? { id, active: !active }
      : { id, role: d.pick(['owner', 'office', 'crew'] as const) };
  },
  'message.cancel': (d, v) =>
    idOf(d.pick(v.messages, one => one.status !== 'sent')),
  'message.log': (d, v) => ({
    id: d.id(),
    customerId: d.pick(v.customers).id,
    body: d.word(),
  }),
  'message.markSent': (d, v) =>
    idOf(d.pick(v.messages, one => one.status === 'queued')),
  'message.retry': (d, v) =>
    idOf(d.pick(v.messages, one => one.status === 'failed')),
  'message.sendTest': d => ({ ...wording(d), channel: 'email', to: email(d) }),
  'note.add': (d, v) => ({
    id: d.id(),
    jobId: jobId(d, v),
    body: d.word(),
    damage: d.pick([null, 'new'] as const),
  }),
  'package.delete': (d, v) => idOf(d.pick(v.packages)),
  'package.save': d => ({ id: d.id(), name: d.word(), items: lines(d) }),
  'payment.correct': (d, v) => ({
    ...idOf(d.pick(v.payments, one => one.kind === 'payment')),
    replacement: d.oneIn(2) ? money(d, v) : undefined,
  }),
  'payment.record': (d, v) => ({
    ...money(d, v),
    invoiceId: liveInvoice(d, v).id,
  }),
  'payment.sendReceipt': (d, v) =>
    idOf(d.pick(v.payments, one => one.kind === 'payment')),
  'photo.add': (d, v) => ({
    id: d.id(),
    jobId: jobId(d, v),
    storagePath: '',
    width: 8,
    height: 6,
  }),
  'photo.delete': (d, v) => idOf(d.pick(v.photos)),
  'priceItem.delete': (d, v) => idOf(d.pick(v.priceItems)),
  'priceItem.save': d => lines(d)[0],
  'quote.accept': (d, v) => seen(sentQuote(d, v)),
  'quote.decline': (d, v) => ({ ...seen(sentQuote(d, v)), reason: d.word() }),
  'quote.delete': (d, v) => idOf(d.pick(v.quotes, one => !one.firstSentAt)),
  'quote.expire': (d, v) => idOf(sentQuote(d, v)),
  'quote.extend': (d, v) => ({
    ...idOf(sentQuote(d, v)),
    validUntil: day(d, v),
  }),
  'quote.save'(d, v) {
    const old =
      v.quotes.length && d.oneIn(2)
        ? d.pick(v.quotes, one => one.status !== 'accepted')
        : undefined;
    return {
      ...(old
        ? { ...seen(old), jobId: old.jobId }
        : { id: d.id(), jobId: jobId(d, v) }),
      validUntil: day(d, v),
      depositPct: d.pick([null, '20']),
      items: lines(d),
    };
  },
  'quote.send': (d, v) =>
    seen(d.pick(v.quotes, one => one.status !== 'accepted')),
  'survey.save': (d, v) => ({
    jobId: jobId(d, v),
    ...d.pick([
      { printWithQuote: true },
      { fromAccess: { floor: d.below(9), lift: false, parking: d.word() } },
    ]),
  }),
  'surveyItem.count': (d, v) => ({
    jobId: jobId(d, v),
    room: 'Lounge',
    name: 'Sofa',
    litres: 1400,
    by: d.pick([-1, 1, 2]),
  }),
  'surveyItem.update': (d, v) => ({
    ...idOf(d.pick(v.surveyItems)),
    ...d.pick([{ loaded: true }, { fragile: true }]),
  }),
  'template.save': d => ({ ...wording(d), enabled: d.oneIn(2) }),
  'unavailability.add': (d, v) => ({
    id: d.id(),
    memberId: d.pick(v.members).id,
    ...span(d, v),
  }),
  'unavailability.remove': (d, v) => idOf(d.pick(v.unavailabilities)),
  'vehicle.create': d => ({ id: d.id(), name: d.word() }),
  'vehicle.update': (d, v) => ({
    ...idOf(d.pick(v.vehicles)),
    active: !d.oneIn(3),
  }),
};

/** The edits that devices most often fight over come up this many times more. */
export const EXTRA_TURNS: Partial<Record<OperationType, number>> = {
  'business.update': 1,
  'job.assign': 5,
  'job.setStage': 6,
  'job.unassign': 2,
  'job.update': 5,
  'member.update': 1,
  'note.add': 7,
  'payment.record': 2,
  'photo.add': 2,
  'photo.delete': 1,
  'quote.save': 3,
};
