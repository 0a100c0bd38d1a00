import { expect, test } from 'vitest';
import { Settings } from './Settings.ts';

const settings = (env = {}) =>
  new Settings({
    VANBOOK_KEY: 'AB'.repeat(32),
    VANBOOK_DATA_DIR: '/srv/vanbook',
    ...env,
  });

test('blank settings take their defaults', () => {
  expect(settings({ PORT: '', HOST: ' ', SMTP_URL: '' })).toMatchObject({
    publicUrl: 'http://127.0.0.1:3000',
    backupDir: '/srv/vanbook/backups',
    key: 'ab'.repeat(32),
    smtpUrl: undefined,
  });
});

test.each([
  ['0.0.0.0', 'http://127.0.0.1:3000'],
  ['::1', 'http://[::1]:3000'],
])('HOST=%s gives links that a browser can open', (HOST, url) => {
  expect(settings({ HOST }).publicUrl).toBe(url);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['VANBOOK_KEY', 'correct horse'],
  ['VANBOOK_PUBLIC_URL', 'crm.example.org'],
  ['VANBOOK_PUBLIC_URL', 'https://example.org/crm'],
  ['VANBOOK_SIGNUP', 'everyone'],
  ['VANBOOK_TRUSTED_PROXIES', 'caddy'],
  ['DATABASE_URL', 'mysql://me:hunter2@db/crm'],
  ['SMTP_URL', 'smtp://me:hunter#2@mail:587'],
  ['MAIL_FROM', 'Kestrel'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => settings({ [name]: value })).toThrow(`${name} must be`);
  expect(() => settings({ [name]: value })).not.toThrow(value);
});

test('PostgreSQL needs the key to be given', () => {
  expect(() =>
    settings({ DATABASE_URL: 'postgres://db/crm', VANBOOK_KEY: '' }),
  ).toThrow('VANBOOK_KEY must be set');
});

test('each purpose has its own key, the same at every start', () => {
  expect(settings().keyFor('photos')).toEqual(settings().keyFor('photos'));
  expect(settings().keyFor('photos')).not.toEqual(settings().keyFor('backups'));
});
