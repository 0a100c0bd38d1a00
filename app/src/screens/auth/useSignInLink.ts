import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';

interface SignInLink {
  server?: string | null;
  email?: string | null;
}

function readLink(url: string | null): SignInLink | undefined {
  const query = url?.match(/\/sign-in\/?\?([^#]*)/)?.[1];
  if (!query) return undefined;
  try {
    const values = new URLSearchParams(query);
    // A browser only ever speaks to the server that sent the page.
    return {
      server: Platform.OS === 'web' ? null : values.get('server'),
      email: values.get('email'),
    };
  } catch {
    // React Native's URLSearchParams throws on a link that was cut off inside an escape.
    return undefined;
  }
}

/** What an invitation's link says, whether it opened the app or arrives while Sign in is showing. */
export function useSignInLink(): SignInLink {
  const [link, setLink] = useState<SignInLink>({});
  useEffect(() => {
    const follow = (url: string | null): void => {
      const read = readLink(url);
      if (read) setLink(read);
    };
    void Linking.getInitialURL().then(follow);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      follow(url),
    );
    return () => subscription.remove();
  }, []);
  return link;
}
