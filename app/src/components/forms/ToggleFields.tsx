import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { radius, space, target, themedStyles } from '../../theme';
import { Box, Icon, Text, Touchable } from '../ui';
import { Field, useField, type FieldProps } from './Field';

interface ToggleWords {
  label: string;
  /** A second line under the label. */
  hint?: string;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  disabled?: boolean;
}

interface ToggleProps extends ToggleWords {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface ToggleKind {
  role: 'switch' | 'checkbox';
}

type ToggleFieldProps<In extends FieldValues, Out> = Pick<
  FieldProps<In, Out>,
  'form' | 'name'
> &
  ToggleWords;

/** The whole row is the control, so the switch or the box in it is only drawn. */
function Toggle({
  role,
  label,
  hint,
  spokenLabel = label,
  disabled,
  value,
  onChange,
}: ToggleProps & ToggleKind): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      {role === 'checkbox' && (
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          colour={value ? 'action' : 'muted'}
        />
      )}
      <Box style={styles.words}>
        <Text weight="medium">{label}</Text>
        {!!hint && (
          <Text variant="small" colour="muted">
            {hint}
          </Text>
        )}
      </Box>
      {role === 'switch' && (
        <Box style={[styles.track, value && styles.trackOn]}>
          <Box style={[styles.thumb, value && styles.thumbOn]} />
        </Box>
      )}
    </Touchable>
  );
}

function ToggleField<In extends FieldValues, Out>({
  form,
  name,
  ...toggle
}: ToggleFieldProps<In, Out> & ToggleKind): ReactElement {
  const { value, onChange, error } = useField<boolean, In, Out>(form, name);
  return (
    <Field hideLabel label={toggle.label} error={error}>
      <Toggle {...toggle} value={!!value} onChange={onChange} />
    </Field>
  );
}

export function Switch(props: ToggleProps): ReactElement {
  return <Toggle role="switch" {...props} />;
}

export function SwitchField<In extends FieldValues, Out>(
  props: ToggleFieldProps<In, Out>,
): ReactElement {
  return <ToggleField role="switch" {...props} />;
}

export function CheckboxField<In extends FieldValues, Out>(
  props: ToggleFieldProps<In, Out>,
): ReactElement {
  return <ToggleField role="checkbox" {...props} />;
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.min,
    marginHorizontal: -space.xs,
    padding: space.xs,
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.5 },
  words: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 48,
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colours.muted,
    backgroundColor: colours.field,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colours.action,
    backgroundColor: colours.action,
  },
  thumb: {
    width: 16,
    height: 16,
    margin: 3,
    borderRadius: radius.round,
    backgroundColor: colours.muted,
  },
  thumbOn: { width: 22, height: 22, margin: 0, backgroundColor: colours.page },
}));
