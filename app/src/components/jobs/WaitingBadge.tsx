import type { ReactElement } from 'react';
import { Badge } from '../ui';

export function WaitingBadge(): ReactElement {
  return (
    <Badge tone="info" icon="cloud-upload-outline" label="Waiting to upload" />
  );
}
