import { extname } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import {
  pdfFileName,
  withLogo,
  type Printable,
} from '@vanbook/core/documents/printable';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { logFailure } from '../config/log.ts';

/** In the shape of a mail attachment. */
export interface PdfFile {
  filename: string;
  content: Buffer;
  contentType: 'application/pdf';
}

// Beside this file in the source, and beside the bundle once built.
const WORKER = new URL(`pdfWorker${extname(import.meta.url)}`, import.meta.url);
const PATIENCE_MS = 60_000;
const IDLE_MS = 10 * 60_000;

/** Encoded afresh, because pdfkit trusts an image's bytes. A logo that cannot be read is left off. */
async function soundLogo(dataUri: string): Promise<string | undefined> {
  try {
    const png = await sharp(
      Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64'),
      { limitInputPixels: 50e6 },
    )
      .autoOrient()
      .resize(800, 260, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .png()
      .toBuffer();
    return `data:image/png;base64,${png.toString('base64')}`;
  } catch {
    return undefined;
  }
}

/** Makes PDFs on a thread of their own, so that a long one holds up nobody's calls. */
@Injectable()
export class PdfPress implements OnApplicationShutdown {
  private readonly pool = new Piscina<Printable, Uint8Array>({
    filename: WORKER.href,
    name: 'renderPdf',
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_MS,
  }).on('error', error => logFailure('A PDF thread', error));

  async print(printable: Printable): Promise<PdfFile> {
    const { logo } = printable.letterhead;
    const bytes = await this.pool.run(
      withLogo(printable, logo && (await soundLogo(logo))),
      { signal: AbortSignal.timeout(PATIENCE_MS) },
    );
    return {
      filename: pdfFileName(printable),
      content: Buffer.from(bytes),
      contentType: 'application/pdf',
    };
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.close();
  }
}
