import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { rowsIn } from './chunks.ts';
import { readCustomerFile } from './importWorker.ts';

const HEADINGS = ['Name', 'Phone', 'Email', 'Street', 'Suburb', 'Postcode'];
const ROWS = [
  [
    'Renée Muñoz',
    '0491 570 006',
    'renee@example.com',
    '2/9 Gecko St',
    'Nightcliff',
    '0810',
  ],
  ["D'Arcy Books, Ltd", '(03) 7010 4321', '', '51 Kiln Rd', 'Coburg', '3058'],
];
const EXPECTED = [
  'Renée Muñoz|+61 491 570 006|renee@example.com|2/9 Gecko St|Nightcliff|0810',
  "D'Arcy Books, Ltd|+61 3 7010 4321||51 Kiln Rd|Coburg|3058",
];
const csv = (options = {}, rows = [HEADINGS, ...ROWS]) =>
  stringify(rows, options);

async function read(file, options = {}): Promise<any> {
  const result = await readCustomerFile({
    bytes: Buffer.from(file),
    country: 'AU',
    ...options,
  });
  if ('status' in result) return { ...result.body, status: result.status };
  const rows = result.chunks.flatMap(rowsIn).sort((a, b) => a.row - b.row);
  const lines = rows.map(({ name, phone, email, addresses }) =>
    [
      name,
      phone,
      email,
      ...addresses.flatMap(a => [a.line, a.suburb, a.postcode]),
    ].join('|'),
  );
  return { ...result, rows, lines };
}

async function readOne(cells, country = 'AU') {
  const row = { Name: 'Ada', ...cells };
  const { rows, problems } = await read(
    csv({}, [Object.keys(row), Object.values(row)]),
    { country },
  );
  return { ...rows[0], problems };
}

describe('the same customers, however the file was saved', () => {
  test.each(
    Object.entries({
      plain: csv(),
      semicolons: csv({ delimiter: ';' }),
      tabs: csv({ delimiter: '\t' }),
      bars: csv({ delimiter: '|' }),
      'spaces after commas': csv({ delimiter: ', ', quoted: true }),
      'old Mac line ends': csv({ record_delimiter: '\r' }),
      'mixed line ends': csv().replace('\n', '\r\n'),
      'a byte-order mark': csv({ bom: true }),
      'Windows-1252': iconv.encode(csv().replace("'", '’'), 'win1252'),
      'UTF-16': iconv.encode(csv({ delimiter: '\t' }), 'utf16'),
      'big-endian UTF-16': iconv.encode(csv(), 'utf16be', { addBOM: true }),
      'separate accents': csv().normalize('NFD'),
      'no-break spaces': csv().replace(/ /g, '\u00a0'),
      'titles and empty rows': `sep=,\nCustomers\nSaved by,pat@example.com\n,,,\n\n${csv().replace(/\n/g, '\n,,,,,\n')}`,
      'repeated headings': csv({}, [HEADINGS, ROWS[0], HEADINGS, ROWS[1]]),
      'columns reversed': csv(
        {},
        [HEADINGS, ...ROWS].map(row => [...row].reverse()),
      ),
      'the address in one cell': csv({}, [
        ['Client', 'Tel', 'Mail', 'Address'],
        ...ROWS.map(r => [r[0], r[1], r[2], `${r[3]}\n${r[4]} ${r[5]}`]),
      ]),
    }),
  )('%s', async (_name, file) => {
    expect(await read(file)).toMatchObject({ lines: EXPECTED, problems: [] });
  });

  test.each([
    'CLIENT NAME,Ph.,E-MAIL ADDRESS,Address 1,Town/City,Post code',
    'full_name,mobile_number,email_address,street_address,city,zip',
    '*ContactName,MobileNumber,EmailAddress,SAAddressLine1,SACity,SAPostalCode',
    'Display Name,Main Phone #s,E-mails,Billing Street 1,Billing City,Billing Zip code',
    'Organization Name,Phone 1 - Value,E-mail 1 - Value,Address 1 - Street,Address 1 - City,Address 1 - Postal Code',
    'Customer,Contact no,Work email,Home address,Suburb,Postcode',
    'Customer,Ring on,Write to,Street,Suburb,Postcode',
  ])('headed %s', async headings => {
    expect((await read(csv({}, [headings.split(','), ...ROWS]))).lines).toEqual(
      EXPECTED,
    );
  });

  test('a workbook, whose numbers have lost their zeros, behind a cover sheet', async () => {
    const numbered = ROWS.map(row =>
      row.map(cell =>
        /^[\d ()]+$/.test(cell) ? Number(cell.replace(/\D/g, '')) : cell,
      ),
    );
    const file = await writeWorkbook([
      { sheet: 'Read me', data: [['Kept by the office']] },
      { sheet: 'People', data: [[], ['Our list'], HEADINGS, ...numbered] },
    ]).toBuffer();
    const result = await read(file);
    expect(result).toMatchObject({
      lines: EXPECTED,
      sheet: 'People',
      sheets: ['Read me', 'People'],
    });
    expect(result.rows.map(({ row }) => row)).toEqual([4, 5]);
    expect((await read(file, { sheet: 'Read me' })).code).toBe('empty_file');
  });

  test('no headings, or unknown ones, with the columns set by hand', async () => {
    const columns = ['name', 'phone', 'email', 'line', 'suburb', 'postcode'];
    for (const file of [
      csv({}, ROWS),
      csv({}, [
        ['Kunde', 'Rufnummer', 'Post', 'Straße', 'Ort', 'PLZ'],
        ...ROWS,
      ]),
    ]) {
      expect((await read(file)).problems[0].message).toMatch(
        /No column of names/,
      );
      expect((await read(file, { columns })).lines).toEqual(EXPECTED);
    }
  });
});

describe('text that is not Unicode', () => {
  const saved = (name, encoding) =>
    read(iconv.encode(csv({}, [HEADINGS, ROWS[1], [name]]), encoding));

  test.each([
    ['Zoë Marchetti', 'macroman'],
    ['Ana García', 'macroman'],
    ['Luis López', 'macroman'],
    ['Émile Roy', 'macroman'],
    ['Björn Holm', 'macroman'],
    ['“Big” Jim', 'macroman'],
    ['ZOË ROY', 'macroman'],
    ['Siobhán Kelly', 'cp850'],
    ['João Gonçalves', 'cp850'],
  ])(
    '%s is read from Windows-1252, and refused from %s',
    async (name, other) => {
      expect((await saved(name, 'win1252')).rows[1].name).toBe(name);
      expect((await saved(name, other)).message).toMatch(/encoding.*UTF-8/);
    },
  );

  test.each([
    ['Иван Петров', 'win1251'],
    ['Ли', 'win1251'],
    ['Jan Dvořák', 'win1250'],
    ['Νίκος', 'win1253'],
    ['Can Doğan', 'win1254'],
    ['王芳', 'gbk'],
  ])('%s is refused from %s', async (name, encoding) => {
    expect((await saved(name, encoding)).message).toMatch(/encoding.*UTF-8/);
  });
});

test('UTF-8 is read as such with one accent in a lot of English, and refused with a line of something else', async () => {
  const english = 'Tom,Call the office in the morning and ask for the key\n';
  const { rows } = await read(`Name,Notes\nZoë,\n${english.repeat(20)}`);
  expect(rows[0].name).toBe('Zoë');
  const pasted = Buffer.concat([
    Buffer.from(`Name\n${'Zoë\n'.repeat(20)}`),
    iconv.encode('Renée\n', 'win1252'),
  ]);
  expect((await read(pasted)).message).toMatch(/encoding.*UTF-8/);
});

test('empty rows do not count towards the limit, or hide what follows them', async () => {
  const { lines } = await read(
    `Name,Notes\nAda,\n${',\n'.repeat(60_000)}Bo,\n`,
  );
  expect(lines).toEqual(['Ada||', 'Bo||']);
});

describe('a row', () => {
  test.each([
    '491570006',
    '491570006.0',
    '61491570006',
    '="0491570006"',
    "'+61 491 570 006",
    '0491-570-006',
  ])('has the phone %s', async Phone => {
    expect(await readOne({ Phone })).toMatchObject({
      phone: '+61 491 570 006',
      notes: '',
    });
  });

  test('takes phones as they are dialled in the business’s country', async () => {
    expect((await readOne({ Phone: '07700 900123' }, 'GB')).phone).toBe(
      '+44 7700 900123',
    );
    expect((await readOne({ Phone: '030/23125123' }, 'DE')).phone).toBe(
      '+49 30 23125123',
    );
  });

  test('prefers the mobile, and notes its other contacts', async () => {
    expect(
      await readOne({
        Phone: '03 7010 4321',
        Mobile: '0491 570 006 / 0491 570 110 (Bo)',
        Email: 'Ada <ADA@example.com>; bo@example.com',
        Company: 'Kiln Co',
      }),
    ).toMatchObject({
      phone: '+61 491 570 006',
      email: 'ada@example.com',
      notes:
        'Company: Kiln Co\nPhone: 0491 570 110 (Bo)\nOther phone: +61 3 7010 4321\nOther email: bo@example.com',
    });
  });

  test.each([
    ['Phone', '0491 57'],
    ['Phone', '4.9157E+08'],
    ['Email', 'ada@example'],
    ['Email', 'ada,king@example.com'],
    ['Email', 'ada king@example.com'],
  ])('keeps the doubtful %s %s in its notes', async (heading, value) => {
    expect(await readOne({ [heading]: value })).toMatchObject({
      phone: '',
      email: '',
      notes: expect.stringContaining(value),
      problems: [{ row: 2, message: expect.stringContaining(value) }],
    });
  });

  test('joins the parts of a name and of two addresses', async () => {
    const { name, addresses } = await readOne({
      Surname: 'Null',
      'Billing Street 2': 'Level 3',
      'Billing Street 1': '8 Mint Pl',
      'Billing Zip': '2,000',
      'Service City': 'Manly',
    });
    expect(name).toBe('Ada Null');
    expect(addresses).toMatchObject([
      { line: '8 Mint Pl, Level 3', postcode: '2000' },
      { suburb: 'Manly' },
    ]);
  });

  test('reads tags and archived, and takes "n/a" for nothing', async () => {
    expect(
      await readOne({
        Labels: 'VIP ::: * myContacts ::: vip; repeat',
        Archived: 'TRUE',
        Email: 'n/a',
      }),
    ).toMatchObject({ tags: ['VIP', 'repeat'], archived: true, problems: [] });
  });

  test('that cannot be used is named by its number in the spreadsheet', async () => {
    const { lines, skipped, problems } = await read(
      `Name,Notes\n\nAda,"two\nlines"\n,no name\nKiln, Ltd,unquoted\n${'x'.repeat(301)},\nTotal,\n`,
    );
    expect(lines).toEqual(['Ada||']);
    expect(skipped).toBe(4);
    expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
      [
        /^4 .*no name/,
        /^5 .*more cells/,
        /^6 .*300 characters/,
        /^7 .*total/,
      ].map(pattern => expect.stringMatching(pattern)),
    );
  });
});

test.each([
  ['nothing', '', 422, /empty/],
  ['headings alone', 'Name,Phone\n', 422, /no rows/],
  [
    'an unclosed quotation',
    'Name,Notes\nAda,\n"Bo,\nCy,\n',
    422,
    /Row 3 opens a quotation/,
  ],
  [
    'Mac Roman',
    iconv.encode(csv(), 'macroman'),
    422,
    /encoding.*“Ren.e”.*UTF-8/,
  ],
  [
    'MS-DOS text',
    iconv.encode(csv(), 'cp850'),
    422,
    /encoding.*“Ren.e”.*UTF-8/,
  ],
  ['a PDF', '%PDF-1.7\n1 0 obj\n', 422, /not a CSV or Excel/],
  [
    'a picture',
    Buffer.from(
      '89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c489',
      'hex',
    ),
    422,
    /not a CSV or Excel/,
  ],
  [
    'another kind of zip',
    zipSync({ 'a.txt': new Uint8Array(9) }),
    422,
    /not a CSV or Excel/,
  ],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, /\.xls\b/],
  ['50,001 rows', `Name\n${'Ada\n'.repeat(50_001)}`, 413, /50,000 rows/],
])(
  'a file of %s is refused with its cause',
  async (_name, file, status, message) => {
    expect(await read(file)).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  },
);
