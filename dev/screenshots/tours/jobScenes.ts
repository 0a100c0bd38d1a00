import type { FeaturedJobs } from '../../sample/showcase.ts';
import { MENU, type, type Scenes } from '../steps.ts';

export const jobPath = ({ jobId }: { jobId: string }): string =>
  `jobs/${jobId}`;

export function jobScenes(jobs: FeaturedJobs): Scenes {
  const today = jobPath(jobs.today);
  return {
    pipeline: ['pipeline'],
    'pipeline-confirmed': ['pipeline?stage=confirmed'],
    enquiries: ['enquiries'],
    'mark-lost': ['enquiries', 'Mark lost'],
    attention: ['attention'],
    lost: ['lost'],
    find: ['find'],
    found: ['find', type('Search jobs', 'an')],
    new: ['enquiries/new'],
    'new-errors': ['enquiries/new', type(/^Email/, 'amara@'), 'Save enquiry'],
    'new-known-caller': ['enquiries/new', type(/^Name/, 'Whit')],
    discard: ['enquiries/new', type(/^Name/, 'Jo'), 'Back'],
    enquiry: [jobPath(jobs.emailEnquiry)],
    bounced: [jobPath(jobs.bouncedQuote)],
    confirmed: [today],
    'needs-cover': [jobPath(jobs.needsCover)],
    'in-progress': [jobPath(jobs.multiDay)],
    completed: [jobPath(jobs.completed)],
    cancelled: [jobPath(jobs.cancelled)],
    menu: [today, MENU],
    cancel: [today, MENU, /^Cancel/],
    delete: [jobPath(jobs.webEnquiry), MENU, 'Delete job'],
    'start-early': [jobPath(jobs.overnight), 'Start job'],
    'confirm-unaccepted': [jobPath(jobs.sentQuote), 'Confirm job'],
    conflict: [`${today}/date`, /^Date:/, /11 March/, 'Save date'],
    assign: [jobPath(jobs.needsCover), 'Change crew'],
    note: [today, 'Add note', 'Save note'],
    'log-call': [today, 'Log a call or reply'],
    edit: [`${today}/edit`],
    dates: [`${today}/date`],
    'pick-day': [`${today}/date`, /^Date:/],
    'pick-time': [`${today}/date`, 'Pick from a list'],
    history: [`${jobPath(jobs.completed)}/history`],
    'not-found': ['jobs/gone'],
  };
}

export function siteScenes(jobs: FeaturedJobs): Scenes {
  const today = jobPath(jobs.today);
  const done = jobPath(jobs.completed);
  return {
    photo: [today, 'Photo 1'],
    'delete-photo': [today, 'Photo 1', 'Delete photo'],
    'survey-empty': [`${jobPath(jobs.webEnquiry)}/survey`],
    'load-list-empty': [`${jobPath(jobs.tomorrow)}/load-list`],
    survey: [`${today}/survey`],
    'survey-access': [`${today}/survey`, /Driveway/],
    'other-room': [`${today}/survey`, 'Other room'],
    room: [`${today}/survey/Kitchen`],
    'room-item': [`${today}/survey/Kitchen`, /^Details:/],
    'next-room': [`${today}/survey/Kitchen`, 'Next room'],
    'load-list': [`${today}/load-list`],
    'sign-off': [`${jobPath(jobs.inProgress)}/sign-off`],
    signed: [`${done}/sign-off`],
    damage: [`${done}/sign-off`, 'Note damage'],
    hours: [`${done}/hours`],
    break: [`${done}/hours`, 'Add a break'],
    complete: [jobPath(jobs.inProgress), 'Complete'],
  };
}

export const CALENDAR_SCENES: Scenes = {
  day: ['calendar?view=day'],
  week: ['calendar?view=week'],
  team: ['calendar?view=team'],
  month: ['calendar?view=month'],
  'go-to': ['calendar?view=month', 'March 2027'],
  show: ['calendar?view=week', /^Showing/],
  'time-off': ['time-off'],
  'add-time-off': ['time-off', 'Add time off', 'Save time off'],
  'remove-time-off': ['time-off', /^Remove time off/],
  link: ['calendar-link'],
};
