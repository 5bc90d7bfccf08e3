type TextPart = string | null | undefined | false;

/** The first character of `name` in upper case; a surrogate pair counts as one character. */
export function getInitial(name: string): string {
  const [initial = ''] = name.trim();
  return initial.toUpperCase();
}

/** Joins the non-empty parts of a metadata line: `419 zł · Kadr Foto`. */
export function joinMetadata(parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts with commas, at which a screen reader pauses. */
export function joinAccessibleName(parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}
