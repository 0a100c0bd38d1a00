import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { plainWords } from '@vanbook/core/engine/validate';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { changedValues, useFormDraft } from '../../hooks/useFormDraft';
import { messageOf } from '../../store/toasts';

/** The fields on screen, each with what is wrong with its text if that cannot be read. */
type ShownFields = Map<string, string | undefined>;

export interface FormStatus {
  submit: () => Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** Why the last save failed, when no field on screen is at fault. */
  failure: string | undefined;
  /** Unlike `busy`, true from the very moment of the tap. */
  isSaving: () => boolean;
}

type Save<Out> = (values: Out, changed: Partial<Out>) => unknown;

export interface AppForm<In extends FieldValues, Out = In>
  extends UseFormReturn<In, unknown, Out>, FormStatus {
  /** Submits to another action than the form's own, such as Send beside Save draft. */
  submitWith: (save: Save<Out>) => Promise<void>;
  /** Marks the faults, and from then on checks each field as it is typed. */
  markFaults: () => Promise<void>;
  shownFields: ShownFields;
}

export type FormOf<S extends z.ZodType<FieldValues, FieldValues>> = AppForm<
  z.input<S>,
  z.output<S>
>;

interface FormOptions<In, Out> {
  schema: z.ZodType<Out, In>;
  /** Read once. A field that starts blank may be null. */
  defaults: NoInfer<{ [K in keyof In]?: In[K] | null }>;
  onSubmit: Save<NoInfer<Out>>;
  /** Keeps unsaved typing on the device under this name, should the system end the app. */
  draft?: string;
}

function resolverFor<In extends FieldValues, Out>(
  schema: z.ZodType<Out, In>,
  shownFields: ShownFields,
): Resolver<In, unknown, Out> {
  const check = zodResolver(schema, { error: plainWords }) as Resolver<
    In,
    unknown,
    Out
  >;
  return async (...args) => {
    const result = await check(...args);
    const unreadable = [...shownFields].filter(([, problem]) => problem);
    if (unreadable.length === 0) return result;
    const errors = result.errors as FieldErrors<In>;
    for (const [name, message] of unreadable)
      set(errors, name, { type: 'unreadable', message });
    return { values: {}, errors };
  };
}

export function useAppForm<In extends FieldValues, Out extends FieldValues>({
  schema,
  defaults,
  onSubmit,
  draft,
}: FormOptions<In, Out>): AppForm<In, Out> {
  const [shownFields] = useState<ShownFields>(() => new Map());
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);
  const form = useForm<In, unknown, Out>({
    defaultValues: defaults as DefaultValues<In>,
    resolver: resolverFor(schema, shownFields),
  });
  const { isDirty, errors } = form.formState;
  useFormDraft(form, draft);

  // A failure is about the values that were submitted, so it goes when they change.
  useEffect(() => {
    if (failure) return form.watch(() => setFailure(undefined)).unsubscribe;
  }, [form, failure]);

  function changedIn(values: Out): Partial<Out> {
    const typed = changedValues(form);
    const changed = Object.entries(values).filter(([key]) => key in typed);
    return Object.fromEntries(changed) as Partial<Out>;
  }

  function showFailure(error: unknown): void {
    const field = error instanceof Refusal ? error.body.field : undefined;
    const message = messageOf(error);
    if (field && shownFields.has(field))
      form.setError(field as Path<In>, { message }, { shouldFocus: true });
    else setFailure(message);
  }

  // A fault in a field that is not on screen would otherwise stop the form without a word.
  function showHiddenFault(found: FieldErrors<In>): void {
    if ([...shownFields.keys()].some(name => get(found, `${name}.message`)))
      return;
    setFailure(
      schema.safeParse(form.getValues(), { error: plainWords }).error?.issues[0]
        ?.message,
    );
  }

  // It draws every field again, so a save that goes well skips it.
  const markFaults = (): Promise<void> =>
    form.handleSubmit(() => {}, showHiddenFault)();

  async function submitWith(save: Save<Out>): Promise<void> {
    if (saving.current) return;
    setFailure(undefined);
    const { data: values } = schema.safeParse(form.getValues());
    if (!values || [...shownFields.values()].some(Boolean)) return markFaults();
    saving.current = true;
    setBusy(true);
    try {
      await save(values, changedIn(values));
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      await markFaults();
      showFailure(error);
    } finally {
      saving.current = false;
      setBusy(false);
    }
  }

  // A text field at fault takes the focus and so scrolls into view. A picker cannot, and may be out of sight.
  const faults = [...shownFields.keys()].flatMap(
    name => (get(errors, name) as FieldError | undefined) ?? [],
  );
  const mayBeUnseen =
    faults.length > 0 &&
    !faults.some(({ type, ref }) => type === 'unreadable' || ref?.focus);

  // Added to the library's own object, which keeps its identity between renders.
  return Object.assign(form, {
    submit: () => submitWith(onSubmit),
    submitWith,
    markFaults,
    busy,
    dirty: isDirty,
    failure:
      failure ?? (mayBeUnseen ? 'Check the marked field above.' : undefined),
    isSaving: () => saving.current,
    shownFields,
  });
}
