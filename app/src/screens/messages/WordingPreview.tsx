import type { Template } from '@vanbook/core/records/messages';
import { exampleText } from '@vanbook/core/rules/messageText';
import { smsLength } from '@vanbook/core/rules/sms';
import { placeholderProblem } from '@vanbook/core/rules/templates';
import { useState, type ReactElement } from 'react';
import {
  Callout,
  counted,
  Divider,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import { radius, space, themedStyles } from '../../theme';
import { TestSendSheet } from './TestSendSheet';

function SmsCount({ text }: { text: string }): ReactElement {
  const { characters, parts, unusual } = smsLength(text);
  return (
    <Stack gap="xs">
      <Text figures variant="label" tone={parts > 1 ? 'warning' : undefined}>
        {counted(characters, 'character')} · charged as {counted(parts, 'text')}
      </Text>
      <Text variant="small" colour="muted">
        {unusual.length
          ? `With ${unusual.slice(0, 5).join(' ')} in it, one text holds 70 characters instead of 160.`
          : 'One text holds 160 characters. A long name adds to the count.'}
      </Text>
    </Stack>
  );
}

export function WordingPreview(
  wording: Pick<Template, 'kind' | 'channel' | 'body'>,
): ReactElement {
  const styles = useStyles();
  const business = useBusiness();
  const [testing, setTesting] = useState(false);
  const { subject, body } = exampleText(
    business,
    wording.kind,
    wording.body.trim(),
    useNow(),
  );
  const problem = placeholderProblem(wording.body);
  return (
    <Section
      title="Preview"
      action={{
        label: 'Send a test',
        icon: 'paper-plane-outline',
        onPress: () => setTesting(true),
      }}
    >
      {!!problem && <Callout tone="warning" message={problem} />}
      {wording.channel === 'sms' ? (
        <>
          <Stack style={styles.bubble}>
            <Text>{body}</Text>
          </Stack>
          <SmsCount text={body} />
        </>
      ) : (
        <Stack gap="sm" style={styles.letter}>
          <Stack gap="none">
            <Text variant="strong">{subject}</Text>
            <Text variant="small" colour="muted">
              {business.email
                ? `Replies go to ${business.email}`
                : 'For replies, add an email to your business profile'}
            </Text>
          </Stack>
          <Divider />
          <Text>{body}</Text>
        </Stack>
      )}
      {testing && (
        <TestSendSheet wording={wording} onClose={() => setTesting(false)} />
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  letter: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.md,
    backgroundColor: colours.page,
  },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    padding: space.md,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: tones.success.soft,
  },
}));
