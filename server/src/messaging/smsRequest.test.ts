import { expect, test } from 'vitest';
import { smsRequests, type GatewaySettings } from './smsRequest.ts';

const TO = '+61491570110';
const TEXT = 'Zoë & "Bo" <3\n100% {to} $& #1';

const requestWith = (settings: Partial<GatewaySettings>) =>
  smsRequests({ smsUrl: 'https://gateway.example/send', ...settings })(
    TO,
    TEXT,
  );

test('an address is filled in and fetched, with its login as a header', () => {
  const request = requestWith({
    smsUrl: 'https://me:p%40ss@gateway.example/send?to={to}&text={text}',
  });
  expect(request.method).toBe('GET');
  expect(Object.fromEntries(new URL(request.url).searchParams)).toEqual({
    to: TO,
    text: TEXT,
  });
  expect(request.headers.get('authorization')).toBe(
    `Basic ${Buffer.from('me:p@ss').toString('base64')}`,
  );
});

test('a body is posted, encoded for what it is', async () => {
  const json = requestWith({ smsBody: '{"to":["{to}"],"text":"{text}"}' });
  expect([json.method, json.headers.get('content-type')]).toEqual([
    'POST',
    'application/json',
  ]);
  expect(await json.json()).toEqual({ to: [TO], text: TEXT });
  const form = await requestWith({ smsBody: 'To={to}&Body={text}' }).formData();
  expect(Object.fromEntries(form)).toEqual({ To: TO, Body: TEXT });
  expect(
    await requestWith({ smsBody: '<sms to="{to}">{text}</sms>' }).text(),
  ).toContain('&amp; &quot;Bo&quot; &lt;3');
});

test.each([
  'X-Key: a:b\nX-From: Van',
  'X-Key: a:b\\nX-From: Van',
  '{"X-Key":"a:b","X-From":"Van"}',
])('headers can be written as %j', smsHeaders => {
  const { headers } = requestWith({
    smsBody: 'to={to}&text={text}',
    smsHeaders,
  });
  expect([headers.get('x-key'), headers.get('x-from')]).toEqual(['a:b', 'Van']);
});

test('settings that cannot work are named at once', () => {
  expect(() => requestWith({ smsBody: 'to={to}' })).toThrow(
    'must contain {text}',
  );
  expect(() =>
    requestWith({ smsBody: '{to}{text}', smsHeaders: 'secret' }),
  ).toThrow('SMS_HEADERS');
});
