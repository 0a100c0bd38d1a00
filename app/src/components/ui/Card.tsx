import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  radius,
  shadows,
  space,
  styleEach,
  target,
  themedStyles,
  type Tone,
} from '../../theme';
import { Button, type Action } from './Button';
import { Box } from './elements';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the left edge. */
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the card's text for screen readers. */
  spokenLabel?: string;
  /** The footer's left side. It lies outside the tappable body, so it may hold buttons. */
  actions?: ReactNode;
  /** The footer's right side. */
  badge?: ReactNode;
  /** Less padding, for a narrow column. */
  compact?: boolean;
  /** One row of a wide list: the footer stands at the right of the body. */
  inline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  onPress,
  spokenLabel,
  actions,
  badge,
  compact,
  inline,
  style,
}: CardProps): ReactElement {
  const edges = useEdges();
  const styles = useStyles();
  const body = [
    styles.body,
    compact && styles.compactBody,
    inline && styles.inlineBody,
  ];
  return (
    <Box
      style={[styles.card, tone && edges[tone], inline && styles.inline, style]}
    >
      {onPress ? (
        <Touchable onPress={onPress} aria-label={spokenLabel} style={body}>
          {children}
        </Touchable>
      ) : (
        <Box style={body}>{children}</Box>
      )}
      {!!(actions || badge) && (
        <Box
          style={[
            styles.footer,
            compact && styles.compactFooter,
            inline && styles.inlineFooter,
          ]}
        >
          <Box style={styles.end}>{actions}</Box>
          <Box style={[styles.end, styles.last]}>{badge}</Box>
        </Box>
      )}
    </Box>
  );
}

interface SectionProps {
  title?: string;
  action?: Action | false;
  /** Its children run from edge to edge with a rule between them, as menu rows do. */
  ruled?: boolean;
  children: ReactNode;
}

export function Section({
  title,
  action,
  ruled,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Box role="group" aria-label={title} style={[styles.card, styles.section]}>
      {!!title && (
        <Box style={styles.heading}>
          <Text
            role="heading"
            aria-level={2}
            variant="overline"
            colour="muted"
            style={styles.title}
          >
            {title}
          </Text>
          {action && (
            <Button variant="quiet" {...action} style={styles.action} />
          )}
        </Box>
      )}
      {ruled ? (
        <Ruled>{children}</Ruled>
      ) : (
        <Box style={[styles.content, !!title && styles.underTitle]}>
          {children}
        </Box>
      )}
    </Box>
  );
}

/** Draws a rule between its children. */
function Ruled({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Box>
  );
}

const useEdges = themedStyles(({ tones }) =>
  styleEach(tones, ({ solid }) => ({
    borderLeftWidth: 4,
    borderLeftColor: solid,
  })),
);

const useStyles = themedStyles(({ colours }) => ({
  card: {
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  body: { padding: space.md, gap: space.xs, flexGrow: 1 },
  compactBody: { padding: 10 },
  inline: { flexDirection: 'row' },
  inlineBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 12,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: target.min,
    marginHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  compactFooter: {
    marginHorizontal: space.sm,
    paddingLeft: 2,
    paddingVertical: 0,
    columnGap: 0,
  },
  inlineFooter: {
    width: 232,
    justifyContent: 'flex-end',
    borderTopWidth: 0,
    marginLeft: 0,
  },
  last: { marginLeft: 'auto' },
  end: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
  },
  section: { borderRadius: radius.xl },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: target.min,
    marginTop: 2,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  title: { flexShrink: 1 },
  action: { maxWidth: '60%' },
  content: { padding: space.md, gap: space.md },
  underTitle: { paddingTop: 0 },
}));
