import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { ScreenName } from '../../app/src/navigation/routes.ts';
import { SCREENS } from '../../app/src/navigation/screenList.ts';
import { seedFirm } from '../../dev/seedFirm.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';

let rig: BrowserRig;
let firm: Awaited<ReturnType<typeof seedFirm>>;
let visits: Record<ScreenName, Record<string, string>>;

beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-09T23:00:00Z' });
  firm = await seedFirm(rig.server);
  const { today, completed, partPaid } = firm.jobs;
  const crew = await rig.server.signIn(firm.logins.crew.email);
  const photo = (await crew.sync()).photos.find(
    row => row.jobId === today.jobId,
  )!;
  const job = { jobId: today.jobId };
  const doneJob = { jobId: completed.jobId };
  const customer = { customerId: today.customerId };

  // What each screen is opened with.
  visits = {
    Pipeline: {},
    Enquiries: {},
    MySchedule: {},
    LostJobs: {},
    FindJob: {},
    NewEnquiry: {},
    Job: job,
    JobEdit: job,
    JobDates: job,
    JobHistory: doneJob,
    Photo: { ...job, photoId: photo.id },
    Survey: job,
    SurveyRoom: { ...job, room: 'Kitchen' },
    LoadList: job,
    SignOff: doneJob,
    Hours: doneJob,
    HouseholdItems: {},
    Vehicles: {},
    Calendar: {},
    Attention: {},
    Customers: {},
    Customer: customer,
    CustomerEdit: customer,
    MergeCustomers: customer,
    ImportCustomers: {},
    Quote: job,
    Invoices: {},
    Invoice: { invoiceId: partPaid.invoiceId },
    InvoiceEdit: { invoiceId: completed.invoiceId },
    PriceList: {},
    Package: {},
    Preview: { kind: 'jobSheet', id: today.jobId },
    Messages: {},
    Templates: {},
    Template: { kind: 'reminder' },
    Intake: {},
    Reports: {},
    ReportRecords: {
      figure: 'revenue',
      first: '2027-03-01',
      last: '2027-03-31',
    },
    Export: {},
    TimeOff: {},
    Team: {},
    InviteMember: {},
    Member: { memberId: crew.memberId },
    Settings: {},
    BusinessProfile: {},
    Billing: {},
    Notices: {},
    Accounting: {},
    Backups: {},
    CalendarFeed: {},
    Unsent: {},
    Devices: {},
    More: {},
  };
});
afterAll(() => rig.stop());

function linkTo(path: string, params: Record<string, string>) {
  const query = new URLSearchParams(params);
  const filled = path.replace(/\/:(\w+)\??/g, (_, name) => {
    query.delete(name);
    return params[name] ? `/${params[name]}` : '';
  });
  return query.size ? `${filled}?${query}` : filled;
}

test('every screen has a visit', () => {
  expect(Object.keys(visits).sort()).toEqual(Object.keys(SCREENS).sort());
});

describe.each([
  ['owner', 'small', 'light'],
  ['office', 'desk', 'dark'],
  ['crew', 'phone', 'dark'],
] as const)('as %s, at %s size in the %s theme', (role, size, scheme) => {
  let app: Visitor;
  beforeAll(async () => {
    app = await rig.visitAs(firm.logins[role], { size, scheme });
  });
  afterAll(() => app.close());

  test.each(Object.entries(SCREENS))(
    '%s',
    async (name, { path, title, roles }) => {
      await app.open(linkTo(path, visits[name]));
      await expect.poll(() => app.page.title()).toBe(`${title} · Vanbook`);
      await app.page
        .getByRole('progressbar')
        .and(app.page.getByLabel('Loading'))
        .first()
        .waitFor({ state: 'detached', timeout: 60_000 });

      expect(await app.accessFaults()).toEqual([]);
      expect(
        await app
          .text(/^Not open to your role$|^Something went wrong$| is not here$/)
          .allInnerTexts(),
      ).toEqual(
        (roles?.includes(role) ?? true) ? [] : ['Not open to your role'],
      );
      expect(app.errors.splice(0)).toEqual([]);
    },
  );
});
