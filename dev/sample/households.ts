import type { Run } from '@vanbook/core/operations/catalogue';
import type { Dice } from './Dice.ts';

export interface Place {
  id: string;
  label: string;
  line: string;
  suburb: string;
  postcode: string;
}

export interface Household {
  id: string;
  name: string;
  email: string;
  phone: string;
  tags: string[];
  notes: string;
  from: Place;
  to: Place;
}

const list = (text: string): string[] => text.split(/,\s+/);

const FIRST_NAMES =
  list(`Aisha, Alice, Amir, Ana, Angus, Anjali, Ben, Bianca, Callum, Carmen, Charlotte, Chloé, Daniel,
  Darcy, Deepak, Eleni, Ella, Emre, Fatima, Finn, Georgia, Grace, Hamish, Hannah, Harper, Hugo, Imran, Isla, Jack, Jasmine,
  Ji-woo, José, Kate, Kenji, Lachlan, Layla, Leo, Linh, Lucy, Marco, Matilda, Mei, Mia, Nadia, Noah, Oliver, Omar, Paul,
  Pooja, Rachel, Renée, Rohan, Ruby, Sam, Siobhán, Sofia, Tahlia, Thomas, Wei, Will, Yasmin, Zara`);

const SURNAMES =
  list(`Abbott, Ahmed, Anderson, Baker, Bui, Campbell, Chen, Clarke, Costa, D’Angelo, Das, Davies, Demir,
  Doyle, Edwards, Fernández, Fitzgerald, Fraser, Gill, Gupta, Haddad, Harris, Huang, Hughes, Ivanov, Jensen, Kaur, Kelly,
  Khoury, Kim, Kovač, Lam, Lee, Mackenzie, Martin, McAllister, Mehta, Moreau, Müller, Murphy, Nair, Nguyễn, Novak, O'Brien,
  Okafor, Papadakis, Park, Patel, Pereira, Quinn, Rahman, Reid, Rossi, Ryan, Santos, Sato, Shah, Silva, Singh, Stewart,
  Sullivan, Tan, Taylor, Trần, Tuala, van der Berg, Walker, Walsh, Wong, Yilmaz, Young, Zhang`);

const STREETS =
  list(`Angophora St, Banksia Ave, Bellbird Cres, Boronia Rd, Bottlebrush Ln, Coachwood Dr, Currawong St,
  Ferryman Pde, Grevillea Pl, Ironbark Rd, Jacaranda Ave, Kurrajong St, Lilly Pilly Ln, Lorikeet St, Paperbark Cl,
  Rosella Tce, Sandstone Way, Tallowwood Ave, Waratah St, Wattlebird Rd`);

const SUBURBS =
  list(`Annandale 2038, Ashfield 2131, Balmain 2041, Bondi Beach 2026, Burwood 2134, Castle Hill 2154,
  Chatswood 2067, Coogee 2034, Cronulla 2230, Dee Why 2099, Drummoyne 2047, Dulwich Hill 2203, Epping 2121,
  Erskineville 2043, Glebe 2037, Hornsby 2077, Hurstville 2220, Lane Cove 2066, Leichhardt 2040, Manly 2095, Maroubra 2035,
  Marrickville 2204, Mosman 2088, Neutral Bay 2089, Newtown 2042, Paddington 2021, Parramatta 2150, Randwick 2031,
  Redfern 2016, Rozelle 2039, Ryde 2112, Strathfield 2135, Surry Hills 2010, Woolloomooloo 2011, Zetland 2017`);

const TAGS = ['Referral', 'Repeat', 'Storage', 'Senior', 'Real estate agent'];

/** The mobile numbers that the Australian regulator, ACMA, keeps for fiction. */
const MOBILES =
  list(`570 006, 570 110, 570 313, 570 737, 571 266, 571 491, 571 804, 572 549, 572 665, 572 983, 573 770,
  573 087, 574 118, 574 632, 575 254, 575 789, 576 398, 576 801, 577 426, 577 644, 578 957, 578 148, 578 888, 579 212,
  579 760, 579 455`).map(digits => `0491 ${digits}`);

/** Each begins 10,000 landline numbers that are kept for fiction. */
const EXCHANGES = ['02', '03', '07', '08'].flatMap(area => [
  `(${area}) 5550`,
  `(${area}) 7010`,
]);

const mailboxOf = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .trim()
    .split(/ +/)
    .slice(0, 3)
    .join('.');

/** Makes up people, no two with the same phone or email. */
export class Households {
  private phones = 0;
  private readonly mailboxes = new Map<string, number>();

  constructor(private readonly dice: Dice) {}

  name(): string {
    return `${this.dice.pick(FIRST_NAMES)} ${this.dice.pick(SURNAMES)}`;
  }

  phone(): string {
    const count = this.phones++;
    const line = String((count * 7919) % 10_000).padStart(4, '0');
    return (
      MOBILES[count] ??
      `${EXCHANGES[Math.floor(count / 10_000) % EXCHANGES.length]} ${line}`
    );
  }

  next({ name = this.name(), ...given }: Partial<Household> = {}): Household {
    const { dice } = this;
    const mailbox = mailboxOf(name);
    const namesakes = this.mailboxes.get(mailbox) ?? 0;
    this.mailboxes.set(mailbox, namesakes + 1);
    return {
      id: dice.id(),
      name,
      email: `${mailbox}${namesakes || ''}@example.${dice.pick(['com', 'net', 'org'])}`,
      phone: this.phone(),
      tags: dice.chance(0.2) ? [dice.pick(TAGS)] : [],
      notes: '',
      from: this.place('Old address'),
      to: this.place('New address'),
      ...given,
    };
  }

  private place(label: string): Place {
    const { dice } = this;
    const area = dice.pick(SUBURBS);
    const unit = dice.chance(0.35) ? `${dice.between(1, 24)}/` : '';
    const line = `${unit}${dice.between(1, 180)} ${dice.pick(STREETS)}`;
    return {
      id: dice.id(),
      label,
      line,
      suburb: area.slice(0, -5),
      postcode: area.slice(-4),
    };
  }
}

export async function addHousehold(
  run: Run,
  { from, to, ...customer }: Household,
): Promise<void> {
  await run('customer.create', customer);
  for (const place of [from, to])
    await run('address.save', { ...place, customerId: customer.id });
}
