import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/DocumentsModule.ts';
import { CustomerPagesController } from './CustomerPagesController.ts';

@Module({ imports: [DocumentsModule], controllers: [CustomerPagesController] })
export class CustomerPagesModule {}
