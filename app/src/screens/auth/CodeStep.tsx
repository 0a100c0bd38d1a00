import type { CodeSent } from '@vanbook/core/protocol/auth';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { SubmitButton, TextField, useAppForm } from '../../components/forms';
import {
  Button,
  Callout,
  Row,
  Section,
  Stack,
  Text,
  toast,
} from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { fonts } from '../../theme';
import { requestCode, signIn } from '../../usecases/account/session';

const sixDigits = z
  .string()
  .overwrite(typed => typed.replace(/\D/g, ''))
  .length(6, 'Enter the six digits of your code.');
const schema = z.object({ code: sixDigits });

export interface CodeRequest extends Partial<CodeSent> {
  server: string;
  email: string;
}

export function CodeStep({
  server,
  email,
  delivery,
  onBack,
}: CodeRequest & { onBack: () => void }): ReactElement {
  useBackButton(onBack);
  const form = useAppForm({
    schema,
    defaults: { code: '' },
    onSubmit: ({ code }) => signIn(server, email, code),
  });

  async function sendAgain(): Promise<void> {
    const sent = await requestCode(server, email);
    form.reset();
    toast(
      sent.delivery === 'email'
        ? 'A new code is on its way.'
        : 'A new code is in the server’s terminal.',
    );
  }

  return (
    <>
      <Section>
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {delivery === 'email' ? 'Check your email' : 'Enter your code'}
          </Text>
          <Text colour="secondary">
            {delivery === 'email'
              ? 'We sent a six-digit code to '
              : 'You’re signing in as '}
            <Text weight="semibold">{email}</Text>.
          </Text>
        </Stack>
        {delivery === 'terminal' && (
          <Callout
            icon="terminal"
            title="Your code is in the server’s terminal"
            message="This server has no email set up yet, so it printed the code in the window where you started it."
          />
        )}
        <TextField
          autoFocus
          selectTextOnFocus
          form={form}
          name="code"
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
          onChangeText={typed =>
            sixDigits.safeParse(typed).success && form.submit()
          }
        />
        <SubmitButton form={form} submitLabel="Sign in" />
      </Section>
      <Row spread wrap>
        <Button
          variant="quiet"
          icon="arrow-back"
          label="Change email"
          onPress={onBack}
        />
        <Button variant="quiet" label="Send a new code" onPress={sendAgain} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
