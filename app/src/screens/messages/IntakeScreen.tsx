import {
  enquirySnippet,
  intakeEmail,
  intakeUrl,
} from '@vanbook/core/documents/enquiryForm';
import { useState, type ReactElement } from 'react';
import {
  askToConfirm,
  Button,
  Callout,
  IconButton,
  Page,
  Row,
  Section,
  Stack,
  Text,
  toast,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useOnline } from '../../hooks/useOnline';
import { useServerStatus } from '../../hooks/useServerStatus';
import { copyText } from '../../services/clipboard';
import { openLink } from '../../services/outsideApps';
import { useSession } from '../../store/session';
import { radius, space, themedStyles } from '../../theme';
import { replaceIntakeKey } from '../../usecases/server/replaceIntakeKey';

const MASK = '••••••••';

async function copy(text: string): Promise<void> {
  await copyText(text);
  toast('Copied');
}

async function confirmReplace(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Replace the key?',
    message:
      'Links and website forms that hold the old key stop working at once. You will need to put the new ones in their place.',
    confirmLabel: 'Replace key',
    danger: true,
  });
  if (!agreed) return;
  await replaceIntakeKey();
  toast('Key replaced. Now update your website.');
}

/** Shows a value with its key masked, and copies it whole. */
function Copyable({
  what,
  value,
  revealed,
}: {
  what: string;
  value: string;
  revealed: boolean;
}): ReactElement {
  const styles = useStyles();
  const { intakeKey } = useBusiness();
  return (
    <Row style={styles.value}>
      <Stack fill>
        <Text selectable={revealed} variant="small" weight="medium">
          {revealed
            ? value
            : value.replace(intakeKey, MASK + intakeKey.slice(-4))}
        </Text>
      </Stack>
      <IconButton
        icon="copy-outline"
        colour="action"
        label={`Copy ${what}`}
        onPress={() => copy(value)}
      />
    </Row>
  );
}

function Explanation({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" colour="secondary">
      {children}
    </Text>
  );
}

export function IntakeScreen(): ReactElement {
  const business = useBusiness();
  const status = useServerStatus();
  const server = useSession(state => state.server);
  const online = useOnline();
  const [revealed, setRevealed] = useState(false);
  const publicUrl = status?.publicUrl ?? server;
  const pageUrl = intakeUrl(publicUrl, business);

  return (
    <Page width="form">
      <Section
        title="Enquiry page"
        action={{
          label: 'Open',
          icon: 'open-outline',
          onPress: () => openLink(pageUrl),
        }}
      >
        <Explanation>
          A ready-made form. Link to it from your website, adverts or social
          pages, and what people send appears under Enquiries.
        </Explanation>
        <Copyable what="link" value={pageUrl} revealed={revealed} />
      </Section>

      <Section title="On your own website">
        <Explanation>
          Paste the same form into any page, as an HTML block. It takes on your
          site’s look.
        </Explanation>
        <Button
          variant="secondary"
          icon="code-slash-outline"
          label="Copy the form’s HTML"
          onPress={() => copy(enquirySnippet(publicUrl, business))}
        />
      </Section>

      <Section title="By email">
        {!!status?.mailboxProblem && (
          <Callout
            tone="danger"
            title="The mailbox cannot be read"
            message={`${status.mailboxProblem} Tell whoever runs your server. Until then, look in the mailbox for new enquiries.`}
          />
        )}
        {status?.intakeAddress ? (
          <>
            <Explanation>
              Mail to this address becomes an enquiry. Forward a customer’s
              email to it, and the enquiry is theirs.
            </Explanation>
            <Copyable
              what="address"
              value={intakeEmail(status.intakeAddress, business)}
              revealed={revealed}
            />
          </>
        ) : (
          <Explanation>
            {status
              ? 'No mailbox is connected. Whoever runs your server can connect one, and emails to it then become enquiries.'
              : 'The address shows here once the server can be reached.'}
          </Explanation>
        )}
      </Section>

      <Section
        title="Web form key"
        action={{
          label: revealed ? 'Hide' : 'Reveal',
          icon: revealed ? 'eye-off-outline' : 'eye-outline',
          onPress: () => setRevealed(!revealed),
        }}
      >
        <Explanation>
          The key can only add enquiries, so it is safe in a public page.
          Replace it if you start to get spam.
        </Explanation>
        <Copyable what="key" value={business.intakeKey} revealed={revealed} />
        <Button
          danger
          variant="secondary"
          label="Replace key"
          disabledReason={!online && 'Needs a connection'}
          onPress={confirmReplace}
        />
      </Section>
    </Page>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  value: {
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.field,
  },
}));
