import type { TemplateKind } from '@vanbook/core/records/messages';
import {
  carriesDocument,
  channelsOf,
  wordingFor,
} from '@vanbook/core/rules/templates';
import type { ReactElement } from 'react';
import {
  CHANNEL_WORDS,
  KIND_LABELS,
} from '../../components/messages/messageWords';
import { SetUpWarning } from '../../components/messages/SetUpWarning';
import { LoadingPage } from '../../components/states/LoadingPage';
import { Badge, MenuRow, Page, Section } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { savedTemplates } from '../../projections/messages';
import { isOff, whenItGoes } from './timings';

const GROUPS: Record<string, TemplateKind[]> = {
  'Around each job': ['confirmation', 'reminder', 'follow_up'],
  'When plans change': ['date_change', 'cancellation'],
  Chasing: ['quote_nudge', 'invoice_reminder'],
  'Emails that you send': ['quote', 'invoice', 'receipt'],
};

export function TemplatesScreen({
  navigation,
}: ScreenProps<'Templates'>): ReactElement {
  const business = useBusiness();
  const templates = useProjection(savedTemplates);
  if (!templates) return <LoadingPage width="form" />;

  const row = (kind: TemplateKind): ReactElement => {
    const channels = channelsOf(kind)
      .filter(
        channel =>
          !isOff(business, kind) &&
          wordingFor(templates, kind, channel).enabled,
      )
      .map(channel => CHANNEL_WORDS[channel].label)
      .join(', ');
    return (
      <MenuRow
        key={kind}
        label={KIND_LABELS[kind]}
        detail={whenItGoes(business, kind)}
        trailing={
          !carriesDocument(kind) && (
            <Badge
              label={channels || 'Off'}
              tone={channels ? 'success' : 'neutral'}
            />
          )
        }
        onPress={() => navigation.navigate('Template', { kind })}
      />
    );
  };
  return (
    <Page width="form">
      <SetUpWarning />
      {Object.entries(GROUPS).map(([title, kinds]) => (
        <Section ruled key={title} title={title}>
          {kinds.map(row)}
        </Section>
      ))}
    </Page>
  );
}
