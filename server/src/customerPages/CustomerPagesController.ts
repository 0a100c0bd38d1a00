import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Res,
  UseFilters,
} from '@nestjs/common';
import { notFound, Refusal } from '@vanbook/core/engine/Refusal';
import { validate } from '@vanbook/core/engine/validate';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/Caller.ts';
import { Clock } from '../config/Clock.ts';
import { CustomerLinks, type LinkTarget } from '../documents/CustomerLinks.ts';
import { PdfPress } from '../documents/PdfPress.ts';
import { BodyLimit } from '../http/bodyLimit.ts';
import { RateLimits } from '../http/RateLimits.ts';
import { sendPage } from '../http/sendPage.ts';
import { Ledger } from '../sync/Ledger.ts';
import { OperationRunner } from '../sync/OperationRunner.ts';
import { answerSchema } from './answerForms.ts';
import { customerPage } from './customerPage.ts';
import { customerView, type CustomerView } from './customerView.ts';
import { RefusalPage } from './RefusalPage.ts';

interface Link {
  kind: string;
  secret: string;
}

const DOWNLOADS = { what: 'downloads', count: 30, minutes: 10 };

/** Only a POST changes anything, since mail scanners open every link. */
@Public()
@UseFilters(RefusalPage)
@Controller('view/:kind/:secret')
export class CustomerPagesController {
  constructor(
    private readonly links: CustomerLinks,
    private readonly ledger: Ledger,
    private readonly runner: OperationRunner,
    private readonly press: PdfPress,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
  ) {}

  @Get()
  async page(
    @Param() link: Link,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    return sendPage(
      reply,
      200,
      customerPage(await this.viewOf(link), link.secret),
    );
  }

  @Get('pdf')
  async pdf(
    @Param() link: Link,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { printable } = await this.viewOf(link);
    if (!printable) return reply.redirect(`../${link.secret}`, 303);
    await this.limits.spend(DOWNLOADS, link.secret);
    const { filename, content, contentType } =
      await this.press.print(printable);
    return reply
      .type(contentType)
      .header('content-disposition', `attachment; filename="${filename}"`)
      .header('x-robots-tag', 'noindex')
      .send(content);
  }

  @Post()
  @BodyLimit(64 * 1024)
  async answer(
    @Param() link: Link,
    @Body() form: unknown,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    try {
      await this.record(this.targetOf(link), form);
    } catch (error) {
      if (!(error instanceof Refusal) || error.status === 404) throw error;
      const refused = { typed: Object(form), refusal: error.body };
      return sendPage(
        reply,
        error.status,
        customerPage(await this.viewOf(link), link.secret, refused),
      );
    }
    return reply.redirect(link.secret, 303);
  }

  private async record(
    { businessId, kind, id }: LinkTarget,
    form: unknown,
  ): Promise<void> {
    if (kind !== 'quote') throw notFound('quotes');
    const given = validate(answerSchema, form);
    const seen = { id, revision: given.revision };
    if (given.answer === 'accept') {
      await this.runner.run(
        businessId,
        { name: given.name },
        { type: 'quote.accept', args: seen },
      );
    } else {
      await this.runner.run(
        businessId,
        { name: 'The customer' },
        { type: 'quote.decline', args: { ...seen, reason: given.reason } },
      );
    }
  }

  private targetOf({ kind, secret }: Link): LinkTarget {
    const target = this.links.targetOf(kind, secret);
    if (!target) throw notFound('quotes');
    return target;
  }

  private viewOf(link: Link): Promise<CustomerView> {
    const target = this.targetOf(link);
    return this.ledger.read(target.businessId, records =>
      customerView(records, target, this.clock.now()),
    );
  }
}
