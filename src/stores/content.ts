// SLOT
import { createStore } from 'zustand/vanilla';
import type { PackBook } from '../../contract/content/book';
import type { Exercise } from '../../contract/content/exercise';
import type { BreathPattern } from '../../contract/content/pattern';
import type { Prompt } from '../../contract/content/prompt';
import type { Quote } from '../../contract/content/quote';
import type { PackScene } from '../../contract/content/scene';
import type { Core } from './core';

/** What a content pack added to the bundled content, or replaced in it. */
export interface AddedContent {
  quotes: readonly Quote[];
  prompts: readonly Prompt[];
  exercises: readonly Exercise[];
  patterns: readonly BreathPattern[];
  books: readonly PackBook[];
  scenes: readonly PackScene[];
}

export function createContent(_core: Core) {
  const store = createStore<AddedContent>(() => ({
    quotes: [],
    prompts: [],
    exercises: [],
    patterns: [],
    books: [],
    scenes: [],
  }));
  return { ...store, loadForStart: async () => {} };
}

export type Content = ReturnType<typeof createContent>;
