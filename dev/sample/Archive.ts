import type { Change } from '@vanbook/core/engine/changes';
import { getOrMake } from '@vanbook/core/engine/source';
import { SETUP_TABLES } from '@vanbook/core/records/tables';
import { formatAddress } from '@vanbook/core/rules/contacts';
import {
  addDays,
  daysBetween,
  formatDay,
  instantAt,
  startOfDay,
} from '@vanbook/core/rules/zones';
import { Diary } from './Diary.ts';
import {
  everydayJob,
  LONGEST_NOTICE_DAYS,
  type Shift,
} from './everydayJobs.ts';
import { ZONE, type Firm } from './firm.ts';
import { addHousehold, type Household } from './households.ts';
import { JobStory } from './JobStory.ts';

/** By this many days after its date, an everyday job is closed and has nothing queued. */
export const DAYS_TO_CLOSE = 30;

const PATTERNS_PER_SHIFT = 40;
const DAY_PATTERNS = ['dddd D MMMM YYYY', 'ddd D MMM YYYY', 'D/M/YYYY'];
const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;
const TIME = /\d{4}-\d\d-\d\d(?:T[\d:.]+Z)?/;
const NUMBER = /\b(?:Q|INV)-\d+/;

/** A played job's rows as JSON, cut so that every second piece is something that differs from job to job. */
interface Pattern {
  day: string;
  particulars: string[];
  pieces: string[];
}

const literally = (text: string): string => text.replace(/[()+.]/g, '\\$&');

/**
 * Years of closed jobs. Playing each would take minutes, so a few hundred are played, and the rest are copies of those
 * with another customer, date, numbers and ids.
 */
export class Archive {
  private readonly patterns = new Map<Shift, Pattern[]>();
  private readonly setupIds = new Set<string>();

  constructor(
    private readonly diary: Diary,
    private readonly firm: Firm,
  ) {}

  async closedJob(
    customer: Household,
    day: string,
    shift: Shift,
  ): Promise<Change[]> {
    const { diary, firm } = this;
    if (!diary.rows.get('customers', customer.id))
      await addHousehold(
        diary.runAs(
          firm.office,
          startOfDay(addDays(day, -LONGEST_NOTICE_DAYS), ZONE),
        ),
        customer,
      );
    const patterns = getOrMake(this.patterns, shift, (): Pattern[] => []);
    const pattern = (patterns[diary.dice.between(1, PATTERNS_PER_SHIFT)] ??=
      await this.play(customer, day, shift));
    return this.copy(pattern, customer, day);
  }

  private particularsOf(
    { id, name, email, phone, from, to }: Household,
    day: string,
  ): string[] {
    const { phoneKey } = this.diary.rows.get('customers', id);
    const places = [from, to].flatMap(place => [
      place.id,
      formatAddress(place),
    ]);
    return [
      id,
      name,
      email,
      phone,
      phoneKey,
      ...places,
      ...DAY_PATTERNS.map(pattern => formatDay(day, pattern)),
    ];
  }

  private async play(
    customer: Household,
    day: string,
    shift: Shift,
  ): Promise<Pattern> {
    const aside = new Diary(this.diary.dice);
    for (const table of SETUP_TABLES) {
      for (const row of await this.diary.rows.all(table)) {
        aside.rows.put(table, row);
        this.setupIds.add(row.id);
      }
    }
    new JobStory(
      aside,
      this.firm,
      everydayJob(aside.dice, customer, day, shift),
    ).write();
    await aside.playUntil(startOfDay(addDays(day, DAYS_TO_CLOSE), ZONE));

    const particulars = this.particularsOf(customer, day);
    const rows = aside.rows
      .takeUnsaved()
      .filter(({ id }) => !this.setupIds.has(id) && !particulars.includes(id));
    const differing = [
      ...particulars.map(literally),
      ID.source,
      TIME.source,
      NUMBER.source,
    ].join('|');
    return {
      day,
      particulars,
      pieces: JSON.stringify(rows).split(new RegExp(`(${differing})`)),
    };
  }

  private copy(pattern: Pattern, customer: Household, day: string): Change[] {
    const days = daysBetween(pattern.day, day);
    const elapsed =
      Date.parse(instantAt(day, '12:00', ZONE)) -
      Date.parse(instantAt(pattern.day, '12:00', ZONE));
    const fresh = (piece: string): string => {
      if (ID.test(piece))
        return this.setupIds.has(piece) ? piece : this.diary.dice.id();
      if (NUMBER.test(piece)) return this.nextNumber(piece);
      return piece.endsWith('Z')
        ? new Date(Date.parse(piece) + elapsed).toISOString()
        : addDays(piece, days);
    };
    const swaps = new Map(
      this.particularsOf(customer, day).map((text, index) => [
        pattern.particulars[index],
        text,
      ]),
    );
    return JSON.parse(
      pattern.pieces
        .map((piece, index) =>
          index % 2 ? getOrMake(swaps, piece, () => fresh(piece)) : piece,
        )
        .join(''),
    );
  }

  private nextNumber(like: string): string {
    const { rows } = this.diary;
    const business = rows.get('businesses', this.firm.businessId);
    const counter = like.startsWith('Q')
      ? 'lastQuoteNumber'
      : 'lastInvoiceNumber';
    const next = business[counter] + 1;
    rows.put('businesses', { ...business, [counter]: next });
    return like.replace(/\d+/, String(next).padStart(4, '0'));
  }
}
