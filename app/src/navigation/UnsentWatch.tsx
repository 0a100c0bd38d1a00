import {
  createContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { toast } from '../components/ui';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCloseWarning } from '../hooks/useCloseWarning';
import { useProjection } from '../hooks/useProjection';
import { unsentCounts } from '../projections/device/unsent';
import { useConnection } from '../store/connection';

const NOTHING_UNSENT = { waiting: 0, notSaved: 0 };

export const Unsent = createContext(NOTHING_UNSENT);

/** Counts unsent work once for every screen's banner, and speaks up when some is refused or about to be left behind. */
export function UnsentWatch({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const counts = useProjection(unsentCounts) ?? NOTHING_UNSENT;
  useCloseWarning(counts.waiting > 0);

  useEffect(
    () =>
      useConnection.subscribe(({ refused }, before) => {
        if (!refused || refused === before.refused) return;
        toast(refused.message, {
          tone: 'warning',
          action: {
            label: 'Review',
            onPress: () => navigation.navigate('Unsent'),
          },
        });
      }),
    [navigation],
  );

  return <Unsent value={counts}>{children}</Unsent>;
}
