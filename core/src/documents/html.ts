import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page. Only `html` makes it. */
class Html {
  private readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }

  toString(): string {
    return this.markup;
  }
}
export type { Html };

type Slot = Html | string | number | false | null | undefined | readonly Slot[];

function markupOf(slot: Slot): string {
  if (slot instanceof Html) return slot.toString();
  if (Array.isArray(slot)) return slot.map(markupOf).join('');
  return slot === false ? '' : escapeHtml(String(slot ?? ''));
}

/** Escapes every value that is not itself `Html`. Attributes must be quoted. */
export const html = (parts: TemplateStringsArray, ...slots: Slot[]): Html =>
  new Html(
    parts
      // The source's indentation would be most of a long table.
      .map((part, at) => part.replace(/\n\s*/g, '\n') + markupOf(slots[at]))
      .join(''),
  );

export const multiline = (text: string): Html =>
  html`${text.split(/\r\n?|\n/).map((line, at) => [at > 0 && html`<br />`, line])}`;
