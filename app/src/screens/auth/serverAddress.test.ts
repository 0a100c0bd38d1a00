import { expect, test } from 'vitest';
import { serverAddress } from './serverAddress';

test.each([
  ['Vanbook.example.com ', 'https://vanbook.example.com'],
  [
    'https://vanbook.example.com/app/sign-in?email=a@example.com',
    'https://vanbook.example.com',
  ],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
])('reads %j as %s', (typed, origin) => {
  expect(serverAddress.parse(typed)).toBe(origin);
});

test.each([
  '',
  'sam@example.com',
  'https://ours.example@theirs.example',
  'ftp://example.com',
  'two words',
])('refuses %j', typed => {
  expect(serverAddress.safeParse(typed).error?.issues[0]?.message).toMatch(
    /Enter an address/,
  );
});
