import type { BackupStatus } from '@vanbook/core/protocol/backups';
import type { Business } from '@vanbook/core/records/business';
import { counted, type IconName } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useFetched } from '../../hooks/useFetched';
import { useHasHistory } from '../../hooks/useHasHistory';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { useServerStatus } from '../../hooks/useServerStatus';
import type { AppNavigation } from '../../navigation/routes';
import { concerns, type Concerns } from '../../projections/jobs/attention';
import type { Projection } from '../../repositories/Reader';
import { askBackupStatus } from '../../usecases/server/backups';

/** Something amiss with the business as a whole. */
export interface Warning {
  label: string;
  detail: string;
  icon: IconName;
  /** Something has already gone wrong, so it heads the list. */
  urgent?: boolean;
  onPress: () => void;
}

interface Attention extends Concerns {
  warnings: Warning[];
  count: number;
}

const askNothing = async (): Promise<BackupStatus | undefined> => undefined;

const readNothing: Projection<
  [string, string],
  Concerns | undefined
> = async () => undefined;

const profileGaps = (
  business: Business,
  navigation: AppNavigation,
): (Warning | false)[] => [
  !business.address && {
    label: 'Add your business address',
    detail: 'An invoice must show it.',
    icon: 'business-outline',
    onPress: () => navigation.navigate('BusinessProfile'),
  },
  business.taxRegistered &&
    !business.taxNumber && {
      label: 'Add your tax number',
      detail: 'A tax invoice must show it.',
      icon: 'receipt-outline',
      onPress: () => navigation.navigate('Billing'),
    },
  !business.paymentInstructions && {
    label: 'Say how to pay you',
    detail: 'Customers need it for deposits and invoices.',
    icon: 'cash-outline',
    onPress: () => navigation.navigate('Billing'),
  },
];

/** For owners and office staff. Undefined until it is read, and while a first sync has brought only some of the records. */
export function useAttention(): Attention | undefined {
  const navigation = useAppNavigation();
  const business = useBusiness();
  const owner = useMe().role === 'owner';
  const hasHistory = useHasHistory();
  const found = useProjection(
    hasHistory ? concerns : readNothing,
    useToday(),
    business.timezone,
  );
  const backups = useFetched(owner ? askBackupStatus : askNothing).answer;
  const server = useServerStatus();
  if (!found || !hasHistory) return undefined;

  const toBackups = (): void => navigation.navigate('Backups');
  const possible: (Warning | false)[] = [
    !!backups?.failure && {
      label: 'The last backup failed',
      detail: backups.failure.message,
      icon: 'cloud-offline-outline',
      urgent: true,
      onPress: toBackups,
    },
    found.rescuedRows > 0 && {
      label: `The server lacks ${counted(found.rescuedRows, 'record')}`,
      detail:
        'It was restored from a backup, and this device may hold the only copy.',
      icon: 'medkit-outline',
      urgent: true,
      onPress: toBackups,
    },
    found.failedMessages > 0 && {
      label: `${counted(found.failedMessages, 'message')} failed`,
      detail: 'See why, and try again.',
      icon: 'mail-unread-outline',
      urgent: true,
      onPress: () => navigation.navigate('Messages', { status: 'failed' }),
    },
    owner &&
      !!server?.mailboxProblem && {
        label: 'The enquiry mailbox cannot be read',
        detail: server.mailboxProblem,
        icon: 'mail-unread-outline',
        urgent: true,
        onPress: () => navigation.navigate('Intake'),
      },
    server?.keySaved === false && {
      label: 'Save the encryption key',
      detail: 'Without it, no backup can be restored.',
      icon: 'key-outline',
      onPress: toBackups,
    },
    ...(owner ? profileGaps(business, navigation) : []),
  ];
  const warnings = possible.filter(warning => !!warning);
  return {
    ...found,
    warnings,
    count:
      warnings.length +
      found.overdueInvoices +
      Object.values(found.jobs).flat().length,
  };
}
