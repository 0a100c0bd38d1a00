import type { ImportAnswer } from '@vanbook/core/protocol/imports';
import { formatAddress, formatPhone } from '@vanbook/core/rules/contacts';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Callout,
  counted,
  FigureTile,
  FactRow,
  MenuRow,
  Section,
  Text,
  Tiles,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { shareCsv } from '../../usecases/documents/shareExport';

const SHOWN_AT_FIRST = 5;
const PAGE_SIZE = 50;

interface Props {
  answer: ImportAnswer;
}

const OUTCOMES = {
  added: { label: 'New', tone: 'success', detail: 'Not known before' },
  updated: { label: 'Matched', tone: 'info', detail: 'With new details' },
  unchanged: {
    label: 'Already here',
    tone: 'neutral',
    detail: 'Nothing to add',
  },
  skipped: { label: 'Left out', tone: 'warning', detail: 'Cannot be used' },
} as const;

export function ImportCounts({ answer: { counts } }: Props): ReactElement {
  return (
    <Tiles>
      {(Object.keys(OUTCOMES) as (keyof typeof OUTCOMES)[]).map(outcome => (
        <FigureTile
          key={outcome}
          {...OUTCOMES[outcome]}
          value={String(counts[outcome])}
        />
      ))}
    </Tiles>
  );
}

export function ImportProblems({
  answer: { problems },
}: Props): ReactElement | null {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (!problems.length) return null;
  const save = (): Promise<void> =>
    shareCsv('Import problems', {
      columns: [{ heading: 'Row', numeric: true }, { heading: 'Problem' }],
      rows: problems.map(({ row, message }) => [String(row), message]),
    });
  return (
    <Section
      title={counted(problems.length, 'problem')}
      action={
        problems.length > SHOWN_AT_FIRST && {
          label: 'Save the list',
          onPress: save,
        }
      }
    >
      {problems.slice(0, shown).map(({ row, message }, index) => (
        <FactRow key={index} icon="warning-outline" label={`Row ${row}`}>
          <Text variant="small">{message}</Text>
        </FactRow>
      ))}
      {problems.length > shown && (
        <Button
          variant="quiet"
          label="Show more problems"
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function ImportedRows({
  answer: { rows, columns },
}: Props): ReactElement | null {
  const { country } = useBusiness();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const leftOut = columns.filter(
    ({ use, example }) => use === 'skip' && example,
  );
  if (!rows.length) return null;
  return (
    <>
      {leftOut.length > 0 && (
        <Callout
          title={`${counted(leftOut.length, 'column is', 'columns are')} left out`}
          message={`${leftOut.map(({ heading }) => heading).join(', ')}\nTo keep one, say what it holds under Columns.`}
        />
      )}
      <Section ruled title="Preview">
        {rows.slice(0, shown).map(row => (
          <MenuRow
            key={row.row}
            label={row.name}
            detail={[
              formatPhone(row.phone, country),
              row.email,
              ...row.addresses.map(formatAddress),
              row.matches &&
                row.matches !== row.name &&
                `Matches ${row.matches}`,
            ]
              .filter(Boolean)
              .join('\n')}
            trailing={<Badge {...OUTCOMES[row.outcome]} />}
          />
        ))}
        {rows.length > shown && (
          <Button
            variant="quiet"
            label="Show more rows"
            onPress={() => setShown(shown + PAGE_SIZE)}
          />
        )}
      </Section>
    </>
  );
}
