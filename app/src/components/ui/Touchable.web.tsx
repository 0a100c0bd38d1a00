import type { KeyboardEvent, ReactElement, SyntheticEvent } from 'react';
import { unstable_createElement as element } from 'react-native-web';
import type { TouchableProps } from './Touchable';

/** The browser draws its pressed and hover states, from web/elements.css, with no render. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  accessibilityHint: _,
  ...rest
}: TouchableProps): ReactElement {
  function press(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  // Only buttons answer to these keys by themselves.
  function pressByKey(event: KeyboardEvent): void {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    if (!event.repeat) press(event);
  }

  return element('div', {
    ...rest,
    role,
    'data-kit': 'touchable',
    'aria-disabled': disabled,
    tabIndex: disabled ? -1 : 0,
    onClick: press,
    onKeyDown: role === 'button' ? undefined : pressByKey,
  });
}
