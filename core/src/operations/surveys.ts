import { z } from 'zod';
import {
  defineOperation,
  EVERYONE,
  OFFICE,
} from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import { withFields } from '../engine/Records.ts';
import { notFound, refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import {
  householdItemSchema,
  surveyItemSchema,
  surveySchema,
  type Survey,
} from '../records/site.ts';
import { mayWorkOn, requireJob } from './steps/jobSteps.ts';

export const saveSurvey = defineOperation({
  type: 'survey.save',
  args: surveySchema.omit({ id: true }).partial().extend({ jobId: field.id }),
  roles: EVERYONE,
  async apply(context, { jobId, ...changed }) {
    await requireJob(context, jobId);
    const before = await context.records.get('surveys', jobId);
    const blank: Survey = {
      id: jobId,
      jobId,
      fromAccess: null,
      toAccess: null,
      printWithQuote: false,
    };
    context.records.put(
      'surveys',
      before,
      withFields(before ?? blank, changed),
    );
  },
});

/** Carries the difference, so that the taps of two people counting the same house both count. */
export const countSurveyItem = defineOperation({
  type: 'surveyItem.count',
  args: surveyItemSchema
    .pick({ jobId: true, room: true, name: true, litres: true })
    .extend({ by: z.int().min(-9999).max(9999) }),
  roles: EVERYONE,
  async apply(context, { by, ...item }) {
    const { records, at } = context;
    await requireJob(context, item.jobId);
    const id = deriveId(
      'survey item',
      item.jobId,
      JSON.stringify([item.room, item.name]).toLowerCase(),
    );
    const before = await records.get('surveyItems', id);
    const count = (before?.count ?? 0) + by;
    if (count > 9999)
      throw refuse('too_large', 'That is too many of one item.', 'by');
    if (count > 0) {
      const fresh = {
        ...item,
        id,
        fragile: false,
        dismantle: false,
        loaded: false,
        createdAt: at,
      };
      records.put('surveyItems', before, { ...(before ?? fresh), count });
    } else if (before) {
      records.remove('surveyItems', [before]);
    }
    return { surveyItemId: id };
  },
});

export const updateSurveyItem = defineOperation({
  type: 'surveyItem.update',
  args: surveyItemSchema
    .pick({ litres: true, fragile: true, dismantle: true, loaded: true })
    .partial()
    .extend({ id: field.id }),
  roles: EVERYONE,
  async apply(context, { id, ...changed }) {
    const item = await context.records.require('surveyItems', id);
    if (!(await mayWorkOn(context, item.jobId))) throw notFound('surveyItems');
    context.records.update('surveyItems', item, changed);
  },
});

export const saveHouseholdItem = defineOperation({
  type: 'householdItem.save',
  args: householdItemSchema.extend({ hidden: z.boolean().default(false) }),
  roles: OFFICE,
  async apply({ records }, item) {
    records.put(
      'householdItems',
      await records.get('householdItems', item.id),
      item,
    );
  },
});
