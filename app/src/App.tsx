import type { ReactElement } from 'react';
import { KitProvider } from './components/ui/KitProvider';
import { SessionGate } from './navigation/SessionGate';

export function App(): ReactElement {
  return (
    <KitProvider>
      <SessionGate />
    </KitProvider>
  );
}
