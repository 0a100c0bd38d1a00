import type { LocalDatabase } from '../database/LocalDatabase';
import type { Sql, SqlValue } from '../database/Sqlite';

interface Answer {
  /** Every bare word of its SQL, so at least every table that it reads. */
  words: ReadonlySet<string>;
  rows: Promise<unknown[]>;
}

const QUOTED_OR_WORD = /'[^']*'|"[^"]*"|\w+/g;

const watching = new Set<SharedAnswers>();

/**
 * The answers behind one projection on screen. A query that any of them has already asked makes no trip to the
 * database, until a table that it names is written to. So a save reads again only what it could have changed.
 */
export class SharedAnswers {
  private readonly database: LocalDatabase;
  private readonly answers = new Map<string, Answer>();

  constructor(database: LocalDatabase) {
    this.database = database;
  }

  /** Answers are kept and shared only while they are watched. */
  watch(onOutdated: () => void): () => void {
    this.answers.clear();
    watching.add(this);
    const unwatch = this.database.onChange(tables => {
      const held = this.answers.size;
      for (const [key, { words }] of this.answers)
        if ([...tables].some(table => words.has(table)))
          this.answers.delete(key);
      if (this.answers.size < held) onOutdated();
    });
    return () => {
      watching.delete(this);
      unwatch();
    };
  }

  /** One at a time. Afterwards, only the answers that `work` used are kept. */
  async read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const used = new Set<string>();
    const sql = async <R>(
      text: string,
      parameters?: readonly SqlValue[],
    ): Promise<R[]> => {
      const key = text + JSON.stringify(parameters);
      const answer = this.known(key) ?? {
        rows: this.database.query(text, parameters),
        words: new Set(text.match(QUOTED_OR_WORD)),
      };
      used.add(key);
      this.answers.set(key, answer);
      // A copy, since projections sort what they are given.
      return [...(await answer.rows)] as R[];
    };
    try {
      return await work(sql);
    } finally {
      for (const key of this.answers.keys())
        if (!used.has(key)) this.answers.delete(key);
    }
  }

  private known(key: string): Answer | undefined {
    for (const { database, answers } of watching)
      if (database === this.database && answers.has(key))
        return answers.get(key);
    return undefined;
  }
}
