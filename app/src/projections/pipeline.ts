import { STAGES, type Stage } from '@vanbook/core/records/jobs';
import { IN_LIST } from '../repositories/cachedRows';
import type { Reader } from '../repositories/Reader';
import { wordConditions } from './customerSearch';
import { jobCards, type JobSummary } from './jobCards';

export interface PipelineColumn {
  stage: Stage;
  count: number;
  cards: JobSummary[];
}

export interface Enquiry extends JobSummary {
  /** Its first note: what the customer wrote or said. */
  message?: string;
}

export const PAGE_SIZE = 12;

/** Booked work comes in the order in which it will be done, and the rest with the latest change first. */
const orderIn = (stage: Stage): string =>
  stage === 'confirmed' ? 'start' : 'updatedAt DESC';

/** `limits` holds the columns that have been scrolled past their first page. */
export async function pipeline(
  reader: Reader,
  limits: Partial<Record<Stage, number>>,
): Promise<PipelineColumn[]> {
  const columns = await reader.sql<{
    stage: Stage;
    count: number;
    ids: string;
  }>(
    STAGES.map(stage => {
      const inColumn = `FROM jobs WHERE lost = 0 AND stage = '${stage}'`;
      return `SELECT '${stage}' AS stage, (SELECT count(*) ${inColumn}) AS count,
        (SELECT json_group_array(id) FROM (SELECT id ${inColumn} ORDER BY ${orderIn(stage)} LIMIT ?)) AS ids`;
    }).join(' UNION ALL '),
    STAGES.map(stage => limits[stage] ?? PAGE_SIZE),
  );
  const ids = columns.flatMap((column): string[] => JSON.parse(column.ids));
  const cards = await jobCards(reader, `id ${IN_LIST}`, [JSON.stringify(ids)]);
  cards.sort((a, b) => ids.indexOf(a.job.id) - ids.indexOf(b.job.id));
  return columns.map(({ stage, count }) => ({
    stage,
    count,
    cards: cards.filter(({ job }) => job.stage === stage),
  }));
}

export async function openEnquiries(
  reader: Reader,
  limit: number,
): Promise<Enquiry[]> {
  const cards = await jobCards(
    reader,
    "lost = 0 AND stage = 'enquiry' ORDER BY createdAt, id LIMIT ?",
    [limit],
  );
  const notes = await reader.rows(
    'notes',
    `jobId ${IN_LIST} ORDER BY createdAt`,
    [JSON.stringify(cards.map(({ job }) => job.id))],
  );
  return cards.map(card => ({
    ...card,
    message: notes.find(note => note.jobId === card.job.id)?.body,
  }));
}

export async function lostJobs(
  reader: Reader,
  text: string,
  limit: number,
): Promise<JobSummary[]> {
  const words = await wordConditions(reader, text);
  const found = words.length
    ? `EXISTS (SELECT 1 FROM customers WHERE id = jobs.customerId AND ${words.map(([sql]) => sql).join(' AND ')})`
    : 'TRUE';
  return jobCards(
    reader,
    `rowid IN (SELECT rowid FROM jobs WHERE lost = 1 AND ${found} ORDER BY updatedAt DESC LIMIT ?)
    ORDER BY updatedAt DESC`,
    [...words.flatMap(([, ...parameters]) => parameters), limit],
  );
}
