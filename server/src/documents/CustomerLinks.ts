import { createHmac, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/Settings.ts';

const CUSTOMER_KINDS = ['quote', 'invoice', 'receipt'] as const;
export type CustomerKind = (typeof CUSTOMER_KINDS)[number];

export interface LinkTarget {
  businessId: string;
  kind: CustomerKind;
  /** For a receipt, the payment's. */
  id: string;
}

/** Two ids and their seal, of 16 bytes each. */
const SECRET = /^[\w-]{64}$/;

const uuidOf = (bytes: Buffer): string =>
  bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** A link names its document and is sealed with the server's key, so none is stored and none can be guessed. */
@Injectable()
export class CustomerLinks {
  private readonly key: Buffer;

  constructor(private readonly settings: Settings) {
    this.key = settings.keyFor('customer links');
  }

  urlOf(businessId: string, kind: CustomerKind, id: string): string {
    const ids = Buffer.from((businessId + id).replaceAll('-', ''), 'hex');
    const secret = Buffer.concat([ids, this.seal(kind, ids)]).toString(
      'base64url',
    );
    return `${this.settings.publicUrl}/view/${kind}/${secret}`;
  }

  targetOf(givenKind: string, secret: string): LinkTarget | undefined {
    const kind = CUSTOMER_KINDS.find(known => known === givenKind);
    if (!kind || !SECRET.test(secret)) return undefined;
    const bytes = Buffer.from(secret, 'base64url');
    const ids = bytes.subarray(0, 32);
    if (!timingSafeEqual(bytes.subarray(32), this.seal(kind, ids)))
      return undefined;
    return {
      kind,
      businessId: uuidOf(ids.subarray(0, 16)),
      id: uuidOf(ids.subarray(16)),
    };
  }

  private seal(kind: CustomerKind, ids: Buffer): Buffer {
    return createHmac('sha256', this.key)
      .update(ids)
      .update(kind)
      .digest()
      .subarray(0, 16);
  }
}
