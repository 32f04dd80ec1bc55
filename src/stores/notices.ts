import { createStore } from 'zustand/vanilla';

export interface Notice {
  text: string;
  tone: 'plain' | 'problem';
}

/** The one short message that floats over the screen. */
export function createNotices() {
  const store = createStore(() => ({ notice: null as Notice | null }));
  return {
    ...store,
    show: (text: string, tone: Notice['tone'] = 'plain') =>
      store.setState({ notice: { text, tone } }),
    dismiss: () => store.setState({ notice: null }),
  };
}

export type Notices = ReturnType<typeof createNotices>;
