import { useEffect, type ReactElement } from 'react';
import { KitProvider } from './components/ui/KitProvider';
import { SessionGate } from './navigation/SessionGate';
import { startApp } from './usecases/session';

export function App(): ReactElement {
  useEffect(() => void startApp(), []);
  return (
    <KitProvider>
      <SessionGate />
    </KitProvider>
  );
}
