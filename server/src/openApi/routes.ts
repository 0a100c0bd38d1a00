import { findOperation } from '@vanbook/core/operations/catalogue';
import * as auth from '@vanbook/core/protocol/auth';
import {
  backupStatusSchema,
  downloadSchema,
} from '@vanbook/core/protocol/backups';
import { calendarFeedLinkSchema } from '@vanbook/core/protocol/calendarFeed';
import {
  importAnswerSchema,
  importQuerySchema,
} from '@vanbook/core/protocol/imports';
import {
  OPERATION_ROUTES,
  type RoutedType,
} from '@vanbook/core/protocol/operationRoutes';
import { serverStatusSchema } from '@vanbook/core/protocol/serverStatus';
import {
  deliverySchema,
  outboxAnswerSchema,
} from '@vanbook/core/protocol/sync';
import { enquirySchema } from '@vanbook/core/records/enquiries';
import { id } from '@vanbook/core/records/fields';
import { newBusinessSchema } from '@vanbook/core/rules/newBusiness';
import { z } from 'zod';
import { answerSchema } from '../customerPages/answerForms.ts';
import { uploadSchema } from '../photos/readUpload.ts';
import { pullQuerySchema } from '../sync/Pulls.ts';
import { BATCH, PAGE } from './syncSchemas.ts';

/** A schema alone means JSON. Otherwise there is one for each media type. */
export type Content = z.ZodType | Record<string, z.ZodType>;

export interface Route {
  summary: string;
  /** It needs no session. */
  open?: true;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: Content;
  /** Of a success, if not 200. */
  status?: number;
  answer?: Content;
}

const NOTHING = z.object({});
const HTML = { 'text/html': z.string() };
const FORM = 'application/x-www-form-urlencoded';
const KEY = z.object({ key: z.string().optional() });
const ENQUIRY = enquirySchema.extend(KEY.shape);

function operationRoute(
  type: RoutedType,
  answer: z.ZodType = NOTHING,
): Record<string, Route> {
  const { path, subject } = OPERATION_ROUTES[type];
  const args = findOperation(type)?.args as z.ZodObject;
  return {
    [`POST ${path}`]: {
      summary: `The operation ${type}`,
      headers: z.object({ 'Idempotency-Key': z.string().optional() }),
      body: args
        .extend<z.ZodRawShape>({ ...deliverySchema.shape, id: id.optional() })
        .omit({ [subject]: true }),
      answer,
    },
  };
}

/** Every route, with the schemas that it checks its requests against. */
export const ROUTES: Record<string, Route> = {
  'GET /': { summary: 'Leads to the app', open: true, status: 302 },
  'GET /app': { summary: 'Leads to the app', open: true, status: 302 },
  'GET /app/*': {
    summary: 'The app’s screens and files',
    open: true,
    answer: HTML,
  },
  'GET /health': {
    summary: 'Answers once the server is ready',
    open: true,
    answer: z.object({ status: z.literal('ok') }),
  },
  'GET /openapi.json': {
    summary: 'This document',
    open: true,
    answer: NOTHING,
  },
  'GET /pdf-fonts/:name': {
    summary: 'A font for PDFs made in a browser',
    open: true,
    answer: { 'application/octet-stream': z.file() },
  },
  'GET /server/status': {
    summary: 'What the server has been set up with',
    answer: serverStatusSchema,
  },

  'POST /auth/email/request': {
    summary: 'Emails a sign-in code',
    open: true,
    body: auth.codeRequestSchema,
    answer: auth.codeSentSchema,
  },
  'POST /auth/email/verify': {
    summary: 'Exchanges the code for tokens',
    open: true,
    body: auth.verifyRequestSchema,
    answer: auth.signedInSchema,
  },
  'POST /auth/refresh': {
    summary: 'Renews both tokens',
    open: true,
    body: auth.refreshRequestSchema,
    answer: auth.signedInSchema,
  },
  'POST /auth/invitations/accept': {
    summary: 'Chooses one of several invitations',
    body: auth.membershipSchema,
    answer: auth.membershipSchema,
  },
  'POST /auth/sign-out': { summary: 'Ends this session', answer: NOTHING },
  'GET /auth/devices': {
    summary: 'Lists the caller’s sessions',
    answer: auth.devicesSchema,
  },
  'DELETE /auth/devices/:id': {
    summary: 'Ends one of the caller’s sessions',
    answer: NOTHING,
  },
  'POST /businesses': {
    summary: 'Creates a business, with the caller as its owner',
    body: newBusinessSchema,
    answer: auth.membershipSchema,
  },

  'GET /sync': {
    summary: 'The rows that changed since a cursor',
    query: pullQuerySchema,
    answer: PAGE,
  },
  'POST /outbox': {
    summary: 'Runs operations in order, each once',
    body: BATCH,
    answer: outboxAnswerSchema,
  },
  ...operationRoute('job.setStage', z.object({ version: z.int() })),
  ...operationRoute('job.assign'),
  ...operationRoute('quote.send'),
  ...operationRoute('quote.accept', z.object({ invoiceId: id })),
  ...operationRoute('invoice.send'),
  ...operationRoute('payment.record', z.object({ paymentId: id })),
  'POST /photos': {
    summary: 'Adds a photo to a job',
    body: { 'multipart/form-data': uploadSchema.extend({ file: z.file() }) },
    answer: z.object({ id }),
  },
  'GET /photos/:id': {
    summary: 'A photo’s file',
    answer: { 'image/jpeg': z.file() },
  },
  'POST /imports/customers': {
    summary: 'Imports customers from a CSV or xlsx file',
    query: importQuerySchema,
    body: { 'application/octet-stream': z.file() },
    answer: importAnswerSchema,
  },

  'GET /intake': {
    summary: 'A ready-made enquiry form',
    open: true,
    query: KEY.required(),
    answer: HTML,
  },
  'OPTIONS /intake': {
    summary: 'Lets any website post an enquiry',
    open: true,
    status: 204,
  },
  'POST /intake': {
    summary: 'Takes an enquiry from a form or an email',
    open: true,
    query: KEY,
    body: {
      'application/json': ENQUIRY,
      [FORM]: ENQUIRY,
      'multipart/form-data': ENQUIRY,
      'message/rfc822': z.file(),
    },
    answer: {
      'application/json': z.object({ received: z.literal(true) }),
      ...HTML,
    },
  },
  'POST /intake/key': {
    summary: 'Replaces the intake key',
    answer: z.object({ intakeKey: z.string() }),
  },

  'GET /view/:kind/:secret': {
    summary: 'A customer’s quote, invoice or receipt',
    open: true,
    answer: HTML,
  },
  'GET /view/:kind/:secret/pdf': {
    summary: 'The same, as a PDF',
    open: true,
    answer: { 'application/pdf': z.file() },
  },
  'POST /view/:kind/:secret': {
    summary: 'A customer accepts or declines a quote',
    open: true,
    body: { [FORM]: answerSchema },
    status: 303,
  },

  'GET /calendar-feed': {
    summary: 'The caller’s calendar link',
    answer: calendarFeedLinkSchema,
  },
  'POST /calendar-feed': {
    summary: 'Makes a calendar link, in place of any other',
    answer: calendarFeedLinkSchema,
  },
  'DELETE /calendar-feed': {
    summary: 'Revokes the calendar link',
    answer: calendarFeedLinkSchema,
  },
  'GET /calendar-feed/:file': {
    summary: 'A member’s own jobs, as iCalendar',
    open: true,
    answer: { 'text/calendar': z.string() },
  },

  'GET /backups': { summary: 'How backups stand', answer: backupStatusSchema },
  'POST /download': {
    summary: 'Makes a short-lived link to all that the business holds',
    answer: downloadSchema,
  },
  'GET /download/:ticket': {
    summary: 'All that a business holds',
    open: true,
    answer: { 'application/zip': z.file() },
  },
};
