import type { z } from 'zod';
import type { Business } from '../records/business.ts';
import type { Role } from '../records/team.ts';
import type { Records } from './Records.ts';

export interface Actor {
  /** Null for a customer on a public page, and for the server itself. */
  id: string | null;
  name: string;
  role: Role;
}

export interface Context {
  records: Records;
  business: Business;
  actor: Actor;
  /** The operation's id, from which the ids of rows that it makes can be derived. */
  operationId: string;
  /** When the person did it. Their device says so, so it never decides what is allowed. */
  at: string;
  /** When it is being judged. */
  now: string;
}

export interface Operation<
  Type extends string = string,
  Args extends z.ZodType = z.ZodType,
  Answer extends object | void = object | void,
> {
  type: Type;
  args: Args;
  roles: readonly Role[];
  /** Only the server's own code may ask for it. It is not taken from an outbox. */
  internal?: true;
  apply(context: Context, args: z.output<Args>): Promise<Answer>;
}

export const OWNER: readonly Role[] = ['owner'];
export const OFFICE: readonly Role[] = ['owner', 'office'];
export const EVERYONE: readonly Role[] = ['owner', 'office', 'crew'];

export const defineOperation = <
  const Type extends string,
  Args extends z.ZodType,
  Answer extends object | void,
>(
  operation: Operation<Type, Args, Answer>,
): Operation<Type, Args, Answer> => operation;
