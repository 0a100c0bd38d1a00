import pg from 'pg';
import { quoted, SCAN_ROWS, type BulkWrite, type Dialect } from './Dialect.ts';

const recordset = (
  columns: BulkWrite['columns'],
  rows: BulkWrite['rows'],
): string =>
  JSON.stringify(
    rows.map(row =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    ),
  );

export const postgresDialect = (url: string): Dialect => ({
  options: {
    type: 'postgres',
    driver: pg,
    url,
    parseInt8: true,
    installExtensions: false,
    applicationName: 'vanbook',
    connectTimeoutMS: 15_000,
  },
  exclusively: work => work(),
  startRead: runner => runner.startTransaction('REPEATABLE READ'),
  startWrite: runner => runner.startTransaction(),
  rollBack: runner => runner.rollbackTransaction(),
  rowLock: 'FOR UPDATE',
  placeholders(sql) {
    let position = 0;
    return sql.replace(/\?/g, () => `$${++position}`);
  },
  anyOf: values => ['= ANY(?)', values],
  jsonObject: namedValues => `json_build_object(${namedValues})::text`,
  jsonArray: columns => `json_build_array(${quoted(columns)})::text`,
  packed: columns =>
    `'[' || string_agg(json_build_array(${quoted(columns)})::text, ',') || ']'`,
  async insert(manager, { table, columns, rows, suffix = '' }) {
    await manager.query(
      `INSERT INTO "${table}" (${quoted(columns)})
       SELECT ${quoted(columns)} FROM json_populate_recordset(NULL::"${table}", $1) ${suffix}`,
      [recordset(columns, rows)],
    );
  },
  async update(manager, { table, columns, rows }) {
    // Without the list of ids, the planner expects a hundred rows and may read the whole table.
    await manager.query(
      `UPDATE "${table}" found SET ${columns.slice(2).map(name => `"${name}" = given."${name}"`)}
       FROM json_populate_recordset(NULL::"${table}", $1) given
       WHERE found."businessId" = $2 AND found."id" = ANY($3) AND found."id" = given."id"`,
      [recordset(columns, rows), rows[0]?.[0], rows.map(([, id]) => id)],
    );
  },
  async *scan(manager, sql, parameters) {
    await manager.query(`DECLARE scan NO SCROLL CURSOR FOR ${sql}`, parameters);
    for (;;) {
      const page: object[] = await manager.query(
        `FETCH ${SCAN_ROWS} FROM scan`,
      );
      if (!page.length) break;
      yield page;
    }
    await manager.query('CLOSE scan');
  },
});
