import { expect, test } from 'vitest';
import { STAGES } from '../records/jobs.ts';
import { stageObstacle } from './stages.ts';

const ready = (
  stage,
  { job = {}, quote = 'accepted', invoice = 'draft' } = {},
) => ({
  job: { stage, lost: false, start: '2027-03-08T00:00:00.000Z', ...job },
  quotes: [{ status: quote }],
  invoices: [{ status: invoice }],
});

const movesOf = role =>
  Object.fromEntries(
    STAGES.map(from => [
      from,
      STAGES.filter(to => !stageObstacle(ready(from), to, role)),
    ]),
  );

test.each(['owner', 'office'])(
  'the %s moves a job one stage either way',
  role => {
    expect(movesOf(role)).toEqual({
      enquiry: ['quoted'],
      quoted: ['enquiry', 'confirmed'],
      confirmed: ['quoted', 'in_progress'],
      in_progress: ['confirmed', 'completed'],
      completed: ['in_progress', 'invoiced'],
      invoiced: ['completed'],
    });
  },
);

test('crew only start and complete', () => {
  expect(movesOf('crew')).toEqual({
    enquiry: [],
    quoted: [],
    confirmed: ['in_progress'],
    in_progress: ['completed'],
    completed: [],
    invoiced: [],
  });
});

test.each([
  ['enquiry', 'quoted', { quote: 'draft' }, 'needs_sent_quote'],
  ['quoted', 'confirmed', { quote: 'sent' }, 'needs_accepted_quote'],
  ['quoted', 'confirmed', { job: { start: null } }, 'needs_start'],
  ['completed', 'invoiced', { invoice: 'void' }, 'needs_invoice'],
  ['confirmed', 'in_progress', { job: { lost: true } }, 'job_lost'],
])('%s does not become %s with %j', (from, to, lack, code) => {
  expect(stageObstacle(ready(from, lack), to, 'owner')).toMatchObject({
    status: 422,
    body: { code },
  });
});
