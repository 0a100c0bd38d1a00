import type { ReactElement } from 'react';
import { Chip, IconButton } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDesk } from '../../hooks/useDesk';
import { useAttention } from './useAttention';

/** For the home screen's title bar. It is absent while nothing needs attention. */
export function AttentionButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const desk = useDesk();
  const count = useAttention()?.count;
  if (!count) return null;
  const shared = {
    icon: 'flag-outline',
    count,
    onPress: () => navigation.navigate('Attention'),
  } as const;
  return desk ? (
    <Chip {...shared} label="Needs attention" />
  ) : (
    <IconButton {...shared} label={`Needs attention ${count}`} />
  );
}
