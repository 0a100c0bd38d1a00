import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme';

interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped, with its pressed and hover states. Put nothing tappable inside it. */
export function Touchable({
  children,
  role = 'button',
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const { colours } = useTheme();
  // In a browser, only buttons answer to the space bar by themselves.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colours.pressed}
      underlayColor={colours.pressed}
      onPress={() => onPress()}
      {...keys}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
