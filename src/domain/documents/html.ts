/** HTML that is inserted as it is. Construct it directly only from constants in the source. */
export class Markup {
  constructor(readonly source: string) {}
}

export type HtmlValue = Markup | string | number | null | undefined | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except `Markup` and omits null, undefined and false. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  );
}
