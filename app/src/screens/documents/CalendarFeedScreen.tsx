import type { CalendarFeedLink } from '@vanbook/core/protocol/calendarFeed';
import type { ReactElement } from 'react';
import {
  askToConfirm,
  Button,
  Callout,
  EmptyState,
  ErrorState,
  FactRow,
  MenuRow,
  Page,
  Row,
  Section,
  Skeleton,
  Text,
  toast,
} from '../../components/ui';
import { useFetched } from '../../hooks/useFetched';
import { copyText } from '../../services/clipboard';
import { openLink } from '../../services/outsideApps';
import {
  askFeedLink,
  makeFeedLink,
  revokeFeedLink,
} from '../../usecases/account/calendarFeed';

interface FeedLinkProps {
  url: string;
  onChange(link: CalendarFeedLink): void;
}

function FeedLink({ url, onChange }: FeedLinkProps): ReactElement {
  async function copy(): Promise<void> {
    await copyText(url);
    toast('Link copied');
  }

  async function replace(): Promise<void> {
    const sure = await askToConfirm({
      title: 'Replace your link?',
      message: 'Calendars that use the old link will stop updating.',
      confirmLabel: 'Replace link',
      danger: true,
    });
    if (!sure) return;
    onChange(await makeFeedLink());
    toast('Link replaced');
  }

  async function revoke(): Promise<void> {
    const sure = await askToConfirm({
      title: 'Turn off your link?',
      message: 'Calendars that use it will stop updating.',
      confirmLabel: 'Turn off link',
      danger: true,
    });
    if (sure) onChange(await revokeFeedLink());
  }

  return (
    <>
      <Section title="Your private link">
        <Text selectable variant="small">
          {url}
        </Text>
        <Row wrap>
          <Button
            label="Add to calendar"
            icon="calendar-outline"
            onPress={() => openLink(url.replace(/^https?/, 'webcal'))}
          />
          <Button
            label="Copy link"
            icon="copy-outline"
            variant="secondary"
            onPress={copy}
          />
        </Row>
      </Section>
      <Callout
        tone="warning"
        message="Anyone with this link can see your jobs, with customers’ names, phone numbers and addresses. Keep it to yourself."
      />
      <Section title="Where to paste it">
        <FactRow
          icon="logo-google"
          label="Google Calendar, on a computer"
          value="Other calendars › From URL"
        />
        <FactRow
          icon="logo-microsoft"
          label="Outlook"
          value="Add calendar › Subscribe from web"
        />
        <Text variant="small" colour="muted">
          Calendars can take hours to show a change. On the day, go by Vanbook.
        </Text>
      </Section>
      <Section title="Manage" ruled>
        <MenuRow
          icon="refresh-outline"
          label="Replace the link"
          detail="If someone else has seen it"
          onPress={replace}
        />
        <MenuRow
          icon="close-circle-outline"
          label="Turn off the link"
          danger
          onPress={revoke}
        />
      </Section>
    </>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const {
    answer: link,
    setAnswer: setLink,
    error,
    reload,
  } = useFetched(askFeedLink);

  function content(): ReactElement {
    if (link?.url) return <FeedLink url={link.url} onChange={setLink} />;
    if (!link)
      return error ? (
        <ErrorState error={error} onRetry={reload} />
      ) : (
        <Skeleton cards={2} />
      );
    return (
      <EmptyState
        icon="calendar-outline"
        title="Your jobs in your own calendar"
        message="A private link keeps Apple Calendar, Google Calendar or Outlook up to date with the jobs that you are on."
        action={{
          label: 'Make my link',
          onPress: () => makeFeedLink().then(setLink),
        }}
      />
    );
  }

  return <Page width="form">{content()}</Page>;
}
