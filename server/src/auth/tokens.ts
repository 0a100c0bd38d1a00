import { createHash, createHmac, randomBytes } from 'node:crypto';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { FastifyRequest } from 'fastify';

const SIGNED_OUT = {
  unauthorized: 'Sign in to continue.',
  signed_out: 'This device has been signed out. Sign in again to continue.',
  deactivated:
    'You are no longer on this team. Ask the owner if that is a mistake.',
};

export const signedOut = (
  code: keyof typeof SIGNED_OUT = 'unauthorized',
): Refusal => new Refusal(401, { code, message: SIGNED_OUT[code] });

/** A token is its session's id, a dot and 256 secret bits. */
export function sessionIdOf(token: string): string {
  const id = /^([\da-f-]{36})\.[\w-]{43}$/.exec(token)?.[1];
  if (!id) throw signedOut();
  return id;
}

export const newToken = (sessionId: string): string =>
  `${sessionId}.${randomBytes(32).toString('base64url')}`;

/** The same every time, and unknowable without the secret. */
export const deriveToken = (secret: Buffer, from: string): string =>
  `${sessionIdOf(from)}.${createHmac('sha256', secret).update(from).digest('base64url')}`;

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const tokenOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
