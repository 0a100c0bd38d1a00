import { randomUUID } from 'node:crypto';
import { Controller, HttpCode, Post, Req } from '@nestjs/common';
import { deriveId } from '@vanbook/core/engine/deriveId';
import { answerOf, type Outcome } from '@vanbook/core/engine/runOperation';
import { validate } from '@vanbook/core/engine/validate';
import {
  OPERATION_ROUTES,
  type RoutedType,
} from '@vanbook/core/protocol/operationRoutes';
import { deliverySchema } from '@vanbook/core/protocol/sync';
import { id as idSchema } from '@vanbook/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Caller, type MemberCaller } from '../auth/Caller.ts';
import { Verdicts } from './Verdicts.ts';

type Request = FastifyRequest<{ Params: { id: string } }>;

const fieldsSchema = z.record(z.string(), z.unknown(), 'Send a JSON object.');

function operationIdOf({ headers }: Request): string {
  const key = headers['idempotency-key'];
  if (!key) return randomUUID();
  return (
    idSchema.safeParse(key).data ?? deriveId('idempotency key', String(key))
  );
}

/** Operations under addresses of their own. */
@Controller()
export class OperationRoutes {
  constructor(private readonly verdicts: Verdicts) {}

  @Post(OPERATION_ROUTES['job.setStage'].path)
  @HttpCode(200)
  setStage(
    @Caller() caller: MemberCaller,
    @Req() request: Request,
  ): Promise<object> {
    return this.judge('job.setStage', caller, request);
  }

  @Post(OPERATION_ROUTES['job.assign'].path)
  @HttpCode(200)
  assign(
    @Caller() caller: MemberCaller,
    @Req() request: Request,
  ): Promise<object> {
    return this.judge('job.assign', caller, request);
  }

  @Post(OPERATION_ROUTES['quote.send'].path)
  @HttpCode(200)
  sendQuote(
    @Caller() caller: MemberCaller,
    @Req() request: Request,
  ): Promise<object> {
    return this.judge('quote.send', caller, request);
  }

  @Post(OPERATION_ROUTES['quote.accept'].path)
  @HttpCode(200)
  acceptQuote(
    @Caller() caller: MemberCaller,
    @Req() request: Request,
  ): Promise<object> {
    return this.judge('quote.accept', caller, request);
  }

  @Post(OPERATION_ROUTES['invoice.send'].path)
  @HttpCode(200)
  sendInvoice(
    @Caller() caller: MemberCaller,
    @Req() request: Request,
  ): Promise<object> {
    return this.judge('invoice.send', caller, request);
  }

  @Post(OPERATION_ROUTES['payment.record'].path)
  @HttpCode(200)
  recordPayment(
    @Caller() caller: MemberCaller,
    @Req() request: Request,
  ): Promise<object> {
    return this.judge('payment.record', caller, request);
  }

  private async judge(
    type: RoutedType,
    caller: MemberCaller,
    request: Request,
  ): Promise<object> {
    const body = validate(fieldsSchema, request.body ?? {});
    const id = operationIdOf(request);
    const delivery = validate(deliverySchema, body);
    // A payment posted with no id of its own takes the operation's.
    const args = {
      id,
      ...body,
      [OPERATION_ROUTES[type].subject]: request.params.id,
    };
    const [outcome] = await this.verdicts.judge(caller, [
      { ...delivery, id, type, args },
    ]);
    return answerOf(outcome as Outcome);
  }
}
