import type { Rhythm } from '../rules/breathing';
import type { RoutineId } from '../rules/routines';
import type { Guide } from '../rules/sitting';

export const MORNING_BREATH: Rhythm = { inhale: 4, hold1: 0, exhale: 6, hold2: 0, cycles: 6 };

export const ROUTINES = {
  morning: {
    id: 'morning',
    title: 'Morning routine',
    summary: 'Read, breathe and set the day',
    icon: 'sunny-outline',
    steps: [
      { kind: 'quote', prompt: 'A thought for today', hint: 'Read it twice, slowly.' },
      { kind: 'breath', prompt: 'One minute of breath' },
      { kind: 'text', prompt: 'What matters today?', hint: 'One thing is enough.' },
      {
        kind: 'text',
        prompt: 'What may go wrong, and how will you meet it?',
        hint: 'Picture the moment, and the person you want to be in it.',
      },
    ],
  },
  evening: {
    id: 'evening',
    title: 'Evening review',
    summary: 'Look back, then put the day down',
    icon: 'moon-outline',
    steps: [
      { kind: 'recall', prompt: 'This morning you wrote', hint: 'Read it as a friend would.' },
      {
        kind: 'text',
        prompt: 'What went badly?',
        hint: 'Say it plainly. You are here to learn, not to pass sentence.',
      },
      { kind: 'text', prompt: 'What went well?', hint: 'Small things count.' },
      {
        kind: 'text',
        prompt: 'What will you do differently?',
        hint: 'One change that tomorrow has room for.',
      },
      {
        kind: 'mood',
        prompt: 'How did the day feel?',
        hint: 'Take it as a whole. No answer is wrong.',
      },
      {
        kind: 'habits',
        prompt: 'Habits still open',
        hint: 'Tick any that you did. The rest can wait for another day.',
      },
    ],
  },
} as const satisfies Record<RoutineId, Guide & { summary: string; icon: string }>;
