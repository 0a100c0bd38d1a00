// Phones' browsers show no PDF in a frame, so the pages are drawn here. The legacy build is the one for Safari.
import type {
  PDFDocumentLoadingTask,
  PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { shadows, space } from '../theme';
import type { PdfViewerProps } from './PdfViewer';

type Opener = (url: string) => PDFDocumentLoadingTask;

async function startLibrary(): Promise<Opener> {
  const { getDocument, GlobalWorkerOptions, PDFWorker } =
    await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    import.meta.url,
  ).href;
  const worker = new PDFWorker();
  await worker.promise;
  return url => getDocument({ url, worker, isEvalSupported: false });
}

let starting: Promise<Opener> | undefined;

const library = (): Promise<Opener> =>
  (starting ??= startLibrary().catch((error: unknown) => {
    starting = undefined;
    throw error;
  }));

/** The viewer meets any failure again, and shows it. */
export const prepareViewer = (): void => void library().catch(() => {});

/** Twice what the screen shows, to stay sharp when pinched. Any more and a browser shrinks it badly. */
const pagePixels = (): number =>
  Math.min(1600, 2 * window.innerWidth * window.devicePixelRatio);

async function draw(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({
    scale: pagePixels() / page.getViewport({ scale: 1 }).width,
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  Object.assign(canvas.style, PAGE);
  await page.render({ canvas, viewport }).promise;
  // A screen reader reads what is inside a canvas.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  return canvas;
}

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const pages = useRef<HTMLDivElement>(null);
  useEffect(() => {
    let loading: PDFDocumentLoadingTask | undefined;
    let wanted = true;
    const show = async (): Promise<void> => {
      const open = await library();
      if (!wanted) return;
      loading = open(uri);
      const pdf = await loading.promise;
      for (let number = 1; number <= pdf.numPages; number++) {
        const canvas = await draw(await pdf.getPage(number));
        if (!wanted) return;
        if (number === 1) pages.current?.replaceChildren();
        pages.current?.append(canvas);
      }
    };
    show().catch((error: unknown) => wanted && onError(error));
    return () => {
      wanted = false;
      void loading?.destroy();
    };
  }, [uri, onError]);
  return (
    <div
      ref={pages}
      role="document"
      aria-label="Pages"
      tabIndex={0}
      style={PAGES}
    />
  );
}

const PAGES: CSSProperties = {
  flex: '1 1 0',
  overflowY: 'auto',
  padding: `${space.md}px ${space.md}px 0`,
};

const PAGE: Partial<CSSStyleDeclaration> = {
  display: 'block',
  width: '100%',
  marginBottom: `${space.md}px`,
  boxShadow: shadows.card,
};
