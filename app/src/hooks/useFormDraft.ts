import { useEffect } from 'react';
import { get, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { saveDraft, selectDraft, type Draft } from '../repositories/formDrafts';
import { watchForeground } from '../services/foreground';
import { useSession } from '../store/session';
import { toast } from '../store/toasts';
import { currentDevice } from '../sync/currentDevice';

const PAUSE_MS = 400;

/** The values that differ from those the form began with, or last saved. */
export function changedValues<In extends FieldValues, Out>(
  form: UseFormReturn<In, unknown, Out>,
): Draft {
  const changed = Object.entries(form.getValues()).filter(
    ([key, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(get(form.formState.defaultValues, key)),
  );
  return Object.fromEntries(changed);
}

/** Keeps a form's unsaved typing on the device, since the system may end the app while someone takes a call. */
export function useFormDraft<In extends FieldValues, Out>(
  form: UseFormReturn<In, unknown, Out>,
  name: string | undefined,
): void {
  useEffect(() => {
    if (!name) return;
    const { database } = currentDevice().replica;
    let pause: ReturnType<typeof setTimeout> | undefined;

    // The typing is still on screen, so a draft that cannot be kept is not worth an alarm.
    const keep = (draft = changedValues(form)): void => {
      clearTimeout(pause);
      database.transaction(sql => saveDraft(sql, name, draft)).catch(() => {});
    };

    void selectDraft(database.query, name).then(draft => {
      if (!draft) return;
      form.reset(
        { ...form.getValues(), ...draft },
        { keepDefaultValues: true },
      );
      toast('Your unsaved typing has been brought back.');
    });
    const stopWatching = watchForeground(active => active || keep());
    const typing = form.watch(() => {
      clearTimeout(pause);
      pause = setTimeout(keep, PAUSE_MS);
    });

    return () => {
      stopWatching();
      typing.unsubscribe();
      clearTimeout(pause);
      // While the app runs on, a form closes only by being saved or discarded.
      if (useSession.getState().phase === 'ready') keep({});
    };
  }, [form, name]);
}
