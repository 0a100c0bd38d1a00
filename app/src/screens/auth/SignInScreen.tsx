import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/ui';
import { useSession } from '../../store/session';
import { CodeStep, type CodeRequest } from './CodeStep';
import { Doorway } from './Doorway';
import { EmailStep } from './EmailStep';
import { useSignInLink } from './useSignInLink';

function Steps({
  server,
  email,
}: {
  server: string;
  email: string;
}): ReactElement {
  const [request, setRequest] = useState<CodeRequest>({ server, email });
  const [hasCode, setHasCode] = useState(false);
  return hasCode ? (
    <CodeStep {...request} onBack={() => setHasCode(false)} />
  ) : (
    <EmailStep
      {...request}
      onNext={next => {
        setRequest(next);
        setHasCode(true);
      }}
    />
  );
}

export function SignInScreen(): ReactElement {
  const last = useSession();
  const link = useSignInLink();
  const server = link.server ?? last.server;
  const email = link.email ?? last.email;
  return (
    <Doorway title="Vanbook" line="Every job, from first call to paid.">
      {!!last.problem && <Callout tone="warning" message={last.problem} />}
      <Steps key={`${server} ${email}`} server={server} email={email} />
    </Doorway>
  );
}
