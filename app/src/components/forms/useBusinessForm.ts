import type { Business } from '@vanbook/core/records/business';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { edit } from '../../usecases/edit';
import { toast } from '../ui';
import { useAppForm, type AppForm } from './useAppForm';

/** A form over some of the business's fields. It saves those that changed, and goes back. */
export function useBusinessForm<
  In extends FieldValues,
  Out extends Partial<Business>,
>(schema: z.ZodType<Out, In>, saved = 'Saved'): AppForm<In, Out> {
  const navigation = useAppNavigation();
  return useAppForm({
    schema,
    defaults: schema.parse(useBusiness()) as FieldValues as In,
    async onSubmit(_values, changed) {
      if (Object.keys(changed).length) await edit('business.update', changed);
      navigation.goBack();
      toast(saved);
    },
  });
}
