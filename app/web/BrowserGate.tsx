import { useEffect, useState, type ReactElement } from 'react';
import { Button, Callout, Text } from '../src/components/ui';
import { SessionGate } from '../src/navigation/SessionGate';
import { Doorway } from '../src/screens/auth/Doorway';
import { CannotStart, Splash } from '../src/screens/auth/StartingScreens';
import { takeOverDatabase } from './databaseLock';

function NeedsHttps(): ReactElement {
  return (
    <Doorway
      title="Vanbook needs HTTPS here"
      line="A browser only keeps your work for offline use on a secure address."
    >
      <Callout
        title="If you run this server"
        message="Put it behind HTTPS, and set VANBOOK_PUBLIC_URL to that address. On the server’s own computer, localhost works as it is."
      />
    </Doorway>
  );
}

/** Shows the app once this tab has the database. There is no `claim` on plain HTTP, where none can be opened. */
export function BrowserGate({
  claim: firstClaim,
}: {
  claim?: Promise<boolean>;
}): ReactElement {
  const [claim, setClaim] = useState(firstClaim);
  const [database, setDatabase] = useState<'ours' | 'elsewhere' | 'denied'>();
  useEffect(() => {
    claim?.then(
      held => setDatabase(held ? 'ours' : 'elsewhere'),
      () => setDatabase('denied'),
    );
  }, [claim]);

  if (!claim) return <NeedsHttps />;
  if (!database) return <Splash />;
  if (database === 'ours') return <SessionGate />;
  if (database === 'denied') {
    return (
      <CannotStart
        problem="This browser won’t let Vanbook keep its data. Use an up-to-date browser, outside a private window, and allow this site to store data."
        onRetry={() => window.location.reload()}
      />
    );
  }
  const asked = claim !== firstClaim;
  return (
    <Doorway
      title="Open in another tab"
      line="Vanbook runs in one tab at a time. Save anything that you’re typing there first."
    >
      <Button
        large
        label="Use it here"
        busy={asked}
        onPress={() => setClaim(takeOverDatabase())}
      />
      {asked && (
        <Text variant="small" colour="muted" align="center">
          If this takes more than a moment, close the other tab.
        </Text>
      )}
    </Doorway>
  );
}
