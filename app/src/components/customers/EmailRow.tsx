import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { email as writeTo } from '../../services/outsideApps';
import { IconButton, FactRow, Text } from '../ui';

/** One that is too long breaks before its @ in a browser, and shrinks on a phone. Either way it copies whole. */
function EmailAddress({ email }: { email: string }): ReactElement {
  const at = email.lastIndexOf('@');
  return Platform.OS === 'web' ? (
    <Text selectable weight="medium">
      {email.slice(0, at)}
      <wbr />
      {email.slice(at)}
    </Text>
  ) : (
    <Text
      selectable
      adjustsFontSizeToFit
      weight="medium"
      numberOfLines={1}
      minimumFontScale={0.75}
    >
      {email}
    </Text>
  );
}

export function EmailRow({ email }: { email: string }): ReactElement {
  return (
    <FactRow
      icon="mail-outline"
      label="Email"
      trailing={
        !!email && (
          <IconButton
            filled
            colour="action"
            icon="mail"
            label="Email"
            onPress={() => writeTo(email)}
          />
        )
      }
    >
      {!!email && <EmailAddress email={email} />}
    </FactRow>
  );
}
