import { formatVolume } from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import { truckShortfall } from '../../projections/site/site';
import { Callout } from '../ui';

interface TruckWarningProps {
  jobId: string;
  /** Given for those who may book another. */
  onChange?: () => void;
}

export function TruckWarning({
  jobId,
  onChange,
}: TruckWarningProps): ReactElement | null {
  const { volumeUnit } = useBusiness();
  const shortfall = useProjection(truckShortfall, jobId);
  if (!shortfall) return null;
  const { load, capacity, trucks } = shortfall;
  const one = trucks === 1;
  return (
    <Callout
      tone="warning"
      title={one ? 'The truck is too small' : 'The trucks are too small'}
      message={`The survey comes to ${formatVolume(load, volumeUnit)}, and ${one ? 'it holds' : 'they hold'} ${formatVolume(capacity, volumeUnit)}.`}
      actions={[onChange && { label: 'Change trucks', onPress: onChange }]}
    />
  );
}
