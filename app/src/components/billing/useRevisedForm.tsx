import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useMoney } from '../../hooks/useMoney';
import { discardSettled } from '../../usecases/device/unsent';
import { now } from '../../usecases/edit';
import { useAppForm, type AppForm } from '../forms';
import { Callout } from '../ui';

interface RevisedFormOptions<In, Out> {
  noun: 'quote' | 'invoice';
  schema: z.ZodType<Out, In>;
  /** The record as the device now holds it. Missing until it is first saved. */
  record: { id: string; revision: number; totalCents: number } | undefined;
  /** Its contents, as the form holds them. */
  contents: NoInfer<In>;
  draft: string;
  write: (
    values: NoInfer<Out>,
    revision: number | undefined,
  ) => Promise<{ revision: number }>;
  /** Follows a plain submit. */
  onSaved: () => void;
}

interface RevisedForm<In extends FieldValues, Out> {
  form: AppForm<In, Out>;
  /** For `submitWith`. Gives the revision that was saved. */
  save: (values: Out) => Promise<number>;
  /** The question to show in place of the form's buttons, while two people's changes clash. */
  clash: ReactElement | false;
}

/**
 * A form over a quote or invoice that someone else may change meanwhile. It follows their changes until something is
 * typed here. After that it keeps the typing, and asks whose changes stand.
 */
export function useRevisedForm<
  In extends FieldValues,
  Out extends FieldValues,
>({
  noun,
  schema,
  record,
  contents,
  draft,
  write,
  onSaved,
}: RevisedFormOptions<In, Out>): RevisedForm<In, Out> {
  const money = useMoney();
  // Contents are compared too, since a save that the server refuses leaves the other person's under the same revision.
  const revision = record?.revision;
  const text = record && JSON.stringify(schema.safeParse(contents).data);
  const seen = useRef({ revision, text, savedHere: false });
  const [clashing, setClashing] = useState(false);
  const [openedAt] = useState(now);
  const form = useAppForm<In, Out>({
    schema,
    draft,
    defaults: contents,
    onSubmit: values => save(values).then(onSaved),
  });

  async function save(values: Out): Promise<number> {
    if (clashing)
      throw new Error('Choose whose changes to keep, then save again.');
    const saved = await write(values, seen.current.revision);
    seen.current = { ...saved, text: JSON.stringify(values), savedHere: true };
    setClashing(false);
    return saved.revision;
  }

  function catchUp(): void {
    seen.current = { ...seen.current, revision, text };
    setClashing(false);
  }

  function takeTheirs(): void {
    catchUp();
    // A refused save is undone a moment before their version arrives, which the form must then follow.
    seen.current.savedHere = false;
    form.reset(contents);
  }

  /** Leaves the typing marked as unsaved against their version. */
  function keepMine(): void {
    const mine = form.getValues();
    takeTheirs();
    form.reset(mine, { keepDefaultValues: true });
  }

  /** The answer also settles a save from this form that the server refused. */
  async function answer(choice: () => void): Promise<void> {
    choice();
    if (record) await discardSettled(`${noun}.save`, record.id, openedAt);
  }

  const follow = useEffectEvent(() => {
    if (!record) return;
    if (text === seen.current.text) catchUp();
    else if (form.dirty || seen.current.savedHere) setClashing(true);
    else takeTheirs();
  });
  useEffect(() => follow(), [revision, text]);

  return {
    form,
    save,
    clash: clashing && (
      <Callout
        tone="warning"
        title={`Someone else changed this ${noun}`}
        message={`Theirs comes to ${money(record?.totalCents ?? 0)}. What you typed is still here.`}
        actions={[
          { label: 'Keep mine', onPress: () => answer(keepMine) },
          { label: 'Use theirs', onPress: () => answer(takeTheirs) },
        ]}
      />
    ),
  };
}
