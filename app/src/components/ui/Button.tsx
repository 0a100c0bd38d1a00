import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  radius,
  space,
  target,
  themedStyles,
  useTheme,
  type Colour,
} from '../../theme';
import { Count } from './Badge';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

/** Something that a person can do. When `onPress` returns a promise, see `usePress`. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'quiet';
  danger?: boolean;
  /** The one next action of a screen. */
  large?: boolean;
  /** Lines a quiet button's words up with the text above it. */
  flush?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why beneath it. */
  disabledReason?: string | false | null;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  danger,
  large,
  flush,
  busy,
  disabled,
  disabledReason,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const faces = useFaces();
  const tap = usePress(onPress);
  const off = disabled || !!disabledReason;
  const working = busy || tap.busy;
  const inks = {
    primary: 'onAction',
    secondary: danger ? 'danger' : 'text',
    quiet: danger ? 'danger' : 'action',
  } as const;
  const ink = off ? 'muted' : inks[variant];

  return (
    <Box style={[styles.frame, flush && styles.flush, style]}>
      <Touchable
        onPress={tap.press}
        disabled={off || working || tap.locked}
        aria-label={spokenLabel ?? label}
        aria-busy={working}
        accessibilityHint={disabledReason || undefined}
        style={[
          styles.button,
          faces[variant],
          variant === 'primary' && danger && faces.danger,
          variant !== 'quiet' && off && faces.off,
          large && styles.large,
        ]}
      >
        {icon && (
          <Box style={working && styles.unseen}>
            <Icon name={icon} colour={ink} size={large ? 20 : 18} />
          </Box>
        )}
        <Text
          variant={large ? 'strong' : 'label'}
          colour={ink}
          align="center"
          selectable={false}
          style={[styles.label, working && styles.unseen]}
        >
          {label}
        </Text>
        {working && (
          <ActivityIndicator
            aria-hidden
            color={colours[ink]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {!!disabledReason && (
        <Text variant="caption" colour="muted" align="center">
          {disabledReason}
        </Text>
      )}
    </Box>
  );
}

interface IconButtonProps extends Required<Action> {
  colour?: Colour;
  /** Draws a disc behind the icon. */
  filled?: boolean;
  disabled?: boolean;
  /** A number on its corner, such as unread notices. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'secondary',
  filled,
  disabled,
  count,
}: IconButtonProps): ReactElement {
  const faces = useFaces();
  const tap = usePress(onPress);
  return (
    <Box>
      <Touchable
        aria-label={label}
        onPress={tap.press}
        disabled={disabled || tap.locked}
        style={[styles.round, filled && faces.off, disabled && styles.faded]}
      >
        <Icon name={icon} size={22} colour={colour} />
      </Touchable>
      {!!count && (
        <Box style={styles.count}>
          <Count value={count} />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, maxWidth: '100%' },
  button: {
    minHeight: target.min,
    minWidth: target.min,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: { minHeight: target.main, borderRadius: radius.lg, gap: space.sm },
  flush: { left: -space.sm },
  label: { flexShrink: 1 },
  unseen: { opacity: 0 },
  round: {
    width: target.min,
    height: target.min,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.4 },
  count: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

const useFaces = themedStyles(({ colours }) => ({
  primary: { backgroundColor: colours.action },
  secondary: { borderWidth: 1, borderColor: colours.outline },
  quiet: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colours.danger },
  off: {
    backgroundColor: colours.field,
    borderWidth: 1,
    borderColor: colours.border,
  },
}));
