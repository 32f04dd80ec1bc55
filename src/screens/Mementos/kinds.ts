import type { IconName, Tone } from '../../components/ui/Icon';
import type { MementoKind } from '../../rules/mementos';

interface KindLook {
  name: string;
  filter: string;
  icon: IconName;
  tone?: Tone;
  /** What its filter shows while there are none. `link` leads to where one is made. */
  empty: { title: string; message: string; action: string; link: string };
}

export const KINDS: Record<MementoKind, KindLook> = {
  journal: {
    name: 'Journal',
    filter: 'Journal',
    icon: 'book-outline',
    empty: {
      title: 'No entries yet',
      message: 'A line or two is enough to look back on.',
      action: 'Write an entry',
      link: '/journal/new',
    },
  },
  quote: {
    name: 'Quote',
    filter: 'Quotes',
    icon: 'bookmark-outline',
    tone: 'amber',
    empty: {
      title: 'No saved quotes yet',
      message: "Save the day's quote, or highlight a passage in a book.",
      action: 'Open the library',
      link: '/library',
    },
  },
  exercise: {
    name: 'Exercise',
    filter: 'Exercises',
    icon: 'compass-outline',
    empty: {
      title: 'No exercises yet',
      message: 'Each exercise that you finish is kept here with your answers.',
      action: 'Try an exercise',
      link: '/exercises',
    },
  },
  breath: {
    name: 'Breathing',
    filter: 'Breathing',
    icon: 'leaf-outline',
    empty: {
      title: 'No breathing yet',
      message: 'One quiet minute is a good start.',
      action: 'Breathe',
      link: '/breathe',
    },
  },
  moment: {
    name: 'Scene',
    filter: 'Scenes',
    icon: 'water-outline',
    empty: {
      title: 'No scenes yet',
      message: 'The time that you spend with a scene is noted here.',
      action: 'Choose a scene',
      link: '/moments',
    },
  },
  goal: {
    name: 'Goal achieved',
    filter: 'Goals',
    icon: 'flag-outline',
    tone: 'amber',
    empty: {
      title: 'No achieved goals yet',
      message: 'When you mark a goal as achieved, it is kept here.',
      action: 'See your goals',
      link: '/goals',
    },
  },
};
