/** The words that carry the risk. Only these are recognised through a mask or a wrong letter. */
const KEY_WORDS =
  `kill die dead death cut harm hang rape raped suicide suicidal self myself yourself
  killing cutting harming hanging hurting ending living dying life live alive want wish wake hurt
  overdose overdosed unalive pills tablets wrists noose burden anymore without better everyone
  everything nobody reason point exist existing hopeless worthless goodbye thinking thoughts
  tonight forever painless disappear swallowed bridge murder commit`.split(/\s+/);

/** Real words that are one slip away from a key word. */
const NOT_TYPOS = new Set(
  `billing filling milling willing tilling putting gutting jutting farming warming arming charming
  banging ranging changing handing hunting hurling hurtling bending lending mending pending sending
  tending giving diving liking lining loving lying tying doing drying dyeing bills fills hills mills
  spills pulls polls piles tables writs loose moose goose nose noise olive alike batter bitter butter
  letter setter wetter season treason paint joint pint print exit exiting homeless wordless bride
  fridge ridge wallowed thanking thinning dearth heath depth raced raged rated raked raved taped
  draped rapped ripped roped skill hut ant lie overdone vaped rapid reaped rap ape ham sexist amend
  amending elf itself wills waists vending fending butting harping exits`.split(/\s+/),
);

/** Spellings by ear, too far off for one slip: "suiside", "sewicidal". */
const SUICIDE_BY_EAR = /^s(?:u|oo|ew|iu)[iey]?[cs]{1,2}[iey]d(?:e|(al|el|le))?$/;

const LOOKALIKES: Record<string, string> = {
  '0': 'o',
  '1': '[il]',
  '!': '[il]',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  '5': 's',
  $: 's',
  '7': 't',
  '*': '.',
  '#': '.',
};

/** Words that stand between key words when spaces are left out: "iwanttodie". */
const LINKS = 'i am to my it all end be was going'.split(' ');
const PIECES = [...KEY_WORDS, ...LINKS].sort((a, b) => b.length - a.length);
const PIECE = new RegExp(PIECES.join('|'), 'g');

const squeeze = (word: string) => word.replace(/(.)\1+/g, '$1');

/** One letter swapped with its neighbour or left out; in longer words, also added or wrong. */
function isSlipOf(key: string, word: string): boolean {
  if (key.length < 4 || Math.abs(key.length - word.length) > 1) return false;
  let at = 0;
  while (at < key.length && key[at] === word[at]) at += 1;
  const agreeAfter = (inKey: number, inWord: number) =>
    key.slice(at + inKey) === word.slice(at + inWord);

  const swapped = key[at] === word[at + 1] && key[at + 1] === word[at] && agreeAfter(2, 2);
  if (swapped || agreeAfter(1, 0)) return true;
  return key.length > 4 && (agreeAfter(0, 1) || agreeAfter(1, 1));
}

function splitRunTogether(word: string): string | undefined {
  const pieces = word.match(PIECE);
  return word.length > 4 && pieces?.join('') === word ? pieces.join(' ') : undefined;
}

/** Makes a function that mends a typo or disguise of a known word, and drops stray adverbs. */
export function speller(known: ReadonlySet<string>): (word: string) => string {
  const candidates = [...KEY_WORDS, ...known].join(' ');

  function unmask(word: string): string | undefined {
    const pattern = [...word].map((char) => LOOKALIKES[char] ?? char).join('');
    return candidates.match(new RegExp(`\\b${pattern}\\b`))?.[0];
  }

  function mend(word: string): string | undefined {
    const byEar = word.match(SUICIDE_BY_EAR);
    if (byEar) return byEar[1] ? 'suicidal' : 'suicide';
    const squeezed = squeeze(word);
    const stretched = squeezed !== word && KEY_WORDS.find((key) => squeeze(key) === squeezed);
    return stretched || splitRunTogether(word) || KEY_WORDS.find((key) => isSlipOf(key, word));
  }

  return (word) => {
    if (word.length < 2 || !/[a-z]/.test(word) || known.has(word) || NOT_TYPOS.has(word))
      return word;
    // An adverb that no phrase uses would only break one up.
    if (word.endsWith('ly')) return '';
    return (/[^a-z]/.test(word) ? unmask(word) : mend(word)) ?? word;
  };
}
