import {
  toPdfDefinition,
  type PdfFont,
} from '@vanbook/core/documents/pdf/toPdfDefinition';
import { withLogo, type Printable } from '@vanbook/core/documents/printable';
import { fromByteArray, toByteArray } from 'base64-js';
import pdfmake from 'pdfmake/build/pdfmake';
import helvetica from 'pdfmake/build/standard-fonts/Helvetica';

// These come with the app, so they are there offline. The server has the fonts of other scripts.
const OWN_FONTS: Partial<Record<PdfFont, URL>> = {
  inter: new URL('../../assets/fonts/Inter-Regular.ttf', import.meta.url),
  interBold: new URL('../../assets/fonts/Inter-SemiBold.ttf', import.meta.url),
};

/** Gives the font's name in pdfmake's file system. */
async function loadFont(font: PdfFont): Promise<string> {
  const response = await fetch(OWN_FONTS[font] ?? `/pdf-fonts/${font}`).catch(
    () => undefined,
  );
  if (!response?.ok) {
    // A name in boxes would spoil a document. A smiley in a note would not.
    if (font === 'emoji') return 'inter';
    throw new Error(
      'This document needs a font that is not in this browser yet. Try again when you are online.',
    );
  }
  pdfmake.addVirtualFileSystem({
    [font]: fromByteArray(new Uint8Array(await response.arrayBuffer())),
  });
  return font;
}

/** Encoded afresh, because pdfkit trusts an image's bytes. A logo that cannot be read is left off. */
async function soundLogo(dataUri: string): Promise<string | undefined> {
  try {
    const bytes = toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    const png = await (await canvas.convertToBlob()).arrayBuffer();
    return `data:image/png;base64,${fromByteArray(new Uint8Array(png))}`;
  } catch {
    return undefined;
  }
}

async function render(printable: Printable): Promise<Blob> {
  const { logo } = printable.letterhead;
  const { definition, fonts } = await toPdfDefinition(
    withLogo(printable, logo && (await soundLogo(logo))),
    loadFont,
  );
  pdfmake.addFontContainer(helvetica);
  pdfmake.setFonts(fonts);
  return pdfmake.createPdf(definition).getBlob();
}

globalThis.onmessage = async ({ data }: MessageEvent<Printable>) =>
  postMessage(await render(data).catch((error: unknown) => error));
