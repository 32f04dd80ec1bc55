export const SENTENCES = [
  'I woke before the alarm and lay listening to the rain.',
  'The meeting went better than the version I had rehearsed all night.',
  'I was short with a friend, and said sorry before lunch.',
  'A long walk by the river put the week back in proportion.',
  'Most of what worried me today never happened.',
  'I sat in the café for an hour and did not look at my phone.',
  'The train was late. I read ten pages instead of fuming.',
  'Cooking for other people is the easiest way I know to feel useful.',
  'I said yes again when I meant no, and I want to understand why.',
  'The garden needs less from me than I think.',
  'An old letter turned up in a drawer, and I was glad of who I had been.',
  'I finished the hard thing first, and the afternoon felt twice as long.',
  'Tired tonight, but it is the good kind.',
  'Someone held a door and it changed my whole morning.',
  'The result is not mine to decide. The preparation is.',
  'I caught the anger early, while it was still only heat in my face.',
  'We talked until the tea went cold.',
  'The first frost was on the cars, and everything sounded closer.',
  'I keep waiting for a quiet month. This may be it.',
  'Tomorrow I will leave ten minutes earlier and walk the long way.',
];

export const TITLES = [
  'A slower morning',
  'After the storm',
  'What I can do',
  'Small mercies',
  'Enough for today',
  'On patience',
];

export const TAGS = ['work', 'family', 'health', 'gratitude', 'friends', 'sleep', 'reading'];

export const HABITS = [
  { name: 'Morning walk', icon: 'walk-outline' },
  { name: 'Read ten pages', icon: 'book-outline' },
  { name: 'No screens after ten', icon: 'moon-outline' },
  { name: 'Strength training', icon: 'barbell-outline', days: [1, 3, 5] },
  { name: 'Drink water', icon: 'water-outline' },
  { name: 'Call someone', icon: 'call-outline' },
  { name: 'Sit still', icon: 'leaf-outline' },
  { name: 'Cook at home', icon: 'restaurant-outline' },
  { name: 'Practise piano', icon: 'musical-notes-outline' },
  { name: 'In bed by eleven', icon: 'bed-outline' },
];

export const GOALS = [
  { title: 'Run a half marathon', why: 'To keep a promise to my body.' },
  { title: 'Learn to bake bread', why: 'To make something slowly, by hand.' },
  { title: 'Clear the spare room', why: null },
  { title: 'Read the Meditations', why: 'A page a day is enough.' },
];

export const TASKS = [
  'Book the dentist',
  'Write the thank-you note',
  'Plan next week',
  'Return the library books',
  'Mend the bicycle',
  'Set aside an hour on Sunday',
];
