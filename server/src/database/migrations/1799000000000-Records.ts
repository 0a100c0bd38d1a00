import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTable, type TableOutline } from './createTable.ts';

const synced = (columns: string, indices: string[] = []): TableOutline => ({
  columns: `businessId id rev:bigint ${columns}`,
  key: 'businessId id',
  indices: ['businessId rev', ...indices],
});

const OUTLINES: Record<string, TableOutline> = {
  counters: {
    columns: 'businessId rev:bigint epoch memberEpochs tableRevs',
    key: 'businessId',
  },
  tombstones: {
    columns: 'businessId rev:bigint tableName rowId audience',
    key: 'businessId rev',
  },
  verdicts: {
    columns: 'businessId memberId id outcome',
    key: 'businessId memberId id',
    withoutRowid: true,
  },
  outboxPositions: {
    columns: 'businessId deviceId memberId seq:bigint',
    key: 'businessId deviceId memberId',
  },
  businesses: synced(
    `name currency timezone country taxRatePct defaultTerms
      reminderHoursBefore:bigint followUpHoursAfter:bigint
      crewCanQuote:boolean intakeKey trade usesVehicles:boolean
      usesSurveys:boolean volumeUnit legalName address email phone
      taxRegistered:boolean taxName taxNumber paymentInstructions
      paymentTermsDays:bigint quoteValidDays:bigint
      firstQuoteNumber:bigint firstInvoiceNumber:bigint
      lastQuoteNumber:bigint lastInvoiceNumber:bigint
      minimumMinutes:bigint roundingMinutes:bigint quoteNudgeDays:bigint?
      invoiceReminderDays:bigint? accountCode taxedTaxType untaxedTaxType
      createdAt`,
    ['intakeKey'],
  ),
  logos: synced('dataUri'),
  members: synced(
    'authUserId? name phone email role active:boolean colour invitedAt?',
    ['email', 'authUserId?'],
  ),
  unavailabilities: synced('memberId start end reason', [
    'businessId memberId',
  ]),
  vehicles: synced('name capacityM3? active:boolean'),
  templates: synced('kind channel body enabled:boolean'),
  priceItems: synced(
    'description unitPriceCents:bigint taxable:boolean hourly:boolean',
  ),
  packages: synced('name items'),
  householdItems: synced('room name litres:bigint hidden:boolean'),
  customers: synced(
    `name phone phoneKey email tags notes archived:boolean createdAt
      updatedAt`,
    ['businessId email', 'businessId phoneKey'],
  ),
  customerMerges: synced('intoId'),
  addresses: synced('customerId label line suburb postcode lat? lng?', [
    'businessId customerId',
  ]),
  jobs: synced(
    `customerId title stage lost:boolean lostAt? lostReason source
      fromAddressId? toAddressId? start? end? ongoing:boolean
      wasOngoing:boolean
     wasInvoiced:boolean instructions startedAt? completedAt?
      crewChanges createdAt updatedAt version:bigint`,
    ['businessId customerId', 'businessId end start', 'businessId ongoing'],
  ),
  assignments: synced('jobId memberId', [
    'businessId jobId',
    'businessId memberId',
  ]),
  vehicleAssignments: synced('jobId vehicleId', ['businessId jobId']),
  notes: synced('jobId authorId? body damage? createdAt', ['businessId jobId']),
  photos: synced(
    `jobId authorId? noteId? storagePath width:bigint height:bigint
      createdAt`,
    ['businessId jobId'],
  ),
  breaks: synced('jobId start end?', ['businessId jobId']),
  history: synced('jobId actorId? actorName kind text createdAt', [
    'businessId jobId',
  ]),
  surveys: synced('jobId fromAccess? toAccess? printWithQuote:boolean', [
    'businessId jobId',
  ]),
  surveyItems: synced(
    `jobId room name litres:bigint count:bigint fragile:boolean
      dismantle:boolean loaded:boolean createdAt`,
    ['businessId jobId'],
  ),
  signOffs: synced('jobId authorId? name signature createdAt', [
    'businessId jobId',
  ]),
  quotes: synced(
    `jobId number? taxRatePct subtotalCents:bigint taxCents:bigint
      totalCents:bigint revision:bigint particulars? sentAt? createdAt
      status authorId? terms validUntil depositPct? depositCents:bigint
      firstSentAt? decidedAt? decidedBy decidedOnline:boolean
      declineReason`,
    ['businessId jobId', 'businessId status', 'status validUntil'],
  ),
  invoices: synced(
    `jobId number? taxRatePct subtotalCents:bigint taxCents:bigint
      totalCents:bigint revision:bigint particulars? sentAt? createdAt
      quoteId status dueDate dueDateChosen:boolean paidCents:bigint
      replacesId? voidedAt?`,
    ['businessId jobId', 'businessId status'],
  ),
  lineItems: synced(
    `parentType parentId description qty unitPriceCents:bigint
      taxable:boolean hourly:boolean sort:bigint`,
    ['businessId parentId'],
  ),
  payments: synced(
    `invoiceId amountCents:bigint paidOn method kind correctsId?
      createdAt`,
    ['businessId invoiceId'],
  ),
  retiredNumbers: synced('parentType number actorName createdAt'),
  messages: synced(
    `groupId customerId? memberId? jobId? aboutId? authorId? channel
      direction kind status recipient subject body jobStart? sendAt dueAt?
      sentAt? attempts:bigint providerId? error?`,
    [
      'businessId jobId?',
      'businessId customerId?',
      'businessId memberId?',
      'businessId status',
      'dueAt?',
    ],
  ),
};

export class Records1799000000000 implements MigrationInterface {
  readonly name = 'Records1799000000000';

  async up(runner: QueryRunner): Promise<void> {
    for (const [name, outline] of Object.entries(OUTLINES))
      await createTable(runner, name, outline);
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const name of Object.keys(OUTLINES)) await runner.dropTable(name);
  }
}
