import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Records } from '@vanbook/core/engine/Records';
import {
  answerOf,
  runOperation,
  type Circumstances,
} from '@vanbook/core/engine/runOperation';
import type {
  AnswerOf,
  ArgsOf,
  OperationType,
  Run,
} from '@vanbook/core/operations/catalogue';
import { Clock } from '../config/Clock.ts';
import { followThroughIn } from './followThroughIn.ts';
import { Ledger, type Transaction } from './Ledger.ts';

/** Runs operations that the server's own code asks for, internal ones included. A refusal is thrown. */
@Injectable()
export class OperationRunner {
  constructor(
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  run<T extends OperationType>(
    businessId: string,
    by: Circumstances['by'],
    { type, args }: { type: T; args: ArgsOf<T> },
  ): Promise<AnswerOf<T>> {
    return this.within(businessId, by, run => run(type, args));
  }

  /** Several operations in one transaction. */
  within<R>(
    businessId: string,
    by: Circumstances['by'],
    work: (run: Run, records: Records, transaction: Transaction) => Promise<R>,
  ): Promise<R> {
    return this.ledger.write(businessId, (records, transaction) => {
      const circumstances = {
        by,
        now: this.clock.now(),
        internal: true,
        followThrough: followThroughIn(transaction.manager),
      };
      const run: Run = async (type, args) =>
        answerOf<never>(
          await runOperation(
            records,
            { id: randomUUID(), type, args },
            circumstances,
          ),
        );
      return work(run, records, transaction);
    });
  }
}
