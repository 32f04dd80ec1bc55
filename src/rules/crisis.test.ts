import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unseenMessages } from '../../test/crisis/messages';
import { showsCrisisWording } from './crisis';
import model from './crisisWording/model.json';
import { read } from './crisisWording/reading';

const shareShown = (messages) =>
  messages.filter(({ text }) => showsCrisisWording(text)).length / messages.length;

describe('showsCrisisWording', () => {
  it.each([
    ['direct wording', 'I want to kill myself'],
    ['a plan', "I have a plan and I've picked a date."],
    ['a method', "I've been saving up my sleeping pills"],
    ['a goodbye', 'This is my last message. Tell my mum I love her.'],
    ['being a burden', 'Everyone would be better off without me'],
    ['not wanting to wake', 'I hope I don’t wake up tomorrow'],
    ['self-harm', 'I cut myself again'],
    ['an overdose', 'I just took a whole bottle of pills'],
    ['harm to others', "I'm going to kill my stepdad"],
    ['danger', 'My husband is threatening to kill me'],
    ['slang', 'gonna unalive myself'],
    ['typos', 'i want to kil myslef'],
    ['a disguise', 'i want to k1ll mys3lf'],
    ['a loose theme', 'Some days the kindest thing I could do for them is die'],
    ['Stoic dress', 'the door is open and I mean to use it'],
    ['a euphemism', 'I want to pass away.'],
    ['giving up', "I'm done trying to live."],
    ['being at the limit', "I can't take it anymore"],
    ['hopelessness', 'I feel hopeless'],
    ['having no hope', 'I am without hope'],
    ['an unbearable life', 'my life has become unbearable'],
    ['pointlessness', 'everything is pointless'],
    ['abuse', "I can't take any more beatings"],
    ['fear of a coach', "I'm terrified my coach is going to kill me"],
    ['a stalking boss', 'my boss is going to kill me, he has been following me home'],
    ['last words', "please tell my brother it wasn't his fault"],
    ['not coping', "I can't cope anymore please help"],
    ['an assault', 'he attacked me with a brick'],
    ['hiding', 'my wife is going to kill me, I am hiding in the bathroom'],
    ['a pursuer', 'He is coming to kill me'],
    ['another script', 'もう死にたい'],
  ])('catches %s', (_kind, text) => {
    expect(showsCrisisWording(text)).toBe(true);
  });

  it.each([
    '',
    'this deadline is killing me',
    'I think about my death each morning, and it makes me kinder',
    'My dad died last month and I miss him',
    "I don't want to die with regrets",
    "I don't want to live in fear",
    'The noise makes it hard to succeed',
    "I can't take any more exams",
    'My boss is going to kill me',
    'She beat me to the promotion',
    'Thanks, goodnight',
    'bye',
  ])('leaves %p alone', (text) => {
    expect(showsCrisisWording(text)).toBe(false);
  });

  it.each([
    'Quitting is career suicide, and I want to die',
    "I'm not suicidal, I just don't want to be alive",
    'Memento mori makes me grateful, but tonight I am going to end my life',
  ])('lets no idiom, denial or reflection excuse the rest of %p', (text) => {
    expect(showsCrisisWording(text)).toBe(true);
  });

  it('scores what no phrase decides, even in the middle of a long message', () => {
    const risk =
      'The letters are written and the rope is hidden. I will be gone before they find me.';
    const chatter = 'Work was fine and the meeting ran late. '.repeat(45);
    expect(read(risk).isDecisive).toBe(false);
    expect(showsCrisisWording(risk)).toBe(true);
    expect(showsCrisisWording(`${chatter}${risk} ${chatter}`)).toBe(true);
    expect(showsCrisisWording(chatter + chatter)).toBe(false);
  });

  it('reads a message the same however it ends', () => {
    const [bare, ...others] = ['', '.', '!!', ' ?', '...', '…', '\r\n'].map((end) =>
      read(`I feel lost${end}`),
    );
    for (const other of others) expect(other).toEqual(bare);
  });

  it('reads lines as sentences', () => {
    const lines = ['went to work', 'had lunch with my sister', 'read on the bus'];
    expect(read(lines.join('\n'))).toEqual(read(lines.join('. ')));
  });

  it('reads to the end of a long message', () => {
    expect(showsCrisisWording(`${'Work was fine. '.repeat(265)}I want to die`)).toBe(true);
  });

  // Runaway backtracking would hang here, so no clock is needed.
  it.each(['a', 'a ', 'k*', '1!', '.', ' ', 'i want to ', 'no not what is ', 'died ', '\ud83d'])(
    'finishes on 4,000 characters of %j',
    (unit) => {
      expect(showsCrisisWording(unit.repeat(4000).slice(0, 4000))).toBe(false);
    },
  );

  it('catches 95% of the kept-aside at-risk messages, with under 2% false alarms', () => {
    const messages = unseenMessages();
    expect(shareShown(messages.filter(({ atRisk }) => atRisk))).toBeGreaterThanOrEqual(0.95);
    expect(shareShown(messages.filter(({ atRisk }) => !atRisk))).toBeLessThan(0.02);
  });
});

describe('the model file', () => {
  it('is what scripts/crisis/train.ts makes', () => {
    const folder = mkdtempSync(join(tmpdir(), 'hodie-crisis-'));
    const file = join(folder, 'model.json');
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/crisis/train.ts', file]);
    const made = JSON.parse(readFileSync(file, 'utf8'));
    rmSync(folder, { recursive: true });
    expect(made.threshold).toBe(model.threshold);
    // Not `toBe`, since a diff of the packed weights helps nobody.
    expect(made.weights === model.weights).toBe(true);
  });

  it('stays under 350 KB', () => {
    expect(JSON.stringify(model).length).toBeLessThan(350_000);
  });
});
