import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissToast, useToasts, type Toast } from '../../store/toasts';
import {
  radius,
  shadows,
  space,
  target,
  themedStyles,
  widths,
} from '../../theme';
import { IconButton } from './Button';
import { TONE_ICONS } from './Callout';
import { Box } from './elements';
import { Icon } from './Icon';
import { TopLayer } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears the tab bar and the floating button above it. */
const LIFT = 140;

function ToastBar({ id, message, tone, action }: Toast): ReactElement {
  const styles = useStyles();
  const lingers = !!action || tone === 'danger' || tone === 'warning';
  const tap = usePress(() => {
    dismissToast(id);
    return action?.onPress();
  });

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(id),
      lingers ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [id, lingers]);

  return (
    <Box role="alert" style={[styles.toast, action && styles.wrap]}>
      <Box style={styles.words}>
        {tone && <Icon name={TONE_ICONS[tone]} colour="page" />}
        <Text
          variant="small"
          weight="medium"
          colour="page"
          style={styles.message}
        >
          {message}
        </Text>
      </Box>
      {lingers && (
        <Box style={styles.buttons}>
          {action && (
            <Touchable onPress={tap.press} style={styles.action}>
              <Text variant="label" colour="page" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
          <IconButton
            icon="close"
            label="Dismiss"
            colour="page"
            onPress={() => dismissToast(id)}
          />
        </Box>
      )}
    </Box>
  );
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useToasts(state => state.toasts);
  if (toasts.length === 0) return null;
  return (
    <TopLayer>
      <Box style={[styles.pile, { bottom: insets.bottom + LIFT }]}>
        {toasts.map(shown => (
          <ToastBar key={shown.id} {...shown} />
        ))}
      </Box>
    </TopLayer>
  );
}

// Only a toast's buttons take taps, so it never stands between a thumb and the screen.
const useStyles = themedStyles(({ colours }) => ({
  pile: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: widths.dialog,
    borderRadius: radius.lg,
    backgroundColor: colours.text,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  // A long message keeps the whole line, and its buttons go beneath.
  wrap: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row' },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: space.sm,
    padding: 14,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, minWidth: 0 },
  action: {
    minHeight: target.min,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
