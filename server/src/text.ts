/** JSON can carry NUL and half a surrogate pair. PostgreSQL and models' servers refuse them. */
export function replaceUnencodable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
}

/** Cuts to `limit` UTF-16 units, the ellipsis included, and never inside a surrogate pair. */
export function clip(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${text.slice(0, limit - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
