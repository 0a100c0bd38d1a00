import { followThrough } from '@vanbook/core/consequences/followThrough';
import type { Context } from '@vanbook/core/engine/defineOperation';
import type { EntityManager } from 'typeorm';
import { followMemberChanges } from '../auth/followMemberChanges.ts';

/** All that the server does about an operation, whoever asked for it, within the manager's transaction. */
export const followThroughIn =
  (manager: EntityManager) =>
  async (context: Context): Promise<void> => {
    await followThrough(context);
    await followMemberChanges(manager, context);
  };
