import type { SurveyItem } from '@vanbook/core/records/site';
import { groupedBy } from '@vanbook/core/rules/grouping';
import { roomsOf } from '@vanbook/core/rules/household';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  itemWithCount,
  loadProgress,
  piecesIn,
  piecesLoaded,
} from '../../components/site/loadWords';
import { NotHere } from '../../components/states/NotHere';
import {
  Badge,
  Button,
  EmptyState,
  Icon,
  Page,
  ProgressBar,
  Row,
  Section,
  Text,
  toastError,
  Touchable,
} from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary } from '../../projections/jobs/jobCards';
import { surveyItems } from '../../projections/site/site';
import { space } from '../../theme';
import { edit } from '../../usecases/edit';
import { NoteDamageButton } from './NoteDamage';

function LoadRow({ item }: { item: SurveyItem }): ReactElement {
  const { id, loaded } = item;
  return (
    <Touchable
      role="checkbox"
      aria-checked={loaded}
      onPress={() =>
        edit('surveyItem.update', { id, loaded: !loaded }).catch(toastError)
      }
      style={styles.row}
    >
      <Icon
        name={loaded ? 'checkbox' : 'square-outline'}
        size={28}
        colour={loaded ? 'action' : 'muted'}
      />
      <Row fill wrap spread gap="xs">
        <Text
          weight={loaded ? 'regular' : 'medium'}
          colour={loaded ? 'muted' : 'text'}
          selectable={false}
          style={styles.name}
        >
          {itemWithCount(item)}
        </Text>
        {(item.fragile || item.dismantle) && (
          <Row gap="xs">
            {item.fragile && <Badge tone="danger" label="Fragile" />}
            {item.dismantle && <Badge tone="info" label="Dismantle" />}
          </Row>
        )}
      </Row>
    </Touchable>
  );
}

export function LoadListScreen({
  route,
  navigation,
}: ScreenProps<'LoadList'>): ReactElement {
  const { jobId } = route.params;
  const summary = useProjection(jobSummary, jobId);
  const items = useProjection(surveyItems, jobId);
  if (!summary || !items)
    return <NotHere noun="job" found={summary && undefined} />;

  const toSurvey = (): void => navigation.navigate('Survey', { jobId });
  if (!items.length) {
    return (
      <Page>
        <EmptyState
          icon="cube-outline"
          title="Nothing to load yet"
          message="What the survey counts is listed here."
          action={{ label: 'Start the survey', onPress: toSurvey }}
        />
      </Page>
    );
  }
  const itemsIn = groupedBy(items, 'room');
  const left = piecesIn(items) - piecesLoaded(items);
  return (
    <Page
      width="form"
      subtitle={summary.customer?.name}
      actions={<Button variant="quiet" label="Add items" onPress={toSurvey} />}
      toolbar={
        <>
          <Row spread>
            <Text figures variant="strong">
              {loadProgress(items)}
            </Text>
            {left ? (
              <Badge label={`${left} to go`} />
            ) : (
              <Badge tone="success" icon="checkmark" label="All loaded" />
            )}
          </Row>
          <ProgressBar
            label="Loaded"
            value={piecesLoaded(items) / piecesIn(items)}
          />
        </>
      }
      footer={<NoteDamageButton large jobId={jobId} />}
    >
      {roomsOf(items).map(room => (
        <Section ruled key={room} title={room}>
          {itemsIn(room).map(item => (
            <LoadRow key={item.id} item={item} />
          ))}
        </Section>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  name: { flexShrink: 1 },
});
