import type { REVOKED_CODES } from '@vanbook/core/protocol/auth';
import { EntitySchema } from 'typeorm';

const key = { type: 'text', primary: true } as const;
const text = { type: 'text' } as const;
const optional = { type: 'text', nullable: true } as const;

/** Someone who has proved that an email address is theirs. Their id is a member's `authUserId`. */
export interface Person {
  id: string;
  email: string;
}

export const PersonEntity = new EntitySchema<Person>({
  name: 'people',
  tableName: 'people',
  columns: { id: key, email: text },
  indices: [{ name: 'people_email', columns: ['email'], unique: true }],
});

export interface SignInCode {
  email: string;
  /** Kept apart, so that asking for an email does not replace a code from `vanbook signin-code`. */
  askedBy: 'person' | 'operator';
  codeHash: string;
  expiresAt: string;
  triesLeft: number;
}

export const SignInCodeEntity = new EntitySchema<SignInCode>({
  name: 'signInCodes',
  tableName: 'signInCodes',
  columns: {
    email: key,
    askedBy: key,
    codeHash: text,
    expiresAt: text,
    triesLeft: { type: 'bigint' },
  },
});

/** One person signed in on one device. */
export interface Session {
  id: string;
  authUserId: string;
  /** Set once. A device's cache belongs to one membership, so a session never moves to another. */
  businessId: string | null;
  memberId: string | null;
  name: string;
  tokenHash: string;
  refreshHash: string;
  /** The token before the last refresh, which is presented again if that answer was lost. */
  previousRefreshHash: string | null;
  createdAt: string;
  refreshedAt: string;
  endedBecause: (typeof REVOKED_CODES)[number] | null;
}

export const SessionEntity = new EntitySchema<Session>({
  name: 'sessions',
  tableName: 'sessions',
  columns: {
    id: key,
    authUserId: text,
    businessId: optional,
    memberId: optional,
    name: text,
    tokenHash: text,
    refreshHash: text,
    previousRefreshHash: optional,
    createdAt: text,
    refreshedAt: text,
    endedBecause: optional,
  },
  indices: [{ name: 'sessions_authUserId', columns: ['authUserId'] }],
});

export interface RateCount {
  /** A keyed hash of the limit and its subject, so that no caller's address is stored. */
  id: string;
  count: number;
  resetsAt: string;
}

export const RateCountEntity = new EntitySchema<RateCount>({
  name: 'rateCounts',
  tableName: 'rateCounts',
  columns: {
    id: { type: 'text', primary: true },
    count: { type: 'bigint' },
    resetsAt: { type: 'text' },
  },
});

/** The one row that says which key this database goes with. */
export interface KeyRecord {
  id: 'key';
  fingerprint: string;
  /** When the operator said that they have a copy. */
  savedAt: string | null;
}

export const KeyRecordEntity = new EntitySchema<KeyRecord>({
  name: 'keyRecord',
  tableName: 'keyRecord',
  columns: { id: key, fingerprint: text, savedAt: optional },
});
