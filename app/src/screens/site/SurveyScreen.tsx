import { mayQuote } from '@vanbook/core/rules/crewRights';
import { groupedBy } from '@vanbook/core/rules/grouping';
import { roomsOf } from '@vanbook/core/rules/household';
import { hasReached } from '@vanbook/core/rules/stages';
import { formatVolume, totalLitres } from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import { Switch } from '../../components/forms';
import { loadSize, piecesIn } from '../../components/site/loadWords';
import { TruckWarning } from '../../components/site/TruckWarning';
import { NotHere } from '../../components/states/NotHere';
import {
  Badge,
  Button,
  Card,
  counted,
  DetailPage,
  MenuRow,
  Row,
  Section,
  Text,
  toastError,
} from '../../components/ui';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobDetail } from '../../projections/jobs/jobDetail';
import { surveyItems } from '../../projections/site/site';
import { edit } from '../../usecases/edit';
import { RoomChoices } from './RoomChoices';
import { SurveyAccess } from './SurveyAccess';

export function SurveyScreen({
  route,
  navigation,
}: ScreenProps<'Survey'>): ReactElement {
  const { jobId } = route.params;
  const business = useBusiness();
  const { volumeUnit } = business;
  const quoting = mayQuote(useMe(), business);
  const detail = useProjection(jobDetail, jobId);
  const items = useProjection(surveyItems, jobId);
  if (!detail || !items)
    return <NotHere noun="job" found={detail && undefined} />;

  const { job, quote, survey, customer } = detail;
  const itemsIn = groupedBy(items, 'room');
  const fragile = piecesIn(items.filter(item => item.fragile));
  const dismantle = piecesIn(items.filter(item => item.dismantle));
  const count = (room: string): void =>
    navigation.navigate('SurveyRoom', { jobId, room });
  return (
    <DetailPage
      subtitle={customer?.name}
      header={
        <>
          <Card>
            <Text variant="overline" colour="muted">
              Total volume
            </Text>
            <Text figures variant="display">
              {formatVolume(totalLitres(items), volumeUnit)}
            </Text>
            <Row wrap>
              <Text colour="secondary">
                {items.length
                  ? counted(piecesIn(items), 'item')
                  : 'Choose a room, then tap what is in it.'}
              </Text>
              {fragile > 0 && (
                <Badge tone="danger" label={`${fragile} fragile`} />
              )}
              {dismantle > 0 && (
                <Badge tone="info" label={`${dismantle} to dismantle`} />
              )}
            </Row>
          </Card>
          <TruckWarning jobId={jobId} />
        </>
      }
      side={
        <>
          <SurveyAccess detail={detail} />
          {quoting && (
            <Section>
              <Switch
                label="Print with the quote"
                hint={
                  quote && quote.status !== 'draft'
                    ? 'A quote that has been sent changes only if it is sent again.'
                    : 'The customer sees the items and the access.'
                }
                value={!!survey?.printWithQuote}
                onChange={printWithQuote =>
                  edit('survey.save', { jobId, printWithQuote }).catch(
                    toastError,
                  )
                }
              />
            </Section>
          )}
        </>
      }
      footer={
        quoting &&
        !job.lost &&
        !hasReached(job, 'confirmed') && (
          <Button
            large
            icon="document-text-outline"
            label={quote ? 'Open quote' : 'Create quote'}
            onPress={() =>
              navigation.navigate('Quote', { jobId, quoteId: quote?.id })
            }
          />
        )
      }
    >
      {items.length > 0 && (
        <Section ruled title="Rooms">
          {roomsOf(items).map(room => (
            <MenuRow
              key={room}
              label={room}
              detail={loadSize(itemsIn(room), volumeUnit)}
              onPress={() => count(room)}
            />
          ))}
        </Section>
      )}
      <Section title="Add a room">
        <RoomChoices items={items} onChoose={count} />
      </Section>
    </DetailPage>
  );
}
