import type { Note } from '@vanbook/core/records/jobs';
import type { ReactElement } from 'react';
import { Badge } from '../ui';

export function DamageBadge({
  damage,
}: Pick<Note, 'damage'>): ReactElement | null {
  if (!damage) return null;
  return damage === 'new' ? (
    <Badge tone="danger" label="New damage" />
  ) : (
    <Badge tone="warning" label="Damage already there" />
  );
}
