import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { deriveId } from '@vanbook/core/engine/deriveId';
import { build } from 'rolldown';
import { beforeAll, expect, test, vi } from 'vitest';
import { hermes } from '../../../scripts/phone/tools.js';

let answers: Record<string, unknown>;

beforeAll(async () => {
  const { output } = await build({
    input: join(import.meta.dirname, 'hermesCases.ts'),
    output: { format: 'iife' },
    write: false,
  });
  // This VM predates classes and block scoping.
  const lowered = transformSync(output[0].code, {
    presets: ['@babel/preset-env'],
    configFile: false,
    compact: true,
  });
  const folder = mkdtempSync(join(tmpdir(), 'vanbook-hermes-'));
  writeFileSync(join(folder, 'cases.js'), lowered!.code!);
  vi.stubEnv('TZ', 'America/Los_Angeles');
  answers = JSON.parse(hermes('-w', join(folder, 'cases.js')).stdout);
  return () => rmSync(folder, { recursive: true });
});

test('money is exact under Hermes', () => {
  expect(answers.money).toEqual({
    floatError: 26548,
    negativeHalf: -26548,
    halfACent: 2993,
    taxOnTheSum: 302,
    formatted: '$1,250.50',
    typed: 125050,
  });
});

test("times are the business's under Hermes, on a phone in Los Angeles", () => {
  expect(answers.zones).toEqual({
    shown: 'Fri 15 Jan 2027, 09:30',
    afterClockChange: '2027-10-02T23:00:00.000Z',
    reminder: 'Sat 2 Oct 2027, 09:00',
    dueDate: '31 Mar 2027',
    acrossMonths: { first: '2027-01-29', last: '2027-02-02' },
    overnight: { first: '2027-03-10', last: '2027-03-11' },
    toMidnight: { first: '2027-03-10', last: '2027-03-10' },
  });
});

test('Hermes arrives at the same keys as the server', () => {
  expect(answers.keys).toEqual({
    phone: '+61491570156',
    id: deriveId('Zoë', 1),
  });
});
