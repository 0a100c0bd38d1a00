import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { hasEveryWord } from '../../projections/hasEveryWord';
import { space, target } from '../../theme';
import {
  Box,
  Icon,
  SearchField,
  Sheet,
  Stack,
  Text,
  Touchable,
  type Option,
} from '../ui';

const SEARCH_FROM = 10;
const MOST_SHOWN = 60;

interface OptionSheetProps<T> {
  title: string;
  options: readonly Option<T>[];
  value?: T;
  onChoose: (value: T) => void;
  onClose: () => void;
}

/** A list to choose one from, with a search field when it is long. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: OptionSheetProps<T>): ReactElement {
  const desk = useDesk();
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const found = options.filter(({ label, detail = '' }) =>
    hasEveryWord(`${label} ${detail}`, search),
  );

  function choose(option: Option<T> | undefined): void {
    if (!option) return;
    onClose();
    onChoose(option.value);
  }

  return (
    <Sheet
      flush
      tall={searchable}
      title={title}
      onClose={onClose}
      toolbar={
        searchable && (
          <SearchField
            label="Search"
            autoFocus={desk}
            value={search}
            onChange={setSearch}
            onSubmit={() => choose(found[0])}
          />
        )
      }
    >
      <Box role="radiogroup">
        {found.slice(0, MOST_SHOWN).map(option => (
          <Touchable
            key={JSON.stringify([option.value])}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => choose(option)}
            style={styles.option}
          >
            {option.icon && <Icon name={option.icon} tint={option.colour} />}
            <Stack fill gap="none">
              <Text weight={option.value === value ? 'semibold' : 'regular'}>
                {option.label}
              </Text>
              {!!option.detail && (
                <Text variant="small" colour="muted">
                  {option.detail}
                </Text>
              )}
            </Stack>
            {option.value === value && (
              <Icon name="checkmark" colour="action" />
            )}
          </Touchable>
        ))}
      </Box>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text variant="small" colour="muted" align="center" style={styles.note}>
          {found.length
            ? `Search to see the other ${found.length - MOST_SHOWN}.`
            : 'Nothing matches. Try fewer letters.'}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: target.min + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  note: { padding: space.md },
});
