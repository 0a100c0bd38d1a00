import { setImmediate as giveWay } from 'node:timers/promises';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { validate } from '@vanbook/core/engine/validate';
import { writePackedPage } from '@vanbook/core/protocol/packedRows';
import {
  queuedOperationSchema,
  type OutboxAnswer,
  type QueuedOperation,
  type SyncPage,
} from '@vanbook/core/protocol/sync';
import { LIMITS } from '@vanbook/core/rules/limits';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Caller, type MemberCaller } from '../auth/Caller.ts';
import { BodyLimit } from '../http/bodyLimit.ts';
import { pullQuerySchema, Pulls } from './Pulls.ts';
import { Verdicts } from './Verdicts.ts';

/** Holds a full batch of the longest notes. */
const MOST_BATCH_BYTES = 16 * 1024 * 1024;

const batchSchema = z.object({
  ops: z.array(z.looseObject({ id: z.string().max(100) })),
});

/** A malformed operation gets its own 400, and holds up none of the others. */
function readOperation(given: unknown): QueuedOperation | Refusal {
  try {
    return validate(queuedOperationSchema, given);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

@Controller()
export class SyncController {
  constructor(
    private readonly pulls: Pulls,
    private readonly verdicts: Verdicts,
  ) {}

  @Get('sync')
  async pull(
    @Caller() caller: MemberCaller,
    @Query() query: unknown,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<SyncPage | Buffer> {
    const asked = validate(pullQuerySchema, query);
    const page = await this.pulls.page(caller, asked);
    if (!asked.packed) return page;
    reply.type('text/plain; charset=utf-8');
    return Buffer.from(writePackedPage(page));
  }

  @Post('outbox')
  @BodyLimit(MOST_BATCH_BYTES)
  @HttpCode(200)
  async replay(
    @Caller() caller: MemberCaller,
    @Body() body: unknown,
  ): Promise<OutboxAnswer> {
    const { ops } = validate(batchSchema, body);
    if (ops.length > LIMITS.operationsPerBatch) {
      throw new Refusal(413, {
        code: 'too_many_operations',
        message: `Send at most ${LIMITS.operationsPerBatch} operations at a time.`,
      });
    }
    const read = ops.map(readOperation);
    const wellFormed = read.filter(
      (op): op is QueuedOperation => !(op instanceof Refusal),
    );
    const outcomes = (await this.verdicts.judge(caller, wellFormed)).values();
    // Colleagues are told first, since the caller's screen already shows the edits.
    await giveWay();
    return {
      results: ops.map(({ id }, index) => {
        const op = read[index];
        const outcome = op instanceof Refusal ? op : outcomes.next().value;
        const result: Record<string, unknown> = {};
        return Object.assign(result, outcome?.body, {
          id,
          status: Number(outcome?.status),
        });
      }),
    };
  }
}
