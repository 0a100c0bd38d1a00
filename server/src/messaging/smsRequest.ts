import { unescape } from 'node:querystring';
import { html } from '@vanbook/core/documents/html';
import { smsLength } from '@vanbook/core/rules/sms';
import { StartupError } from '../config/StartupError.ts';

export interface GatewaySettings {
  smsUrl: string;
  smsBody?: string;
  smsHeaders?: string;
}

type Encode = (value: string) => string;

function readHeaders(text = ''): Headers {
  try {
    if (text.startsWith('{')) return new Headers(JSON.parse(text));
    const lines = text.split(/\r?\n|\\n/).filter(line => line.trim());
    return new Headers(
      lines.map(line => line.trim().split(/:(.*)/, 2) as [string, string]),
    );
  } catch {
    throw new StartupError(
      'SMS_HEADERS must be lines like "Authorization: Bearer abc", or a JSON object.',
    );
  }
}

function contentTypeOf(body: string): string {
  if (/^(\[|\{\s*")/.test(body)) return 'application/json';
  if (body.startsWith('<')) return 'application/xml';
  return body.includes('=')
    ? 'application/x-www-form-urlencoded'
    : 'text/plain; charset=utf-8';
}

function encoderFor(contentType: string): Encode {
  if (/json/i.test(contentType))
    return value => JSON.stringify(value).slice(1, -1);
  if (/xml/i.test(contentType)) return value => String(html`${value}`);
  return /urlencoded/i.test(contentType) ? encodeURIComponent : value => value;
}

/** Checks the settings, and gives the function that words a request to their gateway. */
export function smsRequests({
  smsUrl,
  smsBody,
  smsHeaders,
}: GatewaySettings): (to: string, text: string) => Request {
  const missing = ['{to}', '{text}'].find(
    name => !`${smsUrl}${smsBody}`.includes(name),
  );
  if (missing)
    throw new StartupError(`SMS_URL or SMS_BODY must contain ${missing}.`);
  const headers = readHeaders(smsHeaders);
  if (smsBody && !headers.has('content-type'))
    headers.set('content-type', contentTypeOf(smsBody));
  const encodeForBody = encoderFor(headers.get('content-type') ?? '');
  // fetch refuses an address that holds a login.
  const { username, password } = new URL(smsUrl);
  if (username) {
    const login = Buffer.from(unescape(`${username}:${password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
  }

  return (to, text) => {
    const values = {
      to,
      text,
      coding: smsLength(text).unusual.length ? '2' : '0',
    };
    const fill = (template: string, encode: Encode): string =>
      template.replace(
        /\{(to|text|coding)\}/g,
        (_, name: keyof typeof values) => encode(values[name]),
      );
    const url = Object.assign(new URL(fill(smsUrl, encodeURIComponent)), {
      username: '',
      password: '',
    });
    return new Request(url, {
      method: smsBody ? 'POST' : 'GET',
      body: smsBody && fill(smsBody, encodeForBody),
      headers,
      // A redirect to a sign-in page would end in a 200.
      redirect: 'manual',
    });
  };
}
