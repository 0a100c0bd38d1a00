import { expect, test } from 'vitest';
import { typesetter } from './typesetting.ts';

const leftToRight = text =>
  typesetter(new Set())(text)
    .map(run => run.text.trim())
    .filter(Boolean);

test('only the scripts that the text uses need a font', () => {
  const needed = new Set();
  expect(typesetter(needed)('Νίκος™ 王芳 ₹')).toEqual([
    { text: 'Νίκος™ ' },
    { text: '王芳', font: 'han' },
    { text: ' ₹' },
  ]);
  expect([...needed]).toEqual(['han']);
});

test('right-to-left words are turned round, and the numbers among them are not', () => {
  const [street, king] = ['شارع', 'الملك'];
  expect(leftToRight(`To ${street} 45 ${king}`)).toEqual([
    'To',
    king,
    '45',
    street,
  ]);
  expect(leftToRight('\u0661\u0662')).toEqual(['\u0661', '\u0662']);
});

test('characters that have no shape are left out', () => {
  expect(leftToRight('a\u202a\u0007b\tc\r\nd')).toEqual(['ab c\nd']);
});
