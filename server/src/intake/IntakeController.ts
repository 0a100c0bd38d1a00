import { randomUUID } from 'node:crypto';
import {
  Controller,
  Get,
  Options,
  Post,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Caller, Public, Roles, type MemberCaller } from '../auth/Caller.ts';
import { CallerNetwork } from '../http/origin.ts';
import { RateLimits } from '../http/RateLimits.ts';
import { sendFrameablePage } from '../http/sendPage.ts';
import { OperationRunner } from '../sync/OperationRunner.ts';
import { enquiryPage, refusalPage, thankYouPage } from './enquiryPages.ts';
import { Intake } from './Intake.ts';
import { newIntakeKey } from './intakeKey.ts';
import { postedBody } from './postedBody.ts';
import { readForm } from './readForm.ts';

const FROM_ONE_CALLER = {
  what: 'enquiries from this address',
  count: 100,
  minutes: 5,
};
const FOR_ONE_KEY = { what: 'enquiries', count: 2000, minutes: 60 };

const WRONG_KEY = new Refusal(403, {
  code: 'wrong_key',
  message:
    'This enquiry form’s key is wrong or has been replaced. Please contact the business directly.',
});

/** Any website may post here: the key is no secret, and the answer tells nothing. */
const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'POST',
  'access-control-allow-headers': 'content-type',
};

@Controller('intake')
export class IntakeController {
  constructor(
    private readonly intake: Intake,
    private readonly limits: RateLimits,
    private readonly runner: OperationRunner,
  ) {}

  @Public()
  @Get()
  async page(
    @Query('key') key: unknown,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    const business = await this.intake.businessWithKey(key);
    return business
      ? sendFrameablePage(
          reply,
          200,
          enquiryPage(business, { submission: randomUUID() }),
        )
      : sendFrameablePage(reply, 404, refusalPage(WRONG_KEY.body));
  }

  @Public()
  @Options()
  preflight(@Res() reply: FastifyReply): FastifyReply {
    return reply.status(204).headers(CORS).send();
  }

  @Public()
  @Post()
  async take(
    @Query('key') key: unknown,
    @CallerNetwork() network: string,
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    reply.headers(CORS);
    const { headers } = request;
    const body = await postedBody(request);
    const form = Buffer.isBuffer(body) ? undefined : readForm(body);
    const business = await this.intake.businessWithKey(key || form?.key);
    try {
      if (!business) throw WRONG_KEY;
      await this.limits.spend(FROM_ONE_CALLER, network + business.intakeKey);
      await this.limits.spend(FOR_ONE_KEY, business.intakeKey);
      await (form
        ? this.intake.takeForm(business, form)
        : this.intake.takeEmail(business, body as Buffer));
    } catch (error) {
      if (!(error instanceof Refusal) || !headers.accept?.includes('text/html'))
        throw error;
      const filled = {
        submission: randomUUID(),
        typed: form?.enquiry,
        problem: error.body,
      };
      return sendFrameablePage(
        reply,
        error.status,
        business ? enquiryPage(business, filled) : refusalPage(error.body),
      );
    }
    const fromPage =
      headers['content-type']?.includes('form') &&
      !headers.accept?.includes('json');
    return fromPage
      ? sendFrameablePage(reply, 200, thankYouPage(business))
      : reply.send({ received: true });
  }

  @Roles('owner')
  @Post('key')
  async replaceKey(
    @Caller() { businessId, memberId }: MemberCaller,
  ): Promise<{ intakeKey: string }> {
    const args = { intakeKey: newIntakeKey() };
    await this.runner.run(
      businessId,
      { memberId },
      { type: 'business.setIntakeKey', args },
    );
    return args;
  }
}
