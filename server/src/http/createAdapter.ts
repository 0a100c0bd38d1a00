import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import serveFiles from '@fastify/static';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@vanbook/core/protocol/sync';
import type { FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Clock } from '../config/Clock.ts';
import type { Settings } from '../config/Settings.ts';
import { applyBodyLimit, DEFAULT_BODY_LIMIT } from './bodyLimit.ts';
import { answerError } from './ErrorFilter.ts';

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  // SQLite runs as WebAssembly, in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'"],
  connectSrc: ["'self'", 'blob:', 'data:'],
  // The preview of a PDF.
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  manifestSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

// Fastify's own plugin would build this again for every request.
const addSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

function protocolRefusal({ headers }: FastifyRequest): Refusal | undefined {
  const theirs = Number(headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION);
  if (theirs === PROTOCOL_VERSION) return undefined;
  return new Refusal(426, {
    code: 'upgrade_required',
    message:
      theirs > PROTOCOL_VERSION
        ? 'This app is newer than the server. Ask whoever runs the server to update it. Your unsent work is kept.'
        : 'This app is too old for the server. Update the app. Your unsent work is kept.',
  });
}

/** Many clients label every request as JSON, even one with no body. */
function allowEmptyJson(adapter: FastifyAdapter): void {
  const parse = adapter.getInstance().getDefaultJsonParser('error', 'error');
  adapter.useBodyParser('application/json', false, {}, (request, body, done) =>
    body.length ? parse(request, body.toString(), done) : done(null, {}),
  );
}

/** Fastify, with what applies to every route. */
export async function createAdapter(
  settings: Settings,
  clock: Clock,
  webDir: string,
): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT,
    requestTimeout: 5 * 60_000,
    trustProxy: settings.trustedProxies,
    // It is for Nest's middleware, of which there is none.
    skipMiddie: true,
    frameworkErrors: answerError,
    routerOptions: { maxParamLength: 500 },
  });
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, error =>
      done(error as Error | undefined),
    ),
  );
  await fastify.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1, chunkSize: 64 * 1024 },
    threshold: 4096,
    globalDecompression: false,
  });
  await fastify.register(cookie);
  await fastify.register(multipart);
  await fastify.register(serveFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  allowEmptyJson(adapter);
  fastify.addHook('onRoute', applyBodyLimit);
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    // Devices correct their clocks by this.
    reply.header('date', new Date(clock.now()).toUTCString());
    reply.header(PROTOCOL_HEADER, PROTOCOL_VERSION);
    done(protocolRefusal(request));
  });
  // Nest answers a POST with 201. Here a replay answers as the first call did, so every success is 200.
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.statusCode === 201) reply.status(200);
    done();
  });
  return adapter;
}
