import { normalise } from './normalise';
import { phraseSet } from './phraseSet';

const wordsOf = (text: string) => normalise(text, (word) => word);

describe('phraseSet', () => {
  it.each([
    ['red (hat|rain coat)', 'a red rain coat', 'a red hatch'],
    ['red [wool] hat', 'red hat', 'red felt hat'],
    ['(red [(old|new) wool]|blue) hat', 'red hat', 'red wool hat'],
    ['red !(hat)', 'red coat', 'red hat'],
    ['walk* home', 'walking home', 'sleepwalk home'],
    ['red _ hat', 'red felt hat', 'red hat'],
    ['red ... hat', 'red and blue hat', 'red. Blue hat'],
    ['red ~ hat', 'red is the colour of my old hat', 'red. Blue hat'],
    ['^ red $', 'Look. Red, at last', 'it is red'],
    ['# hats', '12 hats', '2 hats'],
    ['i do not want to', "I really don't wanna", 'I want to'],
  ])('finds %p in %p and not in %p', (phrase, yes, no) => {
    expect(phraseSet([phrase]).foundIn(wordsOf(yes))).toBe(true);
    expect(phraseSet([phrase]).foundIn(wordsOf(no))).toBe(false);
  });

  it('refuses a phrase that is not in the notation, even if no message comes near it', () => {
    expect(() => phraseSet(["red isn't"]).foundIn(wordsOf('blue'))).toThrow('not phrase notation');
  });

  it('leaves a gap where it takes a phrase out', () => {
    expect(phraseSet(['red']).takeFrom(wordsOf('my red hat'))).toBe(' . my - hat . ');
  });
});
