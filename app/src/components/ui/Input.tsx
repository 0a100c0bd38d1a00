import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  fonts,
  radius,
  space,
  target,
  themedStyles,
  useTheme,
} from '../../theme';
import { IconButton } from './Button';
import { Box } from './elements';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  /** Names it for screen readers. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The recessed box that text is typed into. */
export function Input({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps): ReactElement {
  const { colours, dark } = useTheme();
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Box
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        invalid && focused && styles.invalidFocused,
      ]}
    >
      {!!leading && <Box style={styles.leading}>{leading}</Box>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colours.muted}
        cursorColor={colours.action}
        keyboardAppearance={dark ? 'dark' : 'light'}
        // A long text grows its box. iOS then scrolls the page to keep the cursor in sight.
        scrollEnabled={false}
        {...rest}
        style={[
          styles.text,
          !!leading && styles.afterLeading,
          rest.multiline && styles.multiline,
          rest.readOnly && styles.readOnly,
          style,
        ]}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </Box>
  );
}

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactElement {
  // In a sheet `value` comes back a render late, by when a phone would have undone the keystroke.
  const [held, setHeld] = useState({ value, text: value });
  if (held.value !== value) setHeld({ value, text: value });
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={placeholder}
      value={held.text}
      onChangeText={text => {
        setHeld({ value, text });
        onChange(text);
      }}
      onSubmitEditing={onSubmit}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" />}
      trailing={
        !!value && (
          <IconButton
            icon="close-circle"
            label="Clear"
            colour="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

export const useInputStyles = themedStyles(({ colours }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.min + 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.field,
  },
  focused: {
    borderColor: colours.action,
    boxShadow: `inset 0 0 0 1px ${colours.action}`,
  },
  invalid: { borderColor: colours.danger },
  invalidFocused: { boxShadow: `inset 0 0 0 1px ${colours.danger}` },
  leading: { paddingLeft: 12 },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: target.min,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colours.text,
  },
  afterLeading: { paddingLeft: space.sm },
  multiline: { lineHeight: 22, textAlignVertical: 'top' },
  readOnly: { color: colours.muted },
}));
