import { changesTo, differIn, type Change } from '@vanbook/core/engine/changes';
import type { Member } from '@vanbook/core/records/team';
import type { GivenNumber } from '@vanbook/core/rules/lostNumbers';
import type { EntityManager } from 'typeorm';
import type { Session } from '../database/entities/auth.ts';
import { CURRENT_SCHEMA, schemaOf } from '../database/schemaVersions.ts';

/** Something that a restore must not undo, because people outside the business already act on it. */
export type Irrevocable =
  | ({ kind: 'number'; businessId: string } & GivenNumber)
  | ({ kind: 'member' } & Pick<Member, 'businessId' | 'id' | 'role' | 'active'>)
  | ({ kind: 'session' } & Pick<Session, 'id' | 'endedBecause'>)
  | { kind: 'intakeKey'; businessId: string; intakeKey: string }
  | {
      kind: 'calendarLink';
      businessId: string;
      memberId: string;
      secret: string | null;
    };

/** Those among one commit's changes. */
export function irrevocablesAmong(
  businessId: string,
  changes: readonly Change[],
): Irrevocable[] {
  const found: Irrevocable[] = [];
  for (const parentType of ['quote', 'invoice'] as const) {
    for (const { before, after } of changesTo(changes, `${parentType}s`)) {
      if (after?.number && !before?.number)
        found.push({
          kind: 'number',
          businessId,
          parentType,
          number: after.number,
        });
    }
  }
  for (const { after } of changesTo(changes, 'retiredNumbers')) {
    if (!after) continue;
    const { parentType, number } = after;
    found.push({ kind: 'number', businessId, parentType, number });
  }
  for (const { before, after } of changesTo(changes, 'members')) {
    if (!before || !after || !differIn(['role', 'active'], before, after))
      continue;
    const { id, role, active } = after;
    found.push({ kind: 'member', businessId, id, role, active });
  }
  for (const { before, after } of changesTo(changes, 'businesses')) {
    if (before && after && before.intakeKey !== after.intakeKey)
      found.push({ kind: 'intakeKey', businessId, intakeKey: after.intakeKey });
  }
  return found;
}

const AS_STORED: [Irrevocable['kind'], string][] = [
  ['number', `"businessId", 'quote' AS "parentType", "number" FROM "quotes"`],
  [
    'number',
    `"businessId", 'invoice' AS "parentType", "number" FROM "invoices"`,
  ],
  ['number', '"businessId", "parentType", "number" FROM "retiredNumbers"'],
  ['member', '"businessId", "id", "role", "active" FROM "members"'],
  [
    'session',
    '"id", "endedBecause" FROM "sessions" WHERE "endedBecause" IS NOT NULL',
  ],
  ['intakeKey', '"businessId", "intakeKey" FROM "businesses"'],
  [
    'calendarLink',
    `m."businessId", m."id" AS "memberId", f."secret" FROM "members" m
     LEFT JOIN "calendarFeeds" f ON f."businessId" = m."businessId" AND f."memberId" = m."id"`,
  ],
];

/** Those in data that is about to be replaced, which may be ahead of the journal. None, if this version has never migrated it. */
export async function irrevocablesStored(
  manager: EntityManager,
): Promise<Irrevocable[]> {
  if ((await schemaOf(manager)).length < CURRENT_SCHEMA.length) return [];
  const found: Irrevocable[][] = [];
  for (const [kind, rest] of AS_STORED)
    found.push(await manager.query(`SELECT '${kind}' AS "kind", ${rest}`));
  return found.flat();
}
