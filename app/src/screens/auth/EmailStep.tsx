import { codeRequestSchema } from '@vanbook/core/protocol/auth';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  EmailField,
  SubmitButton,
  TextField,
  useAppForm,
} from '../../components/forms';
import { Button, Section, Stack, Text } from '../../components/ui';
import { BUILT_IN_SERVER } from '../../config/server';
import { useDesk } from '../../hooks/useDesk';
import { requestCode } from '../../usecases/account/session';
import type { CodeRequest } from './CodeStep';
import { serverAddress } from './serverAddress';

const schema = codeRequestSchema.extend({ server: serverAddress });

interface EmailStepProps extends CodeRequest {
  onNext: (request: CodeRequest) => void;
}

export function EmailStep({
  server,
  email,
  onNext,
}: EmailStepProps): ReactElement {
  const desk = useDesk();
  // Any address but the built-in one stays in view, so that a link cannot quietly lead elsewhere.
  const [showsServer, setShowsServer] = useState(
    !server || server !== BUILT_IN_SERVER,
  );
  const form = useAppForm({
    schema,
    defaults: { server, email },
    onSubmit: async values =>
      onNext({
        ...values,
        ...(await requestCode(values.server, values.email)),
      }),
  });

  return (
    <>
      <Section>
        <Text role="heading" aria-level={2} variant="heading">
          Sign in
        </Text>
        {showsServer && (
          <TextField
            form={form}
            name="server"
            label="Server address"
            placeholder="vanbook.example.com"
            hint="It’s in your invitation, or ask your office."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <EmailField
          form={form}
          name="email"
          label="Email"
          placeholder="you@example.com"
          hint="New here? Start the same way."
          autoComplete="email"
          enterKeyHint="send"
          autoFocus={desk}
        />
        <SubmitButton form={form} submitLabel="Email me a code" />
      </Section>
      <Stack gap="none" align="center">
        <Button
          variant="quiet"
          label="I already have a code"
          onPress={() => form.submitWith(onNext)}
        />
        {!showsServer && Platform.OS !== 'web' && (
          <Button
            variant="quiet"
            label="Use another server"
            onPress={() => setShowsServer(true)}
          />
        )}
      </Stack>
    </>
  );
}
