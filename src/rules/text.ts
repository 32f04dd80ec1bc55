// What a reader sees as one character: a flag, or a base with its marks, skin tone and joined parts.
// Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

function wholeCharactersWithin(text: string, limit: number): string {
  let end = 0;
  for (const [character] of text.matchAll(CHARACTER)) {
    if (end + character.length > limit) break;
    end += character.length;
  }
  return text.slice(0, end || limit);
}

/** One line of at most `limit` characters and an ellipsis, never cut inside an emoji. */
export function preview(text: string, limit: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length <= limit ? line : `${wholeCharactersWithin(line, limit).trimEnd()}…`;
}

/** Parts of at most `limit` characters that join to the whole, cut between words where possible. */
export function splitText(text: string, limit: number): string[] {
  const parts: string[] = [];
  let rest = text;
  while (rest.length > limit) {
    const head = wholeCharactersWithin(rest, limit);
    const afterSpace = Math.max(head.lastIndexOf('\n'), head.lastIndexOf(' ')) + 1;
    const part = afterSpace > limit * 0.9 ? head.slice(0, afterSpace) : head;
    parts.push(part);
    rest = rest.slice(part.length);
  }
  return [...parts, rest];
}

// Letters and marks that Unicode does not take apart, but that people type in their plain form.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const ACCENTS = '\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7\\u064b-\\u065f\\u0670';
const UNPLAIN = new RegExp(`[${ACCENTS}${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without case or accents, for comparing a query with what was written. */
export const foldForSearch = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNPLAIN, (found) => PLAIN_FORMS[found] ?? '');
