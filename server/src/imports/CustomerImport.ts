import { Injectable } from '@nestjs/common';
import { Refusal, refuse } from '@vanbook/core/engine/Refusal';
import type { RecordSource } from '@vanbook/core/engine/source';
import type { Run } from '@vanbook/core/operations/catalogue';
import {
  hasNames,
  importAnswerSchema,
  NO_NAME_COLUMN,
  type ImportAnswer,
  type ImportChoices,
} from '@vanbook/core/protocol/imports';
import { v7 } from 'uuid';
import type { MemberCaller } from '../auth/Caller.ts';
import { Clock } from '../config/Clock.ts';
import { Ledger } from '../sync/Ledger.ts';
import { OperationRunner } from '../sync/OperationRunner.ts';
import { AddressBook, type Placing } from './AddressBook.ts';
import { rowsIn, type NumberedRow } from './chunks.ts';
import { CustomerFiles } from './CustomerFiles.ts';
import { giveWay } from './giveWay.ts';
import { UnsavedCustomers } from './UnsavedCustomers.ts';

type Placed = Placing & { row: NumberedRow };
type Tally = ImportAnswer & { lastShownRow: number };

/** Decides what each row comes to, and enters that in the answer. */
async function placeRows(
  book: AddressBook,
  source: RecordSource,
  rows: readonly NumberedRow[],
  answer: Tally,
): Promise<Placed[]> {
  await book.load(source, rows);
  return rows.flatMap(row => {
    try {
      const placing = book.place(row);
      const { outcome, matches } = placing;
      answer.counts[outcome]++;
      if (row.row <= answer.lastShownRow)
        answer.rows.push({ ...row, outcome, matches });
      return { row, ...placing };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      answer.counts.skipped++;
      answer.problems.push({
        row: row.row,
        message: `Left out. The customer whom it matches has no room for it: ${error.message}`,
      });
      return [];
    }
  });
}

async function save(
  run: Run,
  source: RecordSource,
  placed: readonly Placed[],
): Promise<void> {
  for (const { outcome, row, customerId, details } of placed) {
    if (outcome === 'added') await run('customer.create', row);
    if (details) await run('customer.update', { id: customerId, ...details });
  }
  // Ids that rise keep a customer's addresses in the file's order.
  const added = placed.flatMap(({ customerId, addresses }) =>
    addresses.map(address => ({ id: v7(), customerId, ...address })),
  );
  // One query now answers the look-up that each operation makes.
  await source.find(
    'addresses',
    'id',
    added.map(({ id }) => id),
  );
  for (const address of added) await run('address.save', address);
}

/** Each chunk has a short transaction of its own. An import that is cut off is finished by sending the file again. */
@Injectable()
export class CustomerImport {
  constructor(
    private readonly files: CustomerFiles,
    private readonly ledger: Ledger,
    private readonly runner: OperationRunner,
    private readonly clock: Clock,
  ) {}

  async take(
    { businessId, memberId }: MemberCaller,
    bytes: Uint8Array,
    { dryRun, ...choices }: ImportChoices & { dryRun: boolean },
  ): Promise<ImportAnswer> {
    const { country } = await this.ledger.read(businessId, records =>
      records.require('businesses', businessId),
    );
    const { chunks, skipped, ...file } = await this.files.read({
      bytes,
      country,
      ...choices,
    });
    if (!dryRun && !hasNames(file.columns))
      throw refuse('no_name_column', NO_NAME_COLUMN);

    const answer: Tally = {
      ...file,
      dryRun,
      counts: { added: 0, updated: 0, unchanged: 0, skipped },
      rows: [],
    };
    const listedApart = new Set<string>();
    const unsaved = dryRun ? await UnsavedCustomers.for(chunks) : undefined;
    for (const chunk of chunks) {
      const book = new AddressBook(
        country,
        this.clock.now(),
        listedApart,
        unsaved,
      );
      const place = (source: RecordSource): Promise<Placed[]> =>
        placeRows(book, source, rowsIn(chunk), answer);
      await (dryRun
        ? this.ledger.read(businessId, place)
        : this.runner.within(businessId, { memberId }, async (run, records) =>
            save(run, records, await place(records)),
          ));
      await giveWay();
    }
    for (const list of [answer.rows, answer.problems])
      list.sort((a, b) => a.row - b.row);
    return importAnswerSchema.parse(answer);
  }
}
