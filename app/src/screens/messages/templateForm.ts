import { plainWords } from '@vanbook/core/engine/validate';
import { businessSchema, type Business } from '@vanbook/core/records/business';
import {
  templateSchema,
  type Template,
  type TemplateKind,
} from '@vanbook/core/records/messages';
import {
  channelsOf,
  placeholderProblem,
  wordingFor,
} from '@vanbook/core/rules/templates';
import { z } from 'zod';
import type { FormOf } from '../../components/forms';
import { saveMessageSettings } from '../../usecases/messages';
import { isOff, TIMINGS } from './timings';

const wordingSchema = z.object({
  enabled: z.boolean(),
  body: templateSchema.shape.body.superRefine((body, check) => {
    const problem = placeholderProblem(body);
    if (problem) check.addIssue({ code: 'custom', message: problem });
  }),
});

const fieldsSchema = z.object({
  on: z.boolean(),
  wait: z.number().nullish(),
  email: wordingSchema.optional(),
  sms: wordingSchema.optional(),
});
type Fields = z.infer<typeof fieldsSchema>;
export type TemplateForm = FormOf<typeof fieldsSchema>;

export function schemaFor(kind: TemplateKind): typeof fieldsSchema {
  const timing = TIMINGS[kind];
  return fieldsSchema.superRefine(({ on, wait }, check) => {
    if (!timing || !on) return;
    // A blank would otherwise pass for chasing's "off".
    const { error } = z
      .object({ wait: businessSchema.shape[timing.setting] })
      .safeParse({ wait: wait ?? undefined }, { error: plainWords });
    for (const { path, message } of error?.issues ?? [])
      check.addIssue({ code: 'custom', path, message });
  });
}

export function fieldsOf(
  business: Business,
  templates: readonly Template[],
  kind: TemplateKind,
): Fields {
  const timing = TIMINGS[kind];
  const fields: Fields = {
    on: !isOff(business, kind),
    wait: timing && (business[timing.setting] ?? timing.chasing?.usual),
  };
  for (const channel of channelsOf(kind)) {
    const { enabled, body } = wordingFor(templates, kind, channel);
    fields[channel] = { enabled, body };
  }
  return fields;
}

export function saveFields(
  kind: TemplateKind,
  { on, wait }: Fields,
  changed: Partial<Fields>,
): Promise<void> {
  const setting =
    ('on' in changed || 'wait' in changed) && TIMINGS[kind]?.setting;
  return saveMessageSettings(
    channelsOf(kind).flatMap(channel => {
      const wording = changed[channel];
      return wording ? { ...wording, kind, channel } : [];
    }),
    setting ? { [setting]: on ? wait : null } : undefined,
  );
}
