import type { Business } from '@vanbook/core/records/business';

interface TradeWords {
  from: string;
  to: string;
  /** Whether its jobs go from one address to another. */
  moves: boolean;
}

export const tradeWords = ({ trade }: Business): TradeWords =>
  trade === 'removals'
    ? { from: 'Moving from', to: 'Moving to', moves: true }
    : { from: 'Address', to: 'Second address', moves: false };
