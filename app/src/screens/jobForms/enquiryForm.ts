import * as field from '@vanbook/core/records/fields';
import { jobSchema } from '@vanbook/core/records/jobs';
import { z } from 'zod';
import type { FormOf } from '../../components/forms';
import { placesSchema } from './PlaceFields';
import { typedDatesSchema } from './typedDates';

export const enquirySchema = z.object({
  customerId: field.id.nullable(),
  notCustomerId: field.id.nullable(),
  phone: field.optionalPhone,
  /** A known customer's need not be typed. */
  name: field.shortText,
  email: field.optionalEmail,
  title: field.shortText,
  source: jobSchema.shape.source,
  note: field.longText,
  ...typedDatesSchema.shape,
  ...placesSchema.shape,
});

export type EnquiryForm = FormOf<typeof enquirySchema>;
