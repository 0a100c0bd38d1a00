import { mayQuote } from '@vanbook/core/rules/crewRights';
import { useState, type ReactElement } from 'react';
import { NotHere } from '../../components/states/NotHere';
import { NoPermission, Page } from '../../components/ui';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  quoteDetail,
  type QuoteDetail,
} from '../../projections/billing/billing';
import { newId } from '../../usecases/edit';
import { QuoteEditor } from './QuoteEditor';
import { SentQuote } from './SentQuote';

interface OpenQuoteProps {
  detail: QuoteDetail;
  isNew: boolean;
  onSaved: (quoteId: string) => void;
}

/** Once typed in, the editor stays until its own work is done, so that nothing another person does can lose the typing. */
function OpenQuote({ detail, isNew, onSaved }: OpenQuoteProps): ReactElement {
  const { quote } = detail;
  const [editing, setEditing] = useState(isNew);
  if (quote?.status === 'draft' && !editing) setEditing(true);
  if (editing || quote?.status === 'draft')
    return (
      <QuoteEditor
        detail={detail}
        onSaved={onSaved}
        onDone={() => setEditing(false)}
      />
    );
  if (!quote) return <NotHere noun="quote" found={null} />;
  return (
    <SentQuote detail={detail} quote={quote} onEdit={() => setEditing(true)} />
  );
}

export function QuoteScreen({
  route,
  navigation,
}: ScreenProps<'Quote'>): ReactElement {
  const { jobId, quoteId } = route.params;
  const [freshId] = useState(newId);
  const detail = useProjection(quoteDetail, jobId, quoteId ?? freshId);
  if (!mayQuote(useMe(), useBusiness()))
    return (
      <Page>
        <NoPermission />
      </Page>
    );
  if (!detail) return <NotHere noun="quote" found={detail} />;
  return (
    <OpenQuote
      key={detail.id}
      detail={detail}
      isNew={!quoteId}
      onSaved={saved => navigation.setParams({ quoteId: saved })}
    />
  );
}
