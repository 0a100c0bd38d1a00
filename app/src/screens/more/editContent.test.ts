import { OPERATIONS } from '@vanbook/core/operations/catalogue';
import { expect, test } from 'vitest';
import { editContent } from './editContent';
import { EDIT_TITLES } from './editTitles';

const sydney = { currency: 'AUD', timezone: 'Australia/Sydney' };

test('every edit that a device can make has a title', () => {
  const untitled = OPERATIONS.filter(
    ({ type, internal }) => !internal && !(type in EDIT_TITLES),
  );
  expect(untitled.map(({ type }) => type)).toEqual([]);
});

test('a quote reads as its lines, with no ids', () => {
  const quote = {
    id: 'q',
    jobId: 'j',
    revision: 2,
    terms: '',
    validUntil: '2027-03-31',
    depositPct: '20',
    depositCents: null,
    items: [
      { id: 'l', description: 'Movers', qty: '2', unitPriceCents: 15000 },
    ],
  };
  expect(editContent(quote, sydney)).toEqual([
    'Valid until: 31 Mar 2027',
    'Deposit: 20%',
    'Movers: 2 × $150.00',
  ]);
});

test('stages, times and nested fields read as words', () => {
  const args = {
    stage: 'in_progress',
    start: '2027-01-14T22:30:00.000Z',
    tags: ['piano', 'stairs'],
    fromAccess: { floor: 2, lift: false, parking: '' },
  };
  expect(editContent(args, sydney)).toEqual([
    'Stage: In progress',
    'Start: Fri 15 Jan 2027, 09:30',
    'Tags: piano, stairs',
    'From access (Floor: 2, Lift: No)',
  ]);
});
