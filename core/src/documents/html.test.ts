import { expect, test } from 'vitest';
import { html, multiline } from './html.ts';

test('values are escaped once, however deeply they are nested', () => {
  const parts = [html`<b>${'<&"\'>'}</b>`, '<i>', false, null, undefined, 0];
  expect(String(html`${parts}`)).toBe(
    '<b>&lt;&amp;&quot;&#39;&gt;</b>&lt;i&gt;0',
  );
});

test('line breaks are kept', () => {
  expect(String(multiline('a\r\n<b>\nc'))).toBe('a<br />&lt;b&gt;<br />c');
});
