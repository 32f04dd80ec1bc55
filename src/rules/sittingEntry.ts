import { ENTRY_BODY_LIMIT, newEntry } from './records/entry';
import {
  hasAnswers,
  isAnswered,
  SIDE_NAMES,
  SIDES,
  type Item,
  type Sitting,
  type Step,
} from './sitting';
import { splitText } from './text';

const bullet = ({ text, task }: Omit<Item, 'id'>) => `• ${text}${task ? ` (task: ${task})` : ''}`;

function answerOf({ kind, text, items }: Step): string {
  const typed = text.trim();
  if (kind !== 'list') return typed;
  const unsorted = [...items.filter((item) => !item.side), ...(typed ? [{ text: typed }] : [])];
  const piles = SIDES.map((side) => {
    const pile = items.filter((item) => item.side === side).map(bullet);
    return pile.length > 0 ? ['', SIDE_NAMES[side], ...pile] : [];
  });
  return [unsorted.map(bullet), ...piles].flat().join('\n');
}

/** A question with its answer beneath, as plain text. */
export const stepAsText = (step: Step) => `${step.prompt}\n${answerOf(step)}`;

export const bodyOf = (sitting: Sitting) =>
  sitting.steps.filter(isAnswered).map(stepAsText).join('\n\n');

/** One entry, or several where the answers don't fit in one. Asking again gives the same ids. */
export function entriesOf(sitting: Sitting) {
  if (!hasAnswers(sitting)) return [];
  const { id, exerciseId, title, mood, day, finishedAt, updatedAt } = sitting;
  const writtenAt = Date.parse(finishedAt ?? updatedAt);
  return splitText(bodyOf(sitting), ENTRY_BODY_LIMIT).map((body, part) =>
    newEntry(
      {
        ...(part === 0
          ? { id, title, mood }
          : { id: `${id}-${part + 1}`, title: `${title}, part ${part + 1}` }),
        type: 'exercise',
        exerciseId,
        body,
        day,
      },
      new Date(writtenAt + part),
    ),
  );
}

/** A body taken apart again at its questions. Whatever the user added or changed since is kept. */
export function sectionsOf(body: string, steps: readonly { prompt: string }[]) {
  const headings = [...steps.map(({ prompt }) => prompt), ...Object.values(SIDE_NAMES)];
  let current: { prompt?: string; lines: string[] } = { lines: [] };
  const sections = [current];
  for (const line of body.split('\n')) {
    if (headings.includes(line)) sections.push((current = { prompt: line, lines: [] }));
    else current.lines.push(line);
  }
  return sections
    .map(({ prompt, lines }) => ({ prompt, answer: lines.join('\n').trim() }))
    .filter(({ answer }) => answer !== '');
}
