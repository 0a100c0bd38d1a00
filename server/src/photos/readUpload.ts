import { Refusal } from '@vanbook/core/engine/Refusal';
import { validate } from '@vanbook/core/engine/validate';
import * as field from '@vanbook/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const MOST_MEGABYTES = 25;
const FORM_LIMITS = {
  fileSize: MOST_MEGABYTES * 1024 * 1024,
  files: 1,
  fields: 20,
  fieldSize: 1000,
};
const NO_FILE = 'Attach the photo as a file.';

export const uploadSchema = z.object({
  id: field.id,
  jobId: field.id,
  noteId: field.id.optional(),
  at: field.instant.optional(),
  file: z.custom<Buffer>(
    value => Buffer.isBuffer(value) && value.length > 0,
    NO_FILE,
  ),
});
export type Upload = z.infer<typeof uploadSchema>;

const refusalOf = ({ statusCode }: { statusCode?: number }): Refusal =>
  statusCode === 413
    ? new Refusal(413, {
        code: 'too_big',
        message: `Send one photo at a time, of up to ${MOST_MEGABYTES} MB.`,
        field: 'file',
      })
    : new Refusal(400, {
        code: 'malformed',
        message: 'Send id, jobId and file as a whole multipart form.',
      });

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS }))
      form.set(
        part.fieldname,
        part.type === 'file' ? await part.toBuffer() : part.value || undefined,
      );
  } catch (error) {
    throw refusalOf(Object(error));
  }
  return validate(uploadSchema, Object.fromEntries(form));
}
