import type { Records } from '@vanbook/core/engine/Records';
import type { Run } from '@vanbook/core/operations/catalogue';
import { v7 } from 'uuid';
import type { Projection } from '../repositories/Reader';
import { useConnection } from '../store/connection';
import { currentDevice } from '../sync/currentDevice';
import { isMainCall } from '../sync/upload';

/** Ids that rise with time keep new rows together in every index. */
export const newId = (): string => v7();

/** By the server's clock, should the device's be wrong. */
export const now = (): string => currentDevice().client.now();

/**
 * Makes one edit: at once on the device, and on the server when it can. A refusal is thrown. While online, assigning,
 * sending, accepting and paying also wait for the server's answer.
 */
export const edit: Run = (type, args) =>
  isMainCall(type) && useConnection.getState().status === 'online'
    ? currentDevice().editAndConfirm(type, args)
    : editTogether(run => run(type, args));

/** Several edits that the device saves together or not at all. Inside `work`, read only through `records`. */
export const editTogether = <T>(
  work: (run: Run, records: Records) => Promise<T>,
): Promise<T> => currentDevice().edit(work);

/** Runs a projection once. */
export const read = <Args extends unknown[], Result>(
  projection: Projection<Args, Result>,
  ...args: Args
): Promise<Result> => projection(currentDevice().replica.reader(), ...args);
