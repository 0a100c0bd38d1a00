import { useEffect, type ComponentType, type ReactElement } from 'react';
import { CrashGuard } from '../components/ui/CrashGuard';
import { useLoaded } from '../hooks/useLoaded';
import { SignInScreen } from '../screens/auth/SignInScreen';
import {
  CannotStart,
  FirstSync,
  Splash,
} from '../screens/auth/StartingScreens';
import { useSession } from '../store/session';
import { startApp } from '../usecases/account/session';
import { AppNavigator } from './AppNavigator';

const loadJoinScreen = async (): Promise<ComponentType> =>
  (await import('../screens/auth/JoinScreen')).JoinScreen;

function Join(): ReactElement {
  const JoinScreen = useLoaded(loadJoinScreen);
  return JoinScreen ? <JoinScreen /> : <Splash />;
}

function CurrentPhase(): ReactElement {
  const phase = useSession(state => state.phase);
  const problem = useSession(state => state.problem);
  switch (phase) {
    case 'starting':
      return <Splash />;
    case 'failed':
      return <CannotStart problem={problem} onRetry={startApp} />;
    case 'signedOut':
      return <SignInScreen />;
    case 'noBusiness':
      return <Join />;
    case 'loading':
      return <FirstSync />;
    case 'ready':
      return <AppNavigator />;
  }
}

const renderFailure = (error: Error, retry: () => void): ReactElement => (
  <CannotStart problem={error.message} onRetry={retry} />
);

export function SessionGate(): ReactElement {
  useEffect(() => void startApp(), []);
  return (
    <CrashGuard renderFailure={renderFailure}>
      <CurrentPhase />
    </CrashGuard>
  );
}
