import type { ReactElement, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme';
import type { BoxProps } from './elements';

export interface TouchableProps extends Omit<BoxProps, 'accessible'> {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  accessibilityHint?: string;
}

/** Anything that can be tapped, with its pressed and hover states. Put nothing tappable inside it. */
export function Touchable({
  children,
  role = 'button',
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const { colours } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colours.pressed}
      underlayColor={colours.pressed}
      onPress={() => onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
