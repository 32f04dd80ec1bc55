const MULTIPLIERS = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];

function hash(text: string, multiplier: number) {
  let state = multiplier;
  for (let at = 0; at < text.length; at++) {
    state = Math.imul(state ^ text.charCodeAt(at), multiplier);
    state ^= state >>> 15;
  }
  return (state >>> 0).toString(16).padStart(8, '0');
}

/** The same id for the same facts, on any device. Changing it would double every earlier import. */
export function derivedId(origin: string, ...facts: unknown[]) {
  const text = JSON.stringify(facts);
  return `${origin}-${MULTIPLIERS.map((multiplier) => hash(text, multiplier)).join('')}`;
}

/** Derives ids for one file, in which records with the same facts are told apart by their turn. */
export function createIdSeries(origin: string) {
  const turns = new Map<string, number>();
  return (...facts: unknown[]) => {
    const id = derivedId(origin, ...facts);
    const turn = (turns.get(id) ?? 0) + 1;
    turns.set(id, turn);
    return turn === 1 ? id : `${id}-${turn}`;
  };
}
