import { fromByteArray } from 'base64-js';
import { revokeAfterDownload } from './browserFiles.web';
import type * as Phone from './pdf';

/** Each PDF has a worker of its own, so the page stays responsive and a long export's memory is given back. */
export const makePdf: typeof Phone.makePdf = async printable => {
  const worker = new Worker(new URL('./pdfWorker.web.ts', import.meta.url), {
    type: 'module',
  });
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
  }).finally(() => worker.terminate());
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
