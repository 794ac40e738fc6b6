/** Markup in which all text is escaped. Create it with the `html` tag. */
export type Html = { readonly markup: string };

/** A string or a number is text. `null`, `undefined` and `false` add nothing. */
type HtmlValue = Html | string | number | null | undefined | false | HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function convertToMarkup(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(convertToMarkup).join('');
  }
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

/** A template tag that escapes each of `values` for element content or a quoted attribute. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + convertToMarkup(values[index])).join('') };
}
