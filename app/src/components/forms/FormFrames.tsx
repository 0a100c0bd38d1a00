import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import {
  askToConfirm,
  Button,
  ButtonRow,
  Callout,
  Page,
  Sheet,
  Stack,
  type IconName,
} from '../ui';
import type { DialogProps } from '../ui/Dialog';
import type { PageProps } from '../ui/Page';
import type { FormStatus } from './useAppForm';

const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** Asks before a screen is left with unsaved typing. Leaving as part of saving is let through. */
export function useLeaveGuard(form: FormStatus): void {
  const navigation = useNavigation();
  useCloseWarning(form.dirty);
  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.isSaving() || (await askToDiscard()))
      navigation.dispatch(data.action);
  });
}

interface SubmitProps {
  form: FormStatus;
  submitLabel: string;
  submitIcon?: IconName;
  danger?: boolean;
  disabledReason?: string | false | null;
  /** A second button, beside the main one. */
  secondary?: ReactNode;
}

/** A form's main button, under the reason why the last save failed. */
export function SubmitButton({
  form,
  submitLabel,
  submitIcon,
  danger,
  disabledReason,
  secondary,
}: SubmitProps): ReactElement {
  return (
    <Stack gap="sm">
      {!!form.failure && <Callout tone="danger" message={form.failure} />}
      <ButtonRow>
        {secondary}
        <Button
          large
          label={submitLabel}
          icon={submitIcon}
          danger={danger}
          disabledReason={disabledReason}
          busy={form.busy}
          onPress={form.submit}
        />
      </ButtonRow>
    </Stack>
  );
}

/** Its `footer` stands with the button, as a running total does. */
export function FormPage(props: PageProps & SubmitProps): ReactElement {
  useLeaveGuard(props.form);
  return (
    <Page
      width="form"
      {...props}
      summary={props.footer}
      footer={<SubmitButton {...props} />}
    />
  );
}

export function FormSheet(props: DialogProps & SubmitProps): ReactElement {
  async function close(): Promise<void> {
    if (!props.form.dirty || (await askToDiscard())) props.onClose();
  }
  return (
    <Sheet
      {...props}
      onClose={close}
      footer={
        <>
          {props.footer}
          <SubmitButton {...props} />
        </>
      }
    />
  );
}
