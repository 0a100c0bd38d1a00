import { randomUUID } from 'node:crypto';
import type { ArgsOf, OperationType } from '@vanbook/core/operations/catalogue';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import type { Role } from '@vanbook/core/records/team';
import type { NewBusiness } from '@vanbook/core/rules/newBusiness';
import type { Mailbox } from './mail.ts';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, otherwise text. */
  body: any;
  bytes: Buffer;
}

type HeaderMap = Record<string, string>;
export type Rows = { [T in Table]: Row<T>[] };

export const BUSINESS = {
  name: 'Kestrel Removals',
  ownerName: 'Olive Owner',
  currency: 'AUD',
  timezone: 'Australia/Sydney',
  country: 'AU',
  taxRatePct: '10',
  defaultTerms: 'Payment is due within seven days.',
};

export const anEmail = (name = 'person') =>
  `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** The body of an answer that must be a success. */
export function ok({ status, body }: Pick<Answer, 'status' | 'body'>) {
  if (status !== 200)
    throw new Error(`Expected 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A server as seen from outside, wherever it runs. Its own calls carry no token. */
export class Site {
  url: string;
  readonly mail: Mailbox;

  constructor(url: string, mail: Mailbox) {
    this.url = url;
    this.mail = mail;
  }

  /** Strings, bytes and forms are sent as they are, and anything else as JSON. */
  async request(
    method: string,
    path: string,
    body?: any,
    headers: HeaderMap = {},
  ): Promise<Answer> {
    const raw =
      body === undefined ||
      typeof body === 'string' ||
      ArrayBuffer.isView(body) ||
      body instanceof FormData ||
      body instanceof URLSearchParams;
    const response = await fetch(new URL(path, this.url), {
      method,
      redirect: 'manual',
      headers: raw
        ? headers
        : { 'content-type': 'application/json', ...headers },
      body: raw ? (body as string) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      bytes.length &&
      response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  get(path: string, headers?: HeaderMap) {
    return this.request('GET', path, undefined, headers);
  }

  post(path: string, body: unknown = {}, headers?: HeaderMap) {
    return this.request('POST', path, body, headers);
  }

  /** Signs in by emailed code, as on a new device. */
  async signIn(email = anEmail(), deviceName?: string) {
    ok(await this.post('/auth/email/request', { email }));
    const code = await this.mail.code(email);
    const signedIn = ok(
      await this.post('/auth/email/verify', { email, code, deviceName }),
    );
    return Object.assign(new Client(this, email), signedIn) as Client;
  }

  /** The owner of a new business: in Sydney, with 10% tax, unless told otherwise. */
  async signUp({
    email = anEmail('owner'),
    ...business
  }: Partial<NewBusiness> & { email?: string } = {}) {
    const owner = await this.signIn(email);
    return Object.assign(
      owner,
      ok(await owner.post('/businesses', { ...BUSINESS, ...business })),
    ) as Client;
  }
}

/** One signed-in device. It refreshes its token when the clock has moved past it. */
export class Client {
  site: Site;
  readonly email: string;
  sessionToken = '';
  refreshToken = '';
  authUserId = '';
  businessId = '';
  memberId = '';

  constructor(site: Site, email: string) {
    this.site = site;
    this.email = email;
  }

  async request(
    method: string,
    path: string,
    body?: unknown,
    headers?: HeaderMap,
  ) {
    const send = () =>
      this.site.request(method, path, body, {
        authorization: `Bearer ${this.sessionToken}`,
        ...headers,
      });
    const { refreshToken } = this;
    const answer = await send();
    if (answer.body?.code !== 'unauthorized') return answer;
    const refreshed = await this.site.post('/auth/refresh', { refreshToken });
    if (refreshed.status !== 200) return answer;
    Object.assign(this, refreshed.body);
    return send();
  }

  get(path: string, headers?: HeaderMap) {
    return this.request('GET', path, undefined, headers);
  }

  post(path: string, body: unknown = {}, headers?: HeaderMap) {
    return this.request('POST', path, body, headers);
  }

  /** One batch. Gives each operation's `{ id, status, ...body }`. */
  async ops(
    ops: { type: string; args?: unknown; [extra: string]: unknown }[],
  ): Promise<any[]> {
    return ok(
      await this.post('/outbox', {
        ops: ops.map(op => ({ id: randomUUID(), ...op })),
      }),
    ).results;
  }

  /** An operation that may be refused. `delivery` is its `id`, `at`, `after` and so on. */
  async op(type: string, args: unknown, delivery: object = {}) {
    return (await this.ops([{ type, args, ...delivery }]))[0];
  }

  /** An operation that must succeed. */
  async must<T extends OperationType>(type: T, args: ArgsOf<T>) {
    const result = await this.op(type, args);
    if (result.status !== 200)
      throw new Error(`${type} was refused: ${JSON.stringify(result)}`);
    return result;
  }

  /** `must`, for an operation that makes a row. Gives the new id. */
  async create<T extends OperationType>(
    type: T,
    args: Omit<ArgsOf<T>, 'id'>,
  ): Promise<string> {
    const row = { id: randomUUID(), ...args };
    await this.must(type, row as ArgsOf<T>);
    return row.id;
  }

  /** All that a fresh sign-in would hold, with the cursor after the last page. */
  async sync() {
    const held = new Map(TABLES.map(table => [table, new Map<string, Row>()]));
    let page = ok(await this.get('/sync?since=0'));
    for (;;) {
      for (const [table, rows] of held) {
        if (page.reset) rows.clear();
        for (const id of page.removed[table] ?? []) rows.delete(id);
        for (const row of page.changes[table] ?? []) rows.set(row.id, row);
      }
      if (!page.more) break;
      page = ok(
        await this.get(
          `/sync?${new URLSearchParams({ since: page.version, epoch: page.epoch })}`,
        ),
      );
    }
    const tables = Object.fromEntries(
      [...held].map(([table, rows]) => [table, [...rows.values()]]),
    ) as Rows;
    return {
      ...tables,
      version: page.version as string,
      epoch: page.epoch as string,
    };
  }

  async row<T extends Table>(table: T, id: string) {
    const rows: Rows = await this.sync();
    return rows[table].find(row => row.id === id)!;
  }

  /** Invites someone, and signs them in. */
  async invite(
    role: Role,
    { name = `Sam ${role}`, email = anEmail(role), phone = '' } = {},
  ) {
    await this.create('member.invite', { name, email, role, phone });
    return this.site.signIn(email);
  }
}
