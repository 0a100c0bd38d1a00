import type { Business } from '@vanbook/core/records/business';

interface TradeWords {
  /** A job's title until someone gives it one. */
  job: string;
  from: string;
  to: string;
  /** Whether its jobs go from one address to another. */
  moves: boolean;
}

export const tradeWords = ({ trade }: Business): TradeWords =>
  trade === 'removals'
    ? { job: 'Move', from: 'Moving from', to: 'Moving to', moves: true }
    : { job: 'Job', from: 'Address', to: 'Second address', moves: false };
