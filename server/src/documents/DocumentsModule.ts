import { Module } from '@nestjs/common';
import { CustomerDocuments } from './CustomerDocuments.ts';
import { CustomerLinks } from './CustomerLinks.ts';
import { FontsController } from './FontsController.ts';
import { PdfPress } from './PdfPress.ts';

@Module({
  controllers: [FontsController],
  providers: [CustomerDocuments, CustomerLinks, PdfPress],
  exports: [CustomerDocuments, CustomerLinks, PdfPress],
})
export class DocumentsModule {}
