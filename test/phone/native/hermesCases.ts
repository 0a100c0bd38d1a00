// Runs inside Hermes, which has `print` and no console. hermes.test.ts holds the right answers.
import { deriveId } from '@vanbook/core/engine/deriveId';
import { daysCovered } from '@vanbook/core/rules/calendar';
import { phoneKey } from '@vanbook/core/rules/contacts';
import { formatMoney, lineTotal, totalsOf } from '@vanbook/core/rules/money';
import { readAmount } from '@vanbook/core/rules/typedNumbers';
import {
  addDays,
  addMinutes,
  formatDay,
  formatInstant,
  instantAt,
} from '@vanbook/core/rules/zones';

declare const print: (text: string) => void;

const SYDNEY = 'Australia/Sydney';
const line = (qty: string, unitPriceCents: number) => ({
  qty,
  unitPriceCents,
  taxable: true,
});
const at = (time: string) =>
  instantAt(time.slice(0, 10), time.slice(11), SYDNEY);
const covered = (start: string, end: string) =>
  daysCovered(
    { start: at(start), end: at(end), ongoing: false },
    SYDNEY,
    '2027-01-01',
  );

print(
  JSON.stringify({
    money: {
      floatError: lineTotal(line('2.05', 12950)),
      negativeHalf: lineTotal(line('2.05', -12950)),
      halfACent: totalsOf([line('1', 30000)], '9.975').taxCents,
      taxOnTheSum: totalsOf(Array(3).fill(line('1', 1005)), '10').taxCents,
      formatted: formatMoney(125050, 'AUD'),
      typed: readAmount('$1,250.50', 'AUD').value,
    },
    zones: {
      shown: formatInstant('2027-01-14T22:30:00.000Z', SYDNEY),
      afterClockChange: at('2027-10-03 10:00'),
      reminder: formatInstant(
        addMinutes(at('2027-10-03 10:00'), -24 * 60),
        SYDNEY,
      ),
      dueDate: formatDay(addDays('2027-03-31', 0)),
      acrossMonths: covered('2027-01-29 08:00', '2027-02-02 17:00'),
      overnight: covered('2027-03-10 22:00', '2027-03-11 02:00'),
      toMidnight: covered('2027-03-10 18:00', '2027-03-11 00:00'),
    },
    keys: { phone: phoneKey('0491 570 156', 'AU'), id: deriveId('Zoë', 1) },
  }),
);
