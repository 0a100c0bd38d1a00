import { Injectable } from '@nestjs/common';
import { buildDocument } from '@vanbook/core/documents/buildDocument';
import type { Html } from '@vanbook/core/documents/html';
import { withLogo } from '@vanbook/core/documents/printable';
import { toHtml } from '@vanbook/core/documents/toHtml';
import { Clock } from '../config/Clock.ts';
import { Ledger } from '../sync/Ledger.ts';
import { CustomerLinks, type CustomerKind } from './CustomerLinks.ts';
import { PdfPress, type PdfFile } from './PdfPress.ts';

interface EmailedDocument {
  html: Html;
  link: string;
  pdf: PdfFile;
}

@Injectable()
export class CustomerDocuments {
  constructor(
    private readonly ledger: Ledger,
    private readonly links: CustomerLinks,
    private readonly press: PdfPress,
    private readonly clock: Clock,
  ) {}

  /** Reads the database itself, so it must be called outside any transaction. */
  async forEmail(
    businessId: string,
    kind: CustomerKind,
    id: string,
  ): Promise<EmailedDocument> {
    const printable = await this.ledger.read(businessId, records =>
      buildDocument(records, kind, id, this.clock.now()),
    );
    return {
      // Mail clients refuse an image that is a data URI.
      html: toHtml(withLogo(printable, undefined)),
      link: this.links.urlOf(businessId, kind, id),
      pdf: await this.press.print(printable),
    };
  }
}
