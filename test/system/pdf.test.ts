import { randomUUID } from 'node:crypto';
import { toPdfDefinition } from '@vanbook/core/documents/pdf/toPdfDefinition';
import pdfmake from 'pdfmake';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CustomerLinks } from '../../server/src/documents/CustomerLinks.ts';
import type { Client } from '../support/api.ts';
import { addJob, type JobPlan } from '../support/apiBuilders.ts';
import {
  pdfFontNames,
  pdfImageCount,
  pdfText,
  pdfWords,
} from '../support/poppler.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T00:00:00Z' });
  owner = await server.signUp();
});
afterAll(() => server.stop());

const line = (description: string, qty = '1', unitPriceCents = 1000) => ({
  id: randomUUID(),
  description,
  qty,
  unitPriceCents,
  taxable: true,
});

async function quotePdf(plan: JobPlan, staff = owner) {
  const { quoteId } = await addJob(staff, { stage: 'quoted', ...plan });
  const link = server.app
    .get(CustomerLinks)
    .urlOf(staff.businessId, 'quote', quoteId);
  return (await server.get(`${link}/pdf`)).bytes;
}

test('2.05 × 129.50 is 265.48, and Latin text embeds only Inter', async () => {
  const pdf = await quotePdf({
    quote: { items: [line('Two movers', '2.05', 12_950)] },
  });
  expect(pdfText(pdf)).toContain('Two movers 2.05 $129.50 10% $265.48');
  expect(pdfFontNames(pdf).sort()).toEqual(['Inter-Regular', 'Inter-SemiBold']);
});

test('names and signs from other scripts have their own glyphs', async () => {
  const words = [
    'Νίκος',
    'Zoë Nguyễn',
    'Владимир',
    '12 m³',
    '₹',
    '張偉',
    'さくら',
    '김민준',
    'Արամ',
    'გიორგი',
    'สมชาย',
  ];
  const pdf = await quotePdf({
    customer: { name: '王芳' },
    quote: { items: words.map(word => line(word)) },
  });
  // A missing glyph maps back to no letter, so it would not be read out.
  const text = pdfText(pdf);
  for (const word of ['王芳', ...words]) expect(text).toContain(word);
});

test('each script that needs shaping is set in its own font', async () => {
  const names = {
    Arabic: 'محمد',
    Hebrew: 'שרה',
    Devanagari: 'प्रिया',
    Bengali: 'সুমিত্রা',
    Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ',
    Gujarati: 'પટેલ',
    Tamil: 'கார்த்திக்',
    Telugu: 'రెడ్డి',
    Kannada: 'ಕೃಷ್ಣ',
    Malayalam: 'നായർ',
    Sinhala: 'පෙරේරා',
    Khmer: 'សុខា',
    Emoji: '📦',
  };
  const pdf = await quotePdf({
    quote: { terms: Object.values(names).join('\n') },
  });
  const fonts = pdfFontNames(pdf).join();
  for (const script of Object.keys(names)) expect(fonts).toContain(script);
});

test('60 lines, one of 3,000 characters: nothing lost or overlapping, and one total', async () => {
  const words = Array.from({ length: 375 }, (_, at) => `word${100 + at}`);
  const items = Array.from({ length: 60 }, (_, at) =>
    line(at === 12 ? `${words.join(' ')}.` : `Carton${at}`),
  );
  const pdf = await quotePdf({ quote: { items } });

  const text = pdfText(pdf);
  expect(text.match(/word\d+/g)).toEqual(words);
  expect(text.match(/Carton\d+/g)).toHaveLength(59);
  expect(text.match(/Total.*/g)).toEqual(['Total (AUD) $660.00']);
  for (const page of pdfWords(pdf)) {
    const overlapping = page.filter(a =>
      page.some(
        b =>
          a !== b &&
          a.left < b.right &&
          b.left < a.right &&
          a.top + 2 < b.bottom &&
          b.top + 2 < a.bottom,
      ),
    );
    expect(overlapping).toEqual([]);
  }
});

test('the longest names, and words with no spaces, stay inside the margins', async () => {
  const staff = await server.signUp({ name: 'W'.repeat(300) });
  const pdf = await quotePdf(
    {
      title: 'J'.repeat(300),
      customer: { name: 'K'.repeat(300) },
      quote: { items: [line('z'.repeat(5000))] },
    },
    staff,
  );
  expect(pdfText(pdf).match(/z/g)).toHaveLength(5000);
  expect(pdfText(pdf).match(/K/g)).toHaveLength(300);
  expect(
    pdfWords(pdf)
      .flat()
      .filter(word => word.left < 30 || word.right > 565),
  ).toEqual([]);
});

test('a logo is printed, and a corrupt one is left off', async () => {
  const staff = await server.signUp();
  const png = await sharp({
    create: { width: 300, height: 100, channels: 4, background: '#c2410c' },
  })
    .png()
    .toBuffer();
  const imagesWith = async (logo: Buffer) => {
    await staff.must('business.setLogo', {
      dataUri: `data:image/png;base64,${logo.toString('base64')}`,
    });
    const pdf = await quotePdf({}, staff);
    expect(pdfText(pdf)).toContain('$380.00');
    return pdfImageCount(pdf);
  };
  expect(await imagesWith(png)).toBe(1);
  expect(await imagesWith(Buffer.from(png).fill(7, 60))).toBe(0);
});

test('in a long table, wide letters wrap and never reach the next column', async () => {
  const wide = Array(6).fill('WM@wm WM@wm').join(' ');
  const rows = Array.from({ length: 501 }, (_, at) => [
    at < 40 ? wide.slice(0, at + 20) : 'Ann Lee\n\nFlat 2',
    `next${at}`,
    'a note of some length, to take up room',
  ]);
  const columns = ['Name', 'Next', 'Note'].map(heading => ({ heading }));
  const { definition, fonts } = await toPdfDefinition(
    {
      title: 'Customers',
      reference: 'All time',
      paper: 'A4',
      letterhead: { name: 'Harbour Removals', lines: [] },
      facts: [],
      blocks: [{ type: 'table', columns, rows }],
    },
    () => 'app/assets/fonts/Inter-Regular.ttf',
  );
  pdfmake.setFonts(fonts);
  const pdf = await pdfmake.createPdf(definition).getBuffer();

  const words = pdfWords(pdf).flat();
  const next = words.filter(({ text }) => text.startsWith('next'));
  expect(next).toHaveLength(501);
  expect(words.filter(({ text }) => text === 'Flat')).toHaveLength(461);
  expect(
    words.filter(
      word => word.text.startsWith('W') && word.right > next[0].left,
    ),
  ).toEqual([]);
});
