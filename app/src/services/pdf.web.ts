import { fromByteArray } from 'base64-js';
import { revokeAfterDownload } from './browserFiles.web';
import type * as Phone from './pdf';

const LONG_PDF_BYTES = 500_000;

/** Has made a PDF before, so it makes the next in a fraction of the time. */
let spare: Worker | undefined;

/** A worker keeps the page responsive. One that has made a long export is ended, which gives its memory back. */
export const makePdf: typeof Phone.makePdf = async printable => {
  const worker =
    spare ??
    new Worker(new URL('./pdfWorker.web.ts', import.meta.url), {
      type: 'module',
    });
  spare = undefined;
  const pdf = await new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Blob | Error>) =>
      data instanceof Blob ? resolve(data) : reject(data);
    worker.onerror = () =>
      reject(
        new Error(
          'The PDF could not be made. Check your connection, then try again.',
        ),
      );
    worker.postMessage(printable);
  }).catch((error: unknown) => {
    worker.terminate();
    throw error;
  });
  if (spare || pdf.size > LONG_PDF_BYTES) worker.terminate();
  else spare = worker;
  const uri = URL.createObjectURL(pdf);
  return {
    uri,
    async discard() {
      revokeAfterDownload(uri);
    },
  };
};

export const jpegDataUri: typeof Phone.jpegDataUri = async uri => {
  const bytes = await (await fetch(uri)).arrayBuffer();
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
};
