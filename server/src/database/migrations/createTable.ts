import { Table, type QueryRunner } from 'typeorm';

export interface TableOutline {
  /** Names with spaces between. A column is text unless `:bigint` or `:boolean` follows, and `?` lets it be null. */
  columns: string;
  key: string;
  /** Each lists its columns. One that ends in `?` leaves out the rows in which its last column is null. */
  indices?: string[];
  /** For short rows: SQLite then keeps them in the key's own tree, and writes one page fewer. */
  withoutRowid?: true;
}

const words = (text: string): string[] => text.trim().split(/\s+/);

/** Makes the same table on SQLite and on PostgreSQL. */
export async function createTable(
  runner: QueryRunner,
  name: string,
  { columns, key, indices = [], withoutRowid }: TableOutline,
): Promise<void> {
  // Instants, days and ids are compared as text, byte by byte, as SQLite does.
  const collation =
    runner.dataSource.options.type === 'postgres' ? 'C' : undefined;
  await runner.createTable(
    new Table({
      name,
      withoutRowid,
      columns: words(columns).map(outline => {
        const [column = '', type = 'text'] = outline
          .replace('?', '')
          .split(':');
        return {
          name: column,
          type,
          collation: type === 'text' ? collation : undefined,
          isNullable: outline.endsWith('?'),
          isPrimary: words(key).includes(column),
        };
      }),
      indices: indices.map(outline => {
        const columnNames = words(outline.replace('?', ''));
        return {
          name: [name, ...columnNames].join('_'),
          columnNames,
          where: outline.endsWith('?')
            ? `"${columnNames.at(-1)}" IS NOT NULL`
            : undefined,
        };
      }),
    }),
  );
}
