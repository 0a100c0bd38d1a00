import type { SampleFirm } from '../../sample/generateFirm.ts';
import { once } from '../steps.ts';
import type { Studio } from '../Studio.ts';
import { jobPath } from './jobScenes.ts';

/** A crew leader's morning. The `offline` scenes each follow from the one before, and change today's job. */
export async function tourCrew(
  studio: Studio,
  { jobs, logins }: SampleFirm,
): Promise<void> {
  const crew = studio.sitter(logins.crew);
  const office = await studio.rig.server.signIn(logins.office.email);
  const today = jobPath(jobs.today);

  await studio.shoot(crew, 'crew', {
    schedule: ['schedule'],
    job: [today],
    'job-done': [jobPath(jobs.completed)],
    quote: [`${today}/quote`],
    more: ['more'],
    'calendar-link': [
      'calendar-link',
      app => app.button(/^(Make my|Copy) link$/).click(),
    ],
    'no-permission': ['invoices'],
  });

  await studio.shoot(crew, 'offline', {
    job: [
      today,
      once(async app => {
        await app.setOffline(true);
        await app.button('Start job').click();
        await app.text('Waiting to upload').waitFor();
        await app.button('Add note').click();
        await app.field('Note').fill('The lift is out, so we took the stairs.');
        await app.button('Save note').click();
      }),
    ],
    schedule: ['schedule'],
    unsent: ['unsent'],
    devices: ['devices'],
    'sign-out': ['more', 'Sign out'],
    'not-saved': [
      'unsent',
      once(async app => {
        await office.must('job.update', {
          id: jobs.today.jobId,
          end: '2027-03-10T05:00:00Z',
        });
        await office.must('job.assign', {
          jobId: jobs.unassigned.jobId,
          memberId: logins.crew.memberId,
        });
        await app.setOffline(false);
        await app.button('Apply again').waitFor();
      }),
    ],
    notices: ['notices'],
  });
}
