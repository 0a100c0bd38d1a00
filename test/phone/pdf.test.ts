import { readdirSync } from 'node:fs';
import { Phone } from './support/Phone.ts';

test('a document reaches the share sheet under its own name, and leaves no second copy', async () => {
  const phone = new Phone();
  phone.boot();
  const { sharePdf } = require('../../app/src/usecases/sharePdf');
  await sharePdf({
    title: 'Job sheet',
    reference: 'Zoë <A/C>',
    letterhead: { name: 'Kestrel', lines: [] },
    paper: 'A4',
    facts: [],
    blocks: [],
  });

  expect(phone.sheets.shared).toMatchObject([
    { name: 'Job sheet Zoë A C.pdf', type: 'application/pdf' },
  ]);
  expect(String(phone.sheets.shared[0]!.bytes)).toContain('Zoë &lt;A/C&gt;');
  expect([...readdirSync(phone.disk.path('cache'))]).toEqual(['shared']);
});
