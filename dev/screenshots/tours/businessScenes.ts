import type { SampleFirm } from '../../sample/generateFirm.ts';
import type { Scenes } from '../steps.ts';

const MARCH = 'first=2027-03-01&last=2027-03-31';

export const businessScenes = ({ crew }: SampleFirm['logins']): Scenes => ({
  messages: ['messages?status=queued'],
  'messages-failed': ['messages?status=failed'],
  message: ['messages?status=failed', /Malhotra/],
  dismiss: ['messages?status=failed', 'Dismiss'],
  templates: ['settings/messages'],
  template: ['settings/messages/reminder'],
  'test-send': ['settings/messages/reminder', 'Send a test'],
  intake: ['settings/intake'],
  'replace-key': ['settings/intake', 'Replace key'],
  reports: ['reports'],
  'reports-custom': ['reports', 'Custom'],
  revenue: [`reports/revenue?${MARCH}`],
  'jobs-done': [`reports/completed?${MARCH}`],
  export: ['export'],
  'export-xero': ['export', /^What to export:/, /Xero/],
  team: ['team'],
  invite: ['team/invite', 'Send invitation'],
  member: [`team/${crew.memberId}`],
  deactivate: [`team/${crew.memberId}`, /^Deactivate/],
  settings: ['settings'],
  profile: ['settings/business'],
  'time-zone': ['settings/business', /^Time zone:/],
  billing: ['settings/billing'],
  accounting: ['settings/accounting'],
  backups: ['settings/backups'],
  vehicles: ['settings/vehicles'],
  vehicle: ['settings/vehicles', /^Luton/],
  retire: ['settings/vehicles', /^Luton/, 'Retire'],
  items: ['settings/household-items'],
  item: ['settings/household-items', 'Add item'],
  devices: ['devices'],
  more: ['more'],
});
