import type { Sql } from './Sqlite';

const FIRST_TABLES: Record<string, string> = {
  businesses: `name currency timezone country taxRatePct defaultTerms
    reminderHoursBefore followUpHoursAfter crewCanQuote intakeKey trade
    usesVehicles usesSurveys volumeUnit legalName address email phone
    taxRegistered taxName taxNumber paymentInstructions
    paymentTermsDays quoteValidDays firstQuoteNumber firstInvoiceNumber
    lastQuoteNumber lastInvoiceNumber minimumMinutes roundingMinutes
    quoteNudgeDays invoiceReminderDays accountCode taxedTaxType
    untaxedTaxType createdAt`,
  logos: 'dataUri',
  members:
    'businessId authUserId name phone email role active colour invitedAt',
  unavailabilities: 'memberId start end reason',
  vehicles: 'name capacityM3 active',
  templates: 'businessId kind channel body enabled',
  priceItems: 'description unitPriceCents taxable hourly',
  packages: 'name items',
  householdItems: 'room name litres hidden',
  customers: `businessId name phone phoneKey email tags notes archived createdAt
    updatedAt`,
  customerMerges: 'intoId',
  addresses: 'customerId label line suburb postcode lat lng',
  jobs: `businessId customerId title stage lost lostAt lostReason source
    fromAddressId toAddressId start end ongoing wasOngoing wasInvoiced instructions
    startedAt completedAt crewChanges createdAt updatedAt version`,
  assignments: 'jobId memberId',
  vehicleAssignments: 'jobId vehicleId',
  notes: 'jobId authorId body damage createdAt',
  photos: 'jobId authorId noteId storagePath width height createdAt',
  breaks: 'jobId start end',
  history: 'jobId actorId actorName kind text createdAt',
  surveys: 'jobId fromAccess toAccess printWithQuote',
  surveyItems:
    'jobId room name litres count fragile dismantle loaded createdAt',
  signOffs: 'jobId authorId name signature createdAt',
  quotes: `jobId number taxRatePct subtotalCents taxCents totalCents revision
    particulars sentAt createdAt status authorId terms validUntil
    depositPct depositCents firstSentAt decidedAt decidedBy
    decidedOnline declineReason`,
  invoices: `jobId number taxRatePct subtotalCents taxCents totalCents revision
    particulars sentAt createdAt quoteId status dueDate dueDateChosen
    paidCents replacesId voidedAt`,
  lineItems: `parentType parentId description qty unitPriceCents taxable hourly
    sort`,
  payments: 'invoiceId amountCents paidOn method kind correctsId createdAt',
  retiredNumbers: 'parentType number actorName createdAt',
  messages: `businessId groupId customerId memberId jobId aboutId authorId
    channel direction kind status recipient subject body jobStart sendAt
    dueAt sentAt attempts providerId error`,
};

const FIRST_INDEXES: Record<string, string[]> = {
  unavailabilities: ['memberId', 'end'],
  customers: ['email', 'phoneKey', 'archived', 'archived sortName search'],
  addresses: ['customerId search', 'search'],
  jobs: [
    'customerId',
    'end start',
    'ongoing',
    'lost stage updatedAt',
    'completedAt',
  ],
  assignments: ['jobId memberId', 'memberId jobId'],
  vehicleAssignments: ['jobId'],
  notes: ['jobId'],
  photos: ['jobId'],
  breaks: ['jobId'],
  history: ['jobId'],
  surveys: ['jobId'],
  surveyItems: ['jobId'],
  signOffs: ['jobId'],
  quotes: ['jobId', 'number', 'firstSentAt status validUntil'],
  invoices: ['jobId', 'number', 'status dueDate'],
  lineItems: ['parentId'],
  payments: ['invoiceId', 'paidOn'],
  messages: ['jobId', 'customerId', 'status direction sendAt'],
};

const list = (names: string): string =>
  names
    .split(/\s+/)
    .map(name => `"${name}"`)
    .join(', ');

const dropApostrophes = (table: string, column: string): string =>
  `UPDATE ${table} SET ${column} = replace(replace(replace(${column}, '''', ''), '‘', ''), '\`', '')
    WHERE ${column} GLOB '*[''‘\`]*'`;

/** Finds rows by any three letters or more of a column. */
function textIndex(table: string, column: string): string[] {
  const index = `${table}Text`;
  const add = `INSERT INTO ${index} (rowid, ${column}) VALUES (new.rowid, new.${column});`;
  const drop = `INSERT INTO ${index} (${index}, rowid, ${column}) VALUES ('delete', old.rowid, old.${column});`;
  return [
    `CREATE VIRTUAL TABLE ${index}
      USING fts5(${column}, content = ${table}, columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    // 'rebuild' would take the rows in another index's order, which is several times slower.
    `INSERT INTO ${index} (rowid, ${column}) SELECT rowid, ${column} FROM ${table} ORDER BY rowid`,
    `CREATE TRIGGER "${index} on INSERT" AFTER INSERT ON ${table} BEGIN ${add} END`,
    `CREATE TRIGGER "${index} on DELETE" AFTER DELETE ON ${table} BEGIN ${drop} END`,
    `CREATE TRIGGER "${index} on UPDATE" AFTER UPDATE OF ${column} ON ${table}
      WHEN old.${column} IS NOT new.${column} BEGIN ${drop} ${add} END`,
  ];
}

/** Numbered by position. One that adds synced tables or columns must also set the `cursor` state's version to '0', so that everything is pulled again. */
export const MIGRATIONS: string[][] = [
  [
    ...Object.entries(FIRST_TABLES).map(
      ([table, columns]) =>
        `CREATE TABLE ${table} (id PRIMARY KEY, ${list(columns)})`,
    ),
    'ALTER TABLE customers ADD sortName',
    'ALTER TABLE customers ADD search',
    'ALTER TABLE addresses ADD search',
    // Lets a search pass over the addresses when no suburb could match.
    'CREATE TABLE suburbs (suburb PRIMARY KEY) WITHOUT ROWID',
    ...['INSERT', 'UPDATE'].map(
      event => `CREATE TRIGGER "note suburb on ${event}" AFTER ${event} ON addresses
        WHEN NOT EXISTS (SELECT 1 FROM suburbs WHERE suburb = new.search)
        BEGIN INSERT INTO suburbs VALUES (new.search); END`,
    ),
    ...Object.entries(FIRST_INDEXES).flatMap(([table, indexes]) =>
      indexes.map(
        columns =>
          `CREATE INDEX "${table} ${columns}" ON ${table} (${list(columns)})`,
      ),
    ),
    // These hold few rows, so they cost a first sync next to nothing.
    `CREATE INDEX "tagged customers" ON customers (archived, sortName, tags) WHERE tags != '[]'`,
    `CREATE INDEX "failed messages" ON messages (status, direction, error = 'no contact', sendAt DESC)
      WHERE status = 'failed'`,
    'CREATE TABLE state (name PRIMARY KEY, value) WITHOUT ROWID',
    `CREATE TABLE outbox (seq INTEGER PRIMARY KEY AUTOINCREMENT, owner, id, op, jobId, createdAt,
      attempts DEFAULT 0, verdict, refusal)`,
    'CREATE TABLE serverCopies (id, tableName, copy, versionedBy, PRIMARY KEY (id, tableName)) WITHOUT ROWID',
    'CREATE TABLE gatheredPages (position INTEGER PRIMARY KEY, page)',
    'CREATE TABLE photoUploads (id PRIMARY KEY, owner, jobId, noteId, width, height, createdAt, refusal)',
    'CREATE TABLE rescuedRows (owner, tableName, id, copy, PRIMARY KEY (owner, tableName, id))',
    'CREATE TABLE notices (id PRIMARY KEY, jobId, title, body, createdAt, seen DEFAULT 0)',
    'CREATE TABLE formDrafts (name PRIMARY KEY, value)',
  ],
  [
    dropApostrophes('customers', 'sortName'),
    dropApostrophes('customers', 'search'),
    dropApostrophes('addresses', 'search'),
    ...textIndex('customers', 'search'),
    ...textIndex('invoices', 'number'),
  ],
];

/** Runs inside a transaction, so a failure leaves the database as it was. */
export async function migrate(sql: Sql): Promise<void> {
  const [found] = await sql<{ user_version: number }>('PRAGMA user_version');
  const version = found?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      'This device’s data was saved by a newer Vanbook. Update the app.',
    );
  }
  if (version === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(version).flat())
    await sql(statement);
  await sql(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
