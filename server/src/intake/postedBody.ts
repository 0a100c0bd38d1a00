import type { FastifyRequest } from 'fastify';

const FORM_LIMITS = {
  parts: 100,
  fieldSize: 100_000,
  files: 20,
  fileSize: 20 * 1024 * 1024,
};

/** A request's body, with a multipart form read as any other is. Of a file, only its name is kept. */
export async function postedBody(request: FastifyRequest): Promise<unknown> {
  if (!request.isMultipart()) return request.body;
  const fields = new Map<string, unknown[]>();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'file') part.file.resume();
      const value =
        part.type === 'file'
          ? part.filename && `${part.filename} (not kept)`
          : part.value;
      fields.set(part.fieldname, [
        ...(fields.get(part.fieldname) ?? []),
        value ?? '',
      ]);
    }
  } catch (error) {
    // The parser gives no status to a form that is cut short, which is still the caller's fault.
    throw Object.assign(error as Error, {
      statusCode: (error as { statusCode?: number }).statusCode ?? 400,
    });
  }
  return Object.fromEntries(fields);
}
