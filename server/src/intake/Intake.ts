import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { deriveId } from '@vanbook/core/engine/deriveId';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Business } from '@vanbook/core/records/business';
import { LIMITS } from '@vanbook/core/rules/limits';
import { In } from 'typeorm';
import { Database } from '../database/Database.ts';
import { RECORD_ENTITIES } from '../database/entities.ts';
import { Ledger } from '../sync/Ledger.ts';
import { OperationRunner } from '../sync/OperationRunner.ts';
import { readEmail } from './readEmail.ts';
import type { PostedForm } from './readForm.ts';

/** Turns forms and emails into enquiries. */
@Injectable()
export class Intake {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly runner: OperationRunner,
  ) {}

  businessWithKey(...keys: unknown[]): Promise<Business | null> {
    const wellFormed = keys.filter(
      key => typeof key === 'string' && /^[\w-]{1,100}$/.test(key),
    );
    return this.database.use(manager =>
      manager.findOneBy(RECORD_ENTITIES.businesses, {
        intakeKey: In(wellFormed),
      }),
    );
  }

  async onlyBusiness(): Promise<Business | undefined> {
    const [first, second] = await this.database.use(manager =>
      manager.find(RECORD_ENTITIES.businesses, { take: 2 }),
    );
    return second ? undefined : first;
  }

  async takeForm(
    business: Business,
    { enquiry, submission, byRobot }: PostedForm,
  ): Promise<void> {
    if (Object.values(enquiry).join('').length > LIMITS.textLength) {
      throw new Refusal(413, {
        code: 'too_big',
        message: `An enquiry can be up to ${LIMITS.textLength.toLocaleString('en')} characters long. Please shorten it.`,
      });
    }
    if (byRobot) return;
    const id = submission
      ? deriveId('form', JSON.stringify([submission, enquiry]))
      : randomUUID();
    await this.runner.run(
      business.id,
      { name: 'Website' },
      { type: 'enquiry.receive', args: { ...enquiry, id, source: 'web' } },
    );
  }

  async takeEmail(business: Business, raw: Buffer): Promise<void> {
    const team = await this.ledger.read(business.id, records =>
      records.all('members'),
    );
    const staff = [business, ...team.filter(member => member.active)].flatMap(
      ({ email }) => email || [],
    );
    const args = await readEmail(raw, staff);
    if (args)
      await this.runner.run(
        business.id,
        { name: 'Email' },
        { type: 'enquiry.receiveEmail', args },
      );
  }
}
