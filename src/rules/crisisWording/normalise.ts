/** Each standard form, with the contractions, slang and synonyms that become it. */
const STANDARD_FORMS = {
  'i am': 'im iam',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'i am going to': 'imma ima',
  'i do not know': 'idk',
  'i do not care': 'idc',
  'i do not want to': 'idw',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'he is': 'hes',
  'he would': 'hed',
  'she is': 'shes',
  'that is': 'thats',
  'there is': 'theres',
  'what is': 'whats',
  'life is': 'lifes',
  'tonight is': 'tonights',
  'today is': 'todays',
  'you are': 'youre',
  'they are': 'theyre',
  'they will': 'theyll',
  'they would': 'theyd',
  'would have': 'wouldve',
  'should have': 'shouldve',
  'can not': 'cant cannot cnt',
  'could not': 'couldnt',
  'do not': 'dont dnt',
  'does not': 'doesnt',
  'did not': 'didnt',
  'is not': 'isnt aint',
  'are not': 'arent',
  'was not': 'wasnt',
  'were not': 'werent',
  'have not': 'havent',
  'had not': 'hadnt',
  'will not': 'wont shant',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'want to': 'wanna wana wnna wanne wannna',
  'going to': 'gonna gona gunna finna',
  'have to': 'gotta',
  'trying to': 'tryna',
  about: 'abt bout',
  because: 'bc cuz coz cos',
  dead: 'ded',
  die: 'dei',
  everyone: 'everybody',
  anyone: 'anybody',
  someone: 'somebody',
  nobody: 'noone',
  myself: 'meself maself',
  now: 'rn',
  people: 'ppl',
  please: 'pls plz',
  through: 'thru',
  tomorrow: 'tmrw tmr',
  tonight: 'tonite 2nite',
  until: 'till til',
  want: 'wnt',
  will: 'shall',
  you: 'u',
};

const STANDARD = new Map(
  Object.entries(STANDARD_FORMS).flatMap(([form, variants]) =>
    variants.split(' ').map((variant) => [variant, form] as const),
  ),
);

const JOINS: [RegExp, string][] = [
  [/\b(my|your|him|her) self\b(?! (?:harm|esteem|worth|confidence|control|respect))/g, '$1self'],
  [/\bno one\b/g, 'nobody'],
  [/\b(?:any more|any longer|nomore|no more(?= [.,]))\b/g, 'anymore'],
  [/\blife long\b(?! (?:ago|before))/g, 'lifelong'],
  [/\bgood bye/g, 'goodbye'],
  [/\bun aliv/g, 'unaliv'],
  [/\bover dos/g, 'overdos'],
  [/\b(?:[2-9]|\d{2,3})(?: , )?\d{3} mg\b/g, 'thousands mg'],
  [/\b(want|wanting|going|need|ready|reason) (?:too|2)\b/g, '$1 to'],
  [/\b(?:kind of|sort of|the fuck|the hell) /g, ''],
  // A message reads the same with a last full stop, several, or none.
  [/(?: \.){2,}/g, ' .'],
  // A pause in mid-phrase: "I want to... die".
  [/\b(to|my|the|kill|end) , /g, '$1 '],
];

/** Words that can stand anywhere without changing the risk. Phrases are written without them. */
const FILLERS = new Set(
  `absolutely actually already also always basically completely constantly currently damn definitely
  desperately even ever finally fkn freaking fuckin fucking genuinely goddamn honestly deadass jus jst just kinda
  legit literally lowkey maybe often perhaps pretty probably quietly quite really secretly seriously
  simply so sometimes sorta still totally truly utterly very`.split(/\s+/),
);

/** Removes what doesn't change a word: case, accents, fancy letters, apostrophes, invisible marks. */
export function fold(text: string): string {
  return text
    .replace(/['‘’ʼ`´\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i');
}

function tokenise(text: string): string[] {
  const prepared = fold(text)
    // Spelled out: "k.i.l.l", "d i e".
    .replace(/\b[a-z]([ ._-])[a-z](?:\1[a-z]\b){1,30}/g, (run) => run.replace(/[^a-z]/g, ''))
    .replace(/(?:🔫|🔪|💀|☠)\ufe0f?(?= ?my ?self)/g, ' kill ')
    // A word starred out to its end: "k***".
    .replace(/\bki?\*{2,3}(?= )/g, 'kill')
    .replace(/\bto di?\*{1,2}(?![a-z*])/g, 'to die')
    .replace(/(\d)(mg|kms?)\b/g, '$1 $2')
    .replace(/\.{2,}|[\n:;()—–]/g, ',');
  // "!" inside a word is a disguised letter, and after one it is punctuation.
  return prepared.match(/[a-z0-9@$](?:[a-z0-9@$]|[!*#]{1,4}(?=[a-z0-9@$])){0,60}|[.,!?]/g) ?? [];
}

/**
 * Turns a message into the form that phrases match: standard words between single spaces, with
 * "." around each sentence and "," at a pause. "I just wanna d!e" becomes " . i want to die . ".
 */
export function normalise(text: string, respell: (word: string) => string): string {
  const words = tokenise(text)
    .map((token) => (/^[.!?]$/.test(token) ? '.' : (STANDARD.get(token) ?? respell(token))))
    .filter((word) => word !== '' && !FILLERS.has(word));
  const spaced = ['', '.', ...words, '.', ''].join(' ');
  return JOINS.reduce((joined, [from, to]) => joined.replace(from, to), spaced);
}
