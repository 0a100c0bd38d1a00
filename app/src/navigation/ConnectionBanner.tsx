import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Box,
  counted,
  Icon,
  ProgressBar,
  Text,
  Touchable,
  useGutter,
  type IconName,
} from '../components/ui';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useConnection, type ConnectionState } from '../store/connection';
import { space, target, useTheme, type Tone } from '../theme';
import { Unsent } from './UnsentWatch';

interface Trouble {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

function troubleWith(
  status: ConnectionState['status'],
  problem: string | undefined,
  waiting: number,
): Trouble | undefined {
  const detail = waiting
    ? `${counted(waiting, 'change')} waiting`
    : 'You can keep working';
  switch (status) {
    case 'online':
      return undefined;
    case 'offline':
      return {
        tone: 'warning',
        icon: 'cloud-offline-outline',
        title: 'You’re offline',
        detail,
      };
    case 'unreachable':
      return {
        tone: 'warning',
        icon: 'cloud-offline-outline',
        title: "Can't reach the server",
        detail,
      };
    case 'outdated':
      return {
        tone: 'danger',
        icon: 'arrow-up-circle-outline',
        title: 'Update needed',
        detail:
          Platform.OS === 'web'
            ? 'Reload this page. Your unsent work is kept.'
            : problem,
      };
    case 'troubled':
      return {
        tone: 'danger',
        icon: 'alert-circle-outline',
        title: 'Not syncing',
        detail: problem,
      };
  }
}

function Strip({ tone, icon, title, detail }: Trouble): ReactElement {
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Unsent')}
      style={[
        styles.strip,
        { backgroundColor: tones[tone].soft, paddingHorizontal: useGutter() },
      ]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Box style={styles.words}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        <Text variant="small" tone={tone}>
          {detail}
        </Text>
      </Box>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

function Download({
  title,
  label,
  progress,
}: {
  title: string;
  label: string;
  progress: number;
}): ReactElement {
  const { tones } = useTheme();
  return (
    <Box
      style={[
        styles.strip,
        { backgroundColor: tones.info.soft, paddingHorizontal: useGutter() },
      ]}
    >
      <Text variant="label" tone="info" style={styles.title}>
        {title}
      </Text>
      <Box style={styles.fill}>
        <ProgressBar label={label} tone="info" value={progress} />
      </Box>
    </Box>
  );
}

export function ConnectionBanner(): ReactElement {
  const { waiting, notSaved } = useContext(Unsent);
  const status = useConnection(state => state.status);
  const problem = useConnection(state => state.problem);
  const progress = useConnection(state => state.historyProgress);
  const reset = useConnection(state => state.resetProgress);
  const trouble = troubleWith(status, problem, waiting);
  return (
    <Box aria-live="polite">
      {trouble && <Strip {...trouble} />}
      {!trouble && progress !== undefined && (
        <Download
          title="Loading older records"
          label="Older records"
          progress={progress}
        />
      )}
      {!trouble && reset !== undefined && (
        <Download
          title="Reloading records. Expect a pause"
          label="Records"
          progress={reset}
        />
      )}
      {notSaved > 0 && (
        <Strip
          tone="danger"
          icon="alert-circle-outline"
          title={`${counted(notSaved, 'change')} not saved`}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.min,
    paddingVertical: space.xs,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
  title: { flexShrink: 1 },
  fill: { flex: 1, minWidth: space.xxl },
});
