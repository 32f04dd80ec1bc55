import { z } from 'zod/v3';
import { isWithin } from '../../../contract/length';
import { isKept, type Entry } from '../records/entry';

const TAG_LIMIT = 40;

/** Tags as people type them: "work", "work, family" or "#work #family". */
export const typedTagsSchema = z
  .string()
  .transform((typed) =>
    typed
      .normalize()
      .split(/[,，、\u060c]|\s#/)
      .map((tag) => tag.replace(/\s+/g, ' ').replace(/^[# ]+| $/g, ''))
      .filter(Boolean),
  )
  .refine(
    (tags) => tags.every(isWithin(TAG_LIMIT)),
    `Use ${TAG_LIMIT} characters or fewer for a tag.`,
  );

export const tagLine = (tags: readonly string[]) => tags.map((tag) => `#${tag}`).join('  ');

/** Adds tags once each, in the spelling that the journal already has for them. */
export function withTags(tags: string[], added: string[], known: string[]): string[] {
  const spellings = [...tags, ...known, ...added];
  const usualSpelling = (tag: string) =>
    spellings.find((other) => other.toLowerCase() === tag.toLowerCase()) ?? tag;
  return [...new Set([...tags, ...added.map(usualSpelling)])];
}

/** Most used first. */
export function tagsIn(entries: readonly Entry[]): string[] {
  const uses = new Map<string, number>();
  for (const { tags } of entries.filter(isKept)) {
    for (const tag of tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return [...uses].sort(([, a], [, b]) => b - a).map(([tag]) => tag);
}
