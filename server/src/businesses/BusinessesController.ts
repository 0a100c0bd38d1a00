import { randomUUID } from 'node:crypto';
import { Body, Controller, Post, Req } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { validate } from '@vanbook/core/engine/validate';
import type { Membership } from '@vanbook/core/protocol/auth';
import {
  foundBusiness,
  newBusinessSchema,
} from '@vanbook/core/rules/newBusiness';
import type { FastifyRequest } from 'fastify';
import { AnyPerson, Caller, type PersonCaller } from '../auth/Caller.ts';
import { beginMembership } from '../auth/people.ts';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { isLocalCaller } from '../http/origin.ts';
import { newIntakeKey } from '../intake/intakeKey.ts';
import { Ledger } from '../sync/Ledger.ts';

@Controller('businesses')
export class BusinessesController {
  constructor(
    private readonly ledger: Ledger,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  @AnyPerson()
  @Post()
  async create(
    @Caller() { authUserId, email }: PersonCaller,
    @Body() body: unknown,
    @Req() request: FastifyRequest,
  ): Promise<Membership> {
    if (!this.maySignUp(email, request)) {
      throw new Refusal(403, {
        code: 'signup_closed',
        message:
          'This server is not open to new businesses. Ask the owner to invite you, or ask whoever runs the server to add your email to VANBOOK_SIGNUP.',
      });
    }
    const membership = { businessId: randomUUID(), memberId: randomUUID() };
    const { business, owner } = foundBusiness(
      validate(newBusinessSchema, body),
      {
        ...membership,
        authUserId,
        email,
        intakeKey: newIntakeKey(),
        now: this.clock.now(),
      },
    );
    await this.ledger.found(business.id, async (records, { manager }) => {
      await beginMembership(manager, authUserId, membership);
      await records.insert('businesses', business);
      await records.insert('members', owner);
    });
    return membership;
  }

  private maySignUp(email: string, request: FastifyRequest): boolean {
    const { signup } = this.settings;
    return signup
      ? signup.includes('open') || signup.includes(email)
      : isLocalCaller(request, this.settings);
  }
}
