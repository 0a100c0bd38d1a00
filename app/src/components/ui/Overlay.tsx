import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from '../../hooks/useBackButton';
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
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            accessibilityViewIsModal
            aria-hidden={covered}
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** A layer above every overlay, which lets taps through. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return <Portal>{children}</Portal>;
}
