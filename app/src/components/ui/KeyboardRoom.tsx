import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';

/**
 * Keeps screens, sheets and toasts above the keyboard. There is one for the whole app, because a
 * KeyboardAvoidingView that mounts with the keyboard already open never learns of it.
 */
export function KeyboardRoom({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The room that they leave for the home bar goes under the keyboard.
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={useStyles().room}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  room: { flex: 1, backgroundColor: colours.page },
}));
