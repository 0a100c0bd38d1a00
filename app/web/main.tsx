import { createRoot } from 'react-dom/client';
import { KitProvider } from '../src/components/ui/KitProvider';
import { useSession } from '../src/store/session';
import { BrowserGate } from './BrowserGate';
import { keepAppOffline } from './offlineCopy';
import { PageColours } from './PageColours';
import { claimDatabase } from './databaseLock';

const claim = window.isSecureContext ? claimDatabase() : undefined;

createRoot(document.getElementById('root') as HTMLElement).render(
  <KitProvider>
    <PageColours />
    <BrowserGate claim={claim} />
  </KitProvider>,
);

let wasSignedIn = false;
useSession.subscribe(({ phase }, before) => {
  if (phase === before.phase) return;
  if (phase === 'ready' && !wasSignedIn) {
    wasSignedIn = true;
    keepAppOffline();
  }
  // The next person starts from their own home screen.
  if (phase === 'signedOut' && wasSignedIn) {
    window.history.replaceState(null, '', '/app/');
    document.title = 'Vanbook';
  }
});
