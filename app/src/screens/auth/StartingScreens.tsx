import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Box, Button, Callout, Logo } from '../../components/ui';
import { useConnection } from '../../store/connection';
import { syncNow } from '../../usecases/device/unsent';
import { confirmSignOut } from './confirmSignOut';
import { Doorway } from './Doorway';

export function Splash(): ReactElement {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label="Opening Vanbook"
      style={styles.splash}
    >
      <Logo size={72} />
    </Box>
  );
}

export function CannotStart({
  problem,
  onRetry,
}: {
  problem?: string;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <Doorway
      title="Vanbook couldn’t open"
      line="Nothing on this device has been deleted."
    >
      <Callout tone="danger" message={problem} />
      <Button large label="Try again" onPress={onRetry} />
    </Doorway>
  );
}

export function FirstSync(): ReactElement {
  const { status, problem } = useConnection();
  return (
    <Doorway
      title="Getting your jobs"
      line="After this, Vanbook works with no signal."
    >
      {status === 'online' ? (
        <ActivityIndicator aria-label="Loading" />
      ) : (
        <>
          <Callout
            tone="warning"
            message={
              status === 'offline'
                ? 'You’re offline. Connect once to finish signing in.'
                : problem
            }
          />
          <Button large label="Try again" onPress={syncNow} />
          <Button variant="quiet" label="Sign out" onPress={confirmSignOut} />
        </>
      )}
    </Doorway>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
