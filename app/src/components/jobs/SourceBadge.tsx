import type { Source } from '@vanbook/core/records/jobs';
import { SOURCE_LABELS } from '@vanbook/core/records/labels';
import type { ReactElement } from 'react';
import { Badge, type IconName } from '../ui';

const ICONS: Record<Source, IconName> = {
  web: 'globe-outline',
  phone: 'call-outline',
  email: 'mail-outline',
  manual: 'create-outline',
};

export function SourceBadge({ source }: { source: Source }): ReactElement {
  return <Badge icon={ICONS[source]} label={SOURCE_LABELS[source]} />;
}
