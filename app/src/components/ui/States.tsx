import type { ReactElement, ReactNode } from 'react';
import { messageOf } from '../../store/toasts';
import {
  radius,
  space,
  themedStyles,
  useTheme,
  widths,
  type Tone,
} from '../../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action | false;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'success',
  children,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Box style={styles.state}>
      <Box style={[styles.disc, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} size={32} tone={tone} />
      </Box>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text colour="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Box>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

export function NoPermission({ action }: { action?: Action }): ReactElement {
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title="Not open to your role"
      message="Ask the owner if you need this part of Vanbook."
      action={action}
    />
  );
}

/** Stands in for cards that are loading. It keeps still, since local reads end before a shimmer could be seen. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Box
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {(['30%', '65%', '85%'] as const).map(width => (
            <Box key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: widths.card,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: '100%' },
  action: { marginTop: space.md },
  skeleton: { gap: 12 },
  bone: {
    height: 14,
    marginVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colours.border,
  },
}));
