import type { Actor } from '../engine/defineOperation.ts';
import type { Business } from '../records/business.ts';

export const mayQuote = (
  { role }: Pick<Actor, 'role'>,
  { crewCanQuote }: Business,
): boolean => role !== 'crew' || crewCanQuote;

export const mayDeletePhoto = (
  { id, role }: Pick<Actor, 'id' | 'role'>,
  { authorId }: { authorId?: string | null },
): boolean => role !== 'crew' || authorId === id;
