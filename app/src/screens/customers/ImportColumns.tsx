import {
  COLUMN_USE_LABELS,
  type ImportAnswer,
  type ImportColumn,
} from '@vanbook/core/protocol/imports';
import type { ReactElement } from 'react';
import { optionsOf, Select } from '../../components/forms';
import { Section, Split, Stack, Text } from '../../components/ui';

const USES = optionsOf(COLUMN_USE_LABELS);

interface ImportColumnsProps {
  answer: ImportAnswer;
  onSheet: (sheet: string) => void;
  onColumns: (columns: ImportColumn[]) => void;
}

/** What each of the file's columns is taken for. Empty ones are not shown. */
export function ImportColumns({
  answer: { sheets, sheet, columns },
  onSheet,
  onColumns,
}: ImportColumnsProps): ReactElement {
  return (
    <Section title="Columns">
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={sheets.map(name => ({ value: name, label: name }))}
          value={sheet}
          onChange={onSheet}
        />
      )}
      {columns.map(
        (column, index) =>
          !!column.example && (
            <Split key={index}>
              <Stack gap="none">
                <Text weight="medium">{column.heading}</Text>
                <Text variant="small" colour="muted" numberOfLines={1}>
                  {column.example}
                </Text>
              </Stack>
              <Select
                hideLabel
                label={column.heading}
                options={USES}
                value={column.use}
                onChange={use =>
                  onColumns(
                    columns.map(one =>
                      one === column ? { ...one, use } : one,
                    ),
                  )
                }
              />
            </Split>
          ),
      )}
    </Section>
  );
}
