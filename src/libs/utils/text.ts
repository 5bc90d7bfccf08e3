/** The first character of `name` in upper case; a surrogate pair counts as one character. */
export function getInitial(name: string): string {
  const [initial = ''] = name.trim();
  return initial.toUpperCase();
}

/** Joins the non-empty parts of a metadata line: `419 zł · Kadr Foto`. */
export function joinMetadata(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
