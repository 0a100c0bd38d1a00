import { Refusal, type RefusalBody } from '@vanbook/core/engine/Refusal';
import {
  REVOKED_CODES,
  signedInSchema,
  type SignedIn,
} from '@vanbook/core/protocol/auth';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@vanbook/core/protocol/sync';
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import { z } from 'zod';

export interface Tokens {
  sessionToken?: string;
  /** A browser has none: it holds this one as an HttpOnly cookie. */
  refreshToken?: string;
}

export interface ClientOptions {
  /** The server that issued the tokens. They are sent nowhere else. */
  server: string;
  tokens?: Tokens;
  onRefreshed?(signedIn: SignedIn): Promise<void> | void;
  /** No refresh can cure the 401. `revoked` says that someone ended the session on purpose. */
  onSignedOut?(revoked: boolean): void;
  /** How many milliseconds the server's clock was ahead of the device's, when last heard. */
  clockOffset?: number;
  onClockCorrected?(clockOffset: number): void;
  http?: CreateAxiosDefaults;
}

/** No answer came, or one that was not the server's, such as a Wi-Fi sign-in page or a proxy's error. */
export class Unreachable extends Error {
  constructor() {
    super("Can't reach the server");
  }
}

const refusalSchema = z.looseObject({ code: z.string(), message: z.string() });
const TIMEOUT_MS = 30_000;
/** The Date header counts whole seconds and takes time to arrive, so a smaller difference means nothing. */
const CLOCK_TOLERANCE_MS = 30_000;

export const isUnauthorized = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status === 401;

/** All calls to one server. An answer is checked against its schema; the server's "no" is thrown as a `Refusal`. */
export class ServerClient {
  readonly server: string;
  private readonly options: ClientOptions;
  private readonly http: AxiosInstance;
  private tokens: Tokens;
  private refreshing?: Promise<SignedIn>;
  private clockOffset: number;

  constructor(options: ClientOptions) {
    this.options = options;
    this.server = options.server;
    this.tokens = options.tokens ?? {};
    this.clockOffset = options.clockOffset ?? 0;
    this.http = axios.create({
      baseURL: options.server,
      allowAbsoluteUrls: false,
      maxRedirects: 0,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION },
      ...options.http,
    });
  }

  /** The time by the server's clock, as near as is known. */
  now(): string {
    return new Date(Date.now() + this.clockOffset).toISOString();
  }

  async sessionToken(): Promise<string> {
    return this.tokens.sessionToken ?? (await this.refresh()).sessionToken;
  }

  /** A call that needs no sign-in. */
  async ask<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const { status, data } = await this.send(request);
    if (status < 300) {
      const answer = schema.safeParse(data);
      if (answer.success) return answer.data;
    } else if (refusalSchema.safeParse(data).success) {
      throw new Refusal(status, data as RefusalBody);
    } else if (request.responseType && status < 500) {
      // The body was read as the file that was asked for.
      throw new Refusal(status, {
        code: 'refused',
        message: 'The server would not send this file.',
      });
    }
    throw new Unreachable();
  }

  /** A signed-in call. An expired token is refreshed, and the call made again. */
  async call<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const askWith = (token: string): Promise<T> =>
      this.ask(schema, {
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
      });
    const token = await this.sessionToken();
    try {
      return await askWith(token);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (this.tokens.sessionToken === token) await this.refresh(error);
      return askWith(await this.sessionToken());
    }
  }

  /** Callers that come together share one refresh. */
  refresh(cause?: Refusal): Promise<SignedIn> {
    this.refreshing ??= this.renewTokens(cause).finally(() => {
      this.refreshing = undefined;
    });
    return this.refreshing;
  }

  private async renewTokens(cause?: Refusal): Promise<SignedIn> {
    const revoked = (refusal: Refusal): boolean =>
      REVOKED_CODES.some(code => code === refusal.body.code);
    try {
      if (cause && revoked(cause)) throw cause;
      const data = { refreshToken: this.tokens.refreshToken };
      const signedIn = await this.ask(signedInSchema, {
        method: 'POST',
        url: '/auth/refresh',
        data,
      });
      // Kept before they are used, because using them retires the old refresh token.
      await this.options.onRefreshed?.(signedIn);
      this.tokens = signedIn;
      return signedIn;
    } catch (error) {
      if (isUnauthorized(error)) this.options.onSignedOut?.(revoked(error));
      throw error;
    }
  }

  private async send(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    const response = await this.http.request(request).catch(() => undefined);
    if (!response?.headers[PROTOCOL_HEADER]) throw new Unreachable();
    // A file may come from a cache, with the date on which it was first sent.
    if (!request.responseType) {
      const offset = Date.parse(response.headers.date) - Date.now();
      // Following every small difference would let a later edit bear an earlier time.
      if (Math.abs(offset - this.clockOffset) > CLOCK_TOLERANCE_MS) {
        this.clockOffset = offset;
        this.options.onClockCorrected?.(offset);
      }
    }
    return response;
  }
}
