import type { Line } from '@vanbook/core/records/billing';

const price = (
  description: string,
  dollars: number,
  { hourly = false, taxable = true } = {},
): Omit<Line, 'id' | 'qty'> => ({
  description,
  unitPriceCents: Math.round(dollars * 100),
  hourly,
  taxable,
});

export const PRICES = {
  crew: price('Two movers and a truck, per hour', 165, { hourly: true }),
  extraMover: price('Extra mover, per hour', 60, { hourly: true }),
  dayRate: price('Crew and truck, per day', 1450),
  callOut: price('Call-out and travel', 85),
  packing: price('Packing, per room', 140),
  cartons: price('Carton, with tape and paper', 4.5),
  wardrobes: price('Portable wardrobe hire', 12),
  piano: price('Upright piano', 280),
  storage: price('Storage module, per week', 48),
  cover: price('Transit cover', 95),
  permit: price('Council parking permit', 62, { taxable: false }),
  discount: price('Returning customer discount', -50),
};

/** How many of each price. */
export type Order = Partial<Record<keyof typeof PRICES, number>>;

export const linesFor = (order: Order): Omit<Line, 'id'>[] =>
  Object.entries(order).map(([name, qty]) => ({
    ...PRICES[name as keyof Order],
    qty: String(qty),
  }));

export const PACKAGES = {
  'Studio move': { crew: 2.5, callOut: 1 },
  'One-bedroom unit': { crew: 3, callOut: 1, wardrobes: 2 },
  'Two-bedroom unit': { crew: 4, callOut: 1, cartons: 20 },
  'Three-bedroom house': { crew: 4.5, callOut: 1, packing: 3, cover: 1 },
  'Piano move': { piano: 1, callOut: 1 },
} satisfies Record<string, Order>;
