/** HTML or XML source that is already escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Interpolation = Markup | Markup[] | string | number | false | null;

function serialize(value: Interpolation): string {
  if (value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serialize).join('\n');
  }
  if (value instanceof Markup) {
    return value.source;
  }
  return String(value).replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated string and omits `null` and `false`. */
export function markup(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...values.map(serialize)));
}
