import { useEffect, useState, type ReactElement } from 'react';
import { NotificationOffer } from '../../components/notices/NotificationOffer';
import {
  Badge,
  Card,
  EmptyState,
  ListPage,
  PagedList,
  Row,
  Stack,
  Text,
} from '../../components/ui';
import { useMoment } from '../../hooks/useDates';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { latestNotices } from '../../projections/device/notices';
import { markNoticesSeen } from '../../usecases/device/notices';

export function NoticesScreen({
  navigation,
}: ScreenProps<'Notices'>): ReactElement {
  const when = useMoment();
  const notices = useProjection(latestNotices);
  // Opening the list clears the bell, but what was new stays marked until the list is closed.
  const [newIds, setNewIds] = useState<string[]>([]);
  useEffect(() => {
    const unseen = notices
      ?.filter(notice => !notice.seen)
      .map(notice => notice.id);
    if (!unseen?.length) return;
    setNewIds(held => [...held, ...unseen]);
    void markNoticesSeen();
  }, [notices]);

  return (
    <ListPage width="list">
      <PagedList
        items={notices}
        keyOf={notice => notice.id}
        header={<NotificationOffer always />}
        renderItem={({ id, jobId, title, body, createdAt }) => (
          <Card onPress={() => navigation.navigate('Job', { jobId })}>
            <Row spread>
              <Stack fill>
                <Text variant="strong">{title}</Text>
              </Stack>
              {newIds.includes(id) && <Badge tone="success" label="New" />}
            </Row>
            <Text variant="small" colour="secondary">
              {body}
            </Text>
            <Text variant="caption" colour="muted">
              {when(createdAt)}
            </Text>
          </Card>
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="What others do to your jobs is listed here."
          />
        }
      />
    </ListPage>
  );
}
