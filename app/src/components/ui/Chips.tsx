import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { radius, shadows, space, target, themedStyles } from '../../theme';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
  /** Tints the icon, in a list of options. */
  colour?: string;
  /** A second line, in a list of options. */
  detail?: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts as a button. */
  selected?: boolean;
  /** One of a set from which only one can be chosen. */
  exclusive?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A member's or a stage's colour. */
  dot?: string;
  count?: number;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  exclusive,
  icon,
  trailingIcon,
  dot,
  count,
  spokenLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'success' : undefined;
  const choice = exclusive ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, selected && styles.chosenChip]}
    >
      {!!dot && <Box style={[styles.dot, { backgroundColor: dot }]} />}
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        variant="small"
        weight="medium"
        colour="secondary"
        tone={tone}
        selectable={false}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text figures variant="label" tone={tone}>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/** A line of filter chips. It scrolls sideways to the screen's edges on a phone, and wraps at a desk. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  if (useDesk()) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

interface SegmentedProps<T> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Box style={[styles.face, chosen && styles.chosenFace]}>
              {option.icon && (
                <Icon
                  name={option.icon}
                  size={16}
                  colour={chosen ? 'action' : 'muted'}
                />
              )}
              <Text
                variant="label"
                align="center"
                colour={chosen ? 'text' : 'muted'}
                selectable={false}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: target.min,
    minWidth: target.main,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: target.min / 2,
    borderWidth: 1,
    borderColor: colours.outline,
  },
  chosenChip: {
    backgroundColor: tones.success.soft,
    borderColor: colours.action,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  stripContent: { gap: space.sm, paddingHorizontal: space.md },
  track: {
    flexDirection: 'row',
    borderRadius: radius.lg,
    backgroundColor: colours.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: target.min,
    padding: 3,
    borderRadius: radius.lg,
  },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.lg - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosenFace: {
    backgroundColor: colours.page,
    borderColor: colours.outline,
    boxShadow: shadows.card,
  },
}));
