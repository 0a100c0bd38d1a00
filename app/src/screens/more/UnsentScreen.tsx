import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  ListPage,
  PagedList,
  Text,
} from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import { unsentItems } from '../../projections/device/unsentItems';
import { syncNow } from '../../usecases/device/unsent';
import { UnsentCard } from './UnsentCard';

export function UnsentScreen(): ReactElement {
  const items = useProjection(unsentItems);
  const waiting = items?.some(item => !item.reason);
  return (
    <ListPage
      width="list"
      actions={
        waiting && (
          <Button
            variant="quiet"
            icon="sync"
            label="Try now"
            onPress={syncNow}
          />
        )
      }
    >
      <PagedList
        items={items}
        keyOf={item => item.id}
        renderItem={item => <UnsentCard item={item} />}
        onRefresh={syncNow}
        header={
          waiting && (
            <Text colour="secondary">
              Waiting work is safe on this device, and goes by itself once the
              server can be reached.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is sent"
            message="Work that you do with no signal waits here until it reaches the server."
          />
        }
      />
    </ListPage>
  );
}
