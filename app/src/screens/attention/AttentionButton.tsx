import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttention } from './useAttention';

/** For the home screen's title bar. It is absent while nothing needs attention. */
export function AttentionButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const count = useAttention()?.count;
  if (!count) return null;
  return (
    <IconButton
      icon="flag-outline"
      label={`Needs attention ${count}`}
      count={count}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}
