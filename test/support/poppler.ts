import { execFileSync } from 'node:child_process';

const poppler = (program: string, args: string[], input: Uint8Array) =>
  execFileSync(program, args, { input, encoding: 'utf8', maxBuffer: 256e6 });

/** The text as it is laid out, with each run of spaces as one. Pages end in a form feed. */
export const pdfText = (pdf: Uint8Array) =>
  poppler('pdftotext', ['-layout', '-', '-'], pdf).replace(/ +/g, ' ');

export const pdfFontNames = (pdf: Uint8Array) =>
  poppler('pdffonts', ['-'], pdf).match(/(?<=^[A-Z]{6}\+)\S+/gm) ?? [];

export const pdfImageCount = (pdf: Uint8Array) =>
  poppler('pdfimages', ['-list', '-'], pdf).match(/^ *\d+ +\d+ image/gm)
    ?.length ?? 0;

/** For each page, its words and their boxes in points. */
export const pdfWords = (pdf: Uint8Array) =>
  poppler('pdftotext', ['-bbox', '-', '-'], pdf)
    .split('<page ')
    .slice(1)
    .map(page =>
      Array.from(
        page.matchAll(
          /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g,
        ),
        ([, left, top, right, bottom, text]) => ({
          text,
          left: Number(left),
          top: Number(top),
          right: Number(right),
          bottom: Number(bottom),
        }),
      ),
    );
