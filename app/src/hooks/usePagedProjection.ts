import { useCallback, useState } from 'react';
import type { Projection, Reader } from '../repositories/Reader';
import { useProjection } from './useProjection';

/** Props for a `PagedList`. */
interface Pages<Item> {
  items: Item[] | undefined;
  /** Changes with the first rows that new arguments bring. */
  topWhen: string | undefined;
  /** Absent once every row has been read. */
  onEndReached?: () => void;
}

/** `useProjection` for a list, whose last argument is a limit. New arguments start again from the first page. */
export function usePagedProjection<Args extends unknown[], Item>(
  projection: Projection<[...Args, number], Item[]>,
  firstPage: number,
  ...args: Args
): Pages<Item> {
  const key = JSON.stringify(args);
  const [paging, setPaging] = useState({ key, limit: firstPage });
  if (paging.key !== key) setPaging({ key, limit: firstPage });
  const { limit } = paging;
  const readPage = useCallback(
    async (reader: Reader, asked: Args, most: number) => ({
      items: await projection(reader, ...asked, most),
      topWhen: JSON.stringify(asked),
    }),
    [projection],
  );
  const { items, topWhen } = useProjection(readPage, args, limit) ?? {};
  return {
    items,
    topWhen,
    onEndReached:
      items?.length === limit
        ? () => setPaging({ key, limit: limit * 2 })
        : undefined,
  };
}
