import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProjection } from '../../hooks/useProjection';
import { unseenCount } from '../../projections/device/notices';
import { IconButton } from '../ui';

export function Bell(): ReactElement {
  const navigation = useAppNavigation();
  const count = useProjection(unseenCount);
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? `Notices, ${count} new` : 'Notices'}
      count={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
