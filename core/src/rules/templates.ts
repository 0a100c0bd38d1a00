import {
  CHANNELS,
  type Channel,
  type Template,
  type TemplateKind,
} from '../records/messages.ts';
import { DEFAULT_WORDING } from './defaultWording.ts';

export const PLACEHOLDERS = [
  'customer',
  'business',
  'date',
  'time',
  'address',
  'total',
] as const;
type Placeholder = (typeof PLACEHOLDERS)[number];
export type Fillings = Record<Placeholder | 'number', string>;

type Wording = Pick<Template, 'body' | 'enabled'>;

const BRACES = /\{+([^{}]*)\}+/g;
const nameIn = (braced: string): string => braced.trim().toLowerCase();

export const carriesDocument = (kind: TemplateKind): boolean =>
  !('sms' in DEFAULT_WORDING[kind]);

export const channelsOf = (kind: TemplateKind): readonly Channel[] =>
  carriesDocument(kind) ? ['email'] : CHANNELS;

/** The channels that can be switched off. What staff send themselves always goes by email. */
export function optionalChannelsOf(kind: TemplateKind): readonly Channel[] {
  if (carriesDocument(kind)) return [];
  return kind === 'date_change' || kind === 'cancellation' ? ['sms'] : CHANNELS;
}

/** The owner's template, or else the default. */
export const wordingFor = (
  templates: readonly Template[],
  kind: TemplateKind,
  channel: Channel,
): Wording =>
  templates.find(one => one.kind === kind && one.channel === channel) ?? {
    body: DEFAULT_WORDING[kind][channel] ?? '',
    enabled: true,
  };

/** What is wrong with a template's placeholders, if anything. */
export function placeholderProblem(body: string): string | undefined {
  const unknown = [...body.matchAll(BRACES)].find(
    ([, name = '']) => !PLACEHOLDERS.some(known => known === nameIn(name)),
  );
  const known = PLACEHOLDERS.map(name => `{${name}}`).join(', ');
  if (unknown)
    return `${unknown[0]} is not a placeholder. Use one of ${known}.`;
  const unpaired = /\{\w*|\w*\}/.exec(body.replace(BRACES, ' '));
  return unpaired ? `${unpaired[0]} is missing a curly bracket.` : undefined;
}

/** In one pass, so that braces in a customer's name stay as they are. */
export const fillTemplate = (body: string, fillings: Fillings): string =>
  body.replace(
    BRACES,
    (whole, name: string) =>
      new Map(Object.entries(fillings)).get(nameIn(name)) ?? whole,
  );
