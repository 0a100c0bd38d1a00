import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useOverlayCovered } from './openOverlays';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A layer over the whole app. It is not a native modal, because iOS will not present one of those (or the camera,
 * or the share sheet) while another is open or closing.
 */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const covered = useOverlayCovered();
  const close = useEffectEvent(onClose);

  // Subscribes once, so that Back reaches the overlay that opened last.
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <KeyboardAvoidingView
            role="dialog"
            aria-modal
            aria-hidden={covered}
            aria-label={label}
            onAccessibilityEscape={onClose}
            behavior="padding"
            style={StyleSheet.absoluteFill}
          >
            <View style={styles.fill}>{children}</View>
          </KeyboardAvoidingView>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** A layer above every overlay, which lets taps through. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
