import { createRoot } from 'react-dom/client';
import { KitProvider } from '../src/components/ui/KitProvider';
import { preload } from '../src/hooks/useLoaded';
import { SCREENS } from '../src/navigation/screenList';
import { useSession } from '../src/store/session';
import { startApp } from '../src/usecases/account/session';
import { BrowserGate } from './BrowserGate';
import { claimDatabase } from './databaseLock';
import { keepAppOffline } from './offlineCopy';
import { PageColours } from './PageColours';

const claim = window.isSecureContext ? claimDatabase() : undefined;

// The database opens, and the home screens' code arrives, while the page is first drawn. The screens report a failure.
void Promise.allSettled([
  claim?.then(held => (held ? startApp() : undefined)),
  ...[SCREENS.Pipeline, SCREENS.MySchedule].map(
    home => home && preload(home.load),
  ),
]);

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
