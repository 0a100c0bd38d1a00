import { OPERATION_ROUTES } from '@vanbook/core/protocol/operationRoutes';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

export interface Verdict {
  id: string;
  type: string;
  status: number;
}

/** The verdicts in one of the server's answers. */
export function verdictsIn(
  { url, data, headers }: InternalAxiosRequestConfig,
  { status, data: answer }: AxiosResponse,
): Verdict[] {
  if (status === 401 || status >= 500) return [];
  if (url === '/outbox') {
    const { results } = JSON.parse(answer);
    return JSON.parse(data).ops.map(({ id, type }, index) => ({
      id,
      type,
      status: results[index].status,
    }));
  }
  if (url === '/photos')
    return [{ id: data.get('id'), type: 'photo.add', status }];
  const route = url!.replace(/[\da-f-]{36}/, ':id');
  return Object.entries(OPERATION_ROUTES)
    .filter(([, { path }]) => path === route)
    .map(([type]) => ({
      id: String(headers['Idempotency-Key']),
      type,
      status,
    }));
}

/** How often each operation was saved or refused by the server, and how often each other step came up. */
export class Tally {
  readonly operations: Record<string, { saved: number; refused: number }> = {};
  readonly steps: Record<string, number> = {};

  operation(type: string, saved: boolean) {
    (this.operations[type] ??= { saved: 0, refused: 0 })[
      saved ? 'saved' : 'refused'
    ]++;
  }

  step(kind: string) {
    this.steps[kind] = (this.steps[kind] ?? 0) + 1;
  }

  total(of: 'saved' | 'refused') {
    return Object.values(this.operations).reduce(
      (sum, counts) => sum + counts[of],
      0,
    );
  }
}
