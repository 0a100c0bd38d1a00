import { Refusal } from '@vanbook/core/engine/Refusal';

function waitInWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes === 1) return 'a minute';
  return minutes < 120
    ? `${minutes} minutes`
    : `${Math.ceil(minutes / 60)} hours`;
}

export class TooFast extends Refusal {
  readonly seconds: number;

  constructor(what: string, now: string, until: string) {
    const seconds = Math.ceil((Date.parse(until) - Date.parse(now)) / 1000);
    super(429, {
      code: 'too_fast',
      message: `Too many ${what}. Try again in ${waitInWords(seconds)}.`,
    });
    this.seconds = seconds;
  }
}
