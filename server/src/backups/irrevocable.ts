import { deriveId } from '@vanbook/core/engine/deriveId';
import { serialOf } from '@vanbook/core/exports/issuedInvoices';
import type { RetiredNumber } from '@vanbook/core/records/billing';
import type { Business } from '@vanbook/core/records/business';
import { In, IsNull, Not, type EntityManager } from 'typeorm';
import { RECORD_ENTITIES, type StoredRow } from '../database/entities.ts';
import { SessionEntity, type Session } from '../database/entities/auth.ts';
import { CURRENT_SCHEMA, schemaOf } from '../database/schemaVersions.ts';

/** What a business has done that a restore must not undo, because people outside it already act on it. */
interface Irrevocable {
  business: Business;
  numbers: Pick<RetiredNumber, 'parentType' | 'number'>[];
  deactivatedIds: string[];
  endedSessions: Session[];
}

const { businesses, members, retiredNumbers } = RECORD_ENTITIES;

/** From the data that is about to be replaced. Entities cannot read it if this version has never migrated it. */
export async function readIrrevocable(
  manager: EntityManager,
): Promise<Irrevocable[]> {
  if ((await schemaOf(manager)).length < CURRENT_SCHEMA.length) return [];
  const found: Irrevocable[] = [];
  for (const business of await manager.find(businesses)) {
    const businessId = business.id;
    const deactivated = await manager.findBy(members, {
      businessId,
      active: false,
    });
    found.push({
      business,
      numbers: await manager.sql`
        SELECT 'quote' AS "parentType", "number" FROM "quotes" WHERE "businessId" = ${businessId}
        UNION SELECT 'invoice', "number" FROM "invoices" WHERE "businessId" = ${businessId}
        UNION SELECT "parentType", "number" FROM "retiredNumbers" WHERE "businessId" = ${businessId}`,
      deactivatedIds: deactivated.map(({ id }) => id),
      endedSessions: await manager.findBy(SessionEntity, {
        businessId,
        endedBecause: Not(IsNull()),
      }),
    });
  }
  return found;
}

async function retireLostNumbers(
  manager: EntityManager,
  { businessId, rev, ...restored }: StoredRow<'businesses'>,
  { business, numbers }: Irrevocable,
  now: string,
): Promise<void> {
  const last = {
    quote: restored.lastQuoteNumber,
    invoice: restored.lastInvoiceNumber,
  };
  for (const lost of numbers) {
    if (serialOf(lost.number) <= last[lost.parentType]) continue;
    await manager.insert(retiredNumbers, {
      ...lost,
      businessId,
      id: deriveId('lost number', lost.number),
      rev,
      actorName: 'a restore from backup',
      createdAt: now,
    });
  }
  await manager.update(
    businesses,
    { businessId },
    {
      lastQuoteNumber: Math.max(last.quote, business.lastQuoteNumber),
      lastInvoiceNumber: Math.max(last.invoice, business.lastInvoiceNumber),
    },
  );
}

/** Former owners stay active if whoever took over from them is not an owner in the backup. */
async function keepOut(
  manager: EntityManager,
  { business, deactivatedIds, endedSessions }: Irrevocable,
): Promise<void> {
  const team = { businessId: business.id, active: true };
  const anOwnerRemains = await manager.existsBy(members, {
    ...team,
    id: Not(In(deactivatedIds)),
    role: 'owner',
    authUserId: Not(IsNull()),
  });
  await manager.update(
    members,
    {
      ...team,
      id: In(deactivatedIds),
      ...(!anOwnerRemains && { role: Not('owner') }),
    },
    { active: false },
  );
  for (const { id, endedBecause } of endedSessions)
    await manager.update(SessionEntity, { id }, { endedBecause });
}

/** Every device pulls everything again after a restore, so these writes need no new revisions. */
export async function reapplyIrrevocable(
  manager: EntityManager,
  irrevocable: Irrevocable,
  now: string,
): Promise<void> {
  const { id, intakeKey } = irrevocable.business;
  const restored = await manager.findOneBy(businesses, { id });
  if (!restored) return;
  await manager.update(businesses, { id }, { intakeKey });
  await retireLostNumbers(manager, restored, irrevocable, now);
  await keepOut(manager, irrevocable);
}
