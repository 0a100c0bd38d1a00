import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, target, type Tone } from '../../theme';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

interface FactRowProps {
  icon: IconName;
  label: string;
  value?: string | null;
  /** Shown in place of an empty value. */
  placeholder?: string;
  /** Buttons that act on the value, such as Call. */
  trailing?: ReactNode;
  /** A value that is more than text. */
  children?: ReactNode;
}

export function FactRow({
  icon,
  label,
  value,
  placeholder = 'Not set',
  trailing,
  children,
}: FactRowProps): ReactElement {
  return (
    <Row align="flex-start" style={styles.spaced}>
      <Box style={styles.factIcon}>
        <Icon name={icon} />
      </Box>
      <Stack fill style={styles.lines}>
        <Text variant="caption" colour="muted">
          {label}
        </Text>
        {!!value && (
          <Text selectable weight="medium">
            {value}
          </Text>
        )}
        {!value && !children && <Text colour="muted">{placeholder}</Text>}
        {children}
      </Stack>
      {!!trailing && <Row gap="xs">{trailing}</Row>}
    </Row>
  );
}

interface AmountRowProps {
  label: string;
  value: string;
  /** The line that the others add up to. */
  total?: boolean;
  tone?: Tone;
}

export function AmountRow({
  label,
  value,
  total,
  tone,
}: AmountRowProps): ReactElement {
  return (
    <Row spread>
      <Text
        variant={total ? 'strong' : 'body'}
        colour={total ? 'text' : 'secondary'}
        style={styles.shrink}
      >
        {label}
      </Text>
      <Text figures variant={total ? 'heading' : 'body'} tone={tone}>
        {value}
      </Text>
    </Row>
  );
}

interface MenuRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** A badge or an amount. It is part of the tappable row. */
  trailing?: ReactNode;
  /** Buttons beside the tappable row. */
  actions?: ReactNode;
  onPress?: () => unknown;
  /** Whether the row leads somewhere, as opposed to doing something. */
  chevron?: boolean;
  danger?: boolean;
}

export function MenuRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  chevron = !actions,
  danger,
}: MenuRowProps): ReactElement {
  const tap = usePress(() => onPress?.());
  const content = (
    <>
      {icon ? (
        <Icon name={icon} size={22} colour={danger ? 'danger' : 'muted'} />
      ) : (
        leading
      )}
      <Stack fill gap="none">
        <Text weight="medium" colour={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
      {onPress && chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          onPress={tap.press}
          disabled={tap.locked}
          style={[styles.menuRow, styles.spaced]}
        >
          {content}
        </Touchable>
      ) : (
        <Box style={[styles.menuRow, styles.spaced]}>{content}</Box>
      )}
      {!!actions && (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 12 },
  factIcon: { paddingTop: 10 },
  lines: { gap: 2 },
  shrink: { flexShrink: 1 },
  menuRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.main,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  actions: { paddingRight: space.sm },
});
