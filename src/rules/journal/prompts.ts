import type { Prompt } from '../../../contract/content/prompt';
import { dayNumber, type Day } from '../days';

export const categoriesOf = (prompts: readonly Prompt[]) => [
  ...new Set(prompts.map((prompt) => prompt.category)),
];

/** A different category each day, and within it the next prompt each time round. */
export function promptForDay(day: Day, prompts: readonly Prompt[]): Prompt | undefined {
  const categories = categoriesOf(prompts);
  const category = categories[dayNumber(day) % categories.length];
  const choices = prompts.filter((prompt) => prompt.category === category);
  return choices[Math.floor(dayNumber(day) / categories.length) % choices.length];
}
