import { Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { CustomerFiles } from './CustomerFiles.ts';
import { CustomerImport } from './CustomerImport.ts';
import { ImportsController } from './ImportsController.ts';

@Module({
  controllers: [ImportsController],
  providers: [CustomerFiles, CustomerImport],
})
export class ImportsModule {
  constructor({ httpAdapter }: HttpAdapterHost<FastifyAdapter>) {
    httpAdapter.useBodyParser(['application/octet-stream', 'text/csv'], false);
  }
}
