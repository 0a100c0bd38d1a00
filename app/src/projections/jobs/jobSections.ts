import type { Reader } from '../../repositories/Reader';
import { jobPapers } from '../billing/billing';
import { jobMessages, LOGGED_AT_FIRST, messageLog } from '../messages';
import { jobPhotos } from '../site/photos';
import { jobHours, latestSignOff, surveyItems } from '../site/site';
import { jobNotes } from './jobDetail';

const SECTIONS = [
  jobNotes,
  jobPapers,
  jobHours,
  surveyItems,
  latestSignOff,
  jobPhotos,
  jobMessages,
];

/** Asks what the sections of a job's screen will, so that their answers are waiting when they mount. */
export async function readSectionsAhead(
  reader: Reader,
  jobId: string,
): Promise<void> {
  await Promise.all([
    ...SECTIONS.map(section => section(reader, jobId)),
    messageLog(reader, { jobId }, LOGGED_AT_FIRST),
  ]);
}
