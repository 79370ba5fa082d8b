import escapeHtml from 'escape-html';

/** Markup in which all text is escaped. Only `html` creates one. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type { Html };

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

/**
 * A template tag that escapes each value for use as text or inside a quoted attribute.
 * `false`, `null` and `undefined` render nothing. Prettier formats templates with this tag name.
 */
export const html = (literals: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
