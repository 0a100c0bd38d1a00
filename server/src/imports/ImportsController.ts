import { Body, Controller, Post, Query } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { validate } from '@vanbook/core/engine/validate';
import {
  IMPORT_LIMITS,
  importQuerySchema,
  type ImportAnswer,
} from '@vanbook/core/protocol/imports';
import { Caller, Roles, type MemberCaller } from '../auth/Caller.ts';
import { BodyLimit } from '../http/bodyLimit.ts';
import { CustomerImport } from './CustomerImport.ts';

@Controller('imports')
export class ImportsController {
  constructor(private readonly customers: CustomerImport) {}

  @Roles('owner', 'office')
  @BodyLimit(IMPORT_LIMITS.megabytes * 1e6)
  @Post('customers')
  importCustomers(
    @Caller() caller: MemberCaller,
    @Query() query: unknown,
    @Body() body: unknown = Buffer.alloc(0),
  ): Promise<ImportAnswer> {
    if (!Buffer.isBuffer(body)) {
      throw new Refusal(400, {
        code: 'malformed',
        message: 'Send the file’s bytes as application/octet-stream.',
      });
    }
    return this.customers.take(
      caller,
      body,
      validate(importQuerySchema, query),
    );
  }
}
