import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button, type Action } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** A verb, such as "Delete job". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Something to do instead. Choosing it is a no. */
  instead?: Action | false;
}

const useQuestion = create<{
  asked?: Question & { answer: (yes: boolean) => void };
}>(() => ({}));

/** Asks before something that cannot be undone. Closing the dialog is a no. */
export function askToConfirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise(resolve => {
    function answer(yes: boolean): void {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    }
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const asked = useQuestion(state => state.asked);
  if (!asked) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    instead,
    answer,
  } = asked;
  return (
    <Dialog
      width="card"
      title={title}
      onClose={() => answer(false)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => answer(false)}
          />
          <Button
            danger={danger}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </ButtonRow>
      }
    >
      {!!(message || instead) && (
        <>
          {!!message && <Text colour="secondary">{message}</Text>}
          {instead && (
            <Button
              variant="secondary"
              {...instead}
              onPress={() => {
                answer(false);
                return instead.onPress();
              }}
            />
          )}
        </>
      )}
    </Dialog>
  );
}
