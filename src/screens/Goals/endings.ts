/** The two ways in which a goal ends. */
export const ENDINGS = {
  achieved: {
    look: { icon: 'flag-outline', tone: 'accent' },
    offer: { title: 'Mark as achieved', detail: 'It joins your Mementos' },
    confirmation: 'Achieved, and added to Mementos',
    afterwards: 'You saw this through. It is in your Mementos.',
  },
  dropped: {
    look: { icon: 'remove-circle-outline', tone: 'muted' },
    offer: { title: 'Drop goal', detail: 'You can reopen it at any time' },
    confirmation: 'Goal dropped',
    afterwards: 'You let this go. You can take it up again.',
  },
} as const;

export type Ending = keyof typeof ENDINGS;
