/** Text that is already HTML, so `html` inserts it without escaping. */
export interface Markup {
  source: string;
}

type Interpolation = Markup | string | number | null | readonly Interpolation[];

function serializeValue(value: Interpolation): string {
  if (value === null) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals
      .map((literal, index) => literal + serializeValue(values[index] ?? null))
      .join(''),
  };
}
