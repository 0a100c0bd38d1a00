import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { Refusal, type RefusalBody } from '@vanbook/core/engine/Refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { logFailure } from '../config/log.ts';
import { DISK_FULL } from '../files/diskFull.ts';
import { TooFast } from './TooFast.ts';

const BODIES = {
  400: {
    code: 'malformed',
    message:
      'The request could not be read. Check its address, and that its body is valid JSON.',
  },
  404: { code: 'not_found', message: 'There is nothing at this address.' },
  413: {
    code: 'too_big',
    message:
      'That is too much to send at once. Send a smaller file, or fewer edits.',
  },
  415: {
    code: 'unsupported_type',
    message:
      'This address does not take that kind of content. Check the Content-Type header.',
  },
  500: {
    code: 'server_error',
    message: 'Something went wrong on the server. Try again in a moment.',
  },
  507: {
    code: 'disk_full',
    message:
      'The server’s disk is full, so this was not saved. Ask whoever runs the server to free some space, then try again.',
  },
} satisfies Record<number, RefusalBody>;
type Status = keyof typeof BODIES;

function statusOf(error: unknown): Status {
  const { code = '', statusCode = 500 } = Object(error) as {
    code?: string;
    statusCode?: number;
  };
  if (DISK_FULL.includes(code)) return 507;
  const status =
    error instanceof HttpException ? error.getStatus() : statusCode;
  if (status in BODIES) return status as Status;
  return status < 500 ? 400 : 500;
}

/** Only a refusal speaks for itself. Any other error's message may quote a query, a path or a customer. */
export function answerError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.type('application/json').removeHeader('content-disposition');
  if (error instanceof Refusal) {
    if (error instanceof TooFast) reply.header('retry-after', error.seconds);
    reply.status(error.status).send(error.body);
    return;
  }
  const status = statusOf(error);
  // The route's pattern, since the address itself may hold a secret.
  if (status >= 500)
    logFailure(`${request.method} ${request.routeOptions.url}`, error);
  reply.status(status).send(BODIES[status]);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    answerError(error, http.getRequest(), http.getResponse());
  }
}
