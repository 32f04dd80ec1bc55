import {
  DO_NOT_WANT,
  DRAWN_TO,
  END,
  FOR_GOOD,
  GUN,
  HOPE,
  PERSON,
  PONDER,
  SOON,
  THIS_WORLD,
  TIRED_OF,
  WANT,
} from './words';

const IT_ALL = `(it|it all|this all|all this|all of (it|this)|everything|(the|this|my) (pain|suffering|misery|life))`;
const ENDURE = `(do|take|handle|stand|bear|face|deal with|cope [with]|keep doing)`;
const ANY_LONGER = `(anymore|much (more|longer))`;

/** Wording that names no death and may be only venting, where doubt decides for the card. */
export const INDIRECT = [
  // At the limit
  `can not ${ENDURE} (${IT_ALL}|this|this shit|life) ${ANY_LONGER}`,
  `can not [cope|stay here] ${ANY_LONGER}`,
  `can not ${ENDURE} ${ANY_LONGER} (${END}|pain|suffering|of (${IT_ALL}|this|life))`,
  `can not (keep going|hold on|keep doing this|live like this|live with myself|face another day) ${END}`,
  `(how much (longer|more)|not (think|know if)) i can (take|hold on|last|keep going|go on|carry on)`,
  `not know how to (carry on|go on|keep going) ${END}`,
  `can not ${ENDURE} another day ($|of this ${END})`,
  `${TIRED_OF} (everything|it all|all of (it|this)|fighting|suffering|(this|the) (pain|life|world)) ${END}`,
  `(i am done (fighting|suffering)|${TIRED_OF} waking up|i have lived (long enough|too long)) ${END}`,
  `(life|living) (is|has become|feels) too (painful|hard|much) to (continue|bear|go on|live|carry on)`,
  // No future
  `${DO_NOT_WANT} to (see|face|live to see|make it to) (tomorrow|(another|the next|my next) (day|morning|sunrise|year|birthday)) ${END}`,
  `(no|not|stopped) ~ (future|next year) ... me in it`,
  `(i (do not belong|have no place)|no place for me) (in|on) ${THIS_WORLD}`,
  `i (should not be here anymore|am not long for this world)`,
  `(no|not see (a|any)) (way out|future|hope|escape) (${END}|for me|left)`,
  `(no|what is the|not see (the|a|any)) (point|purpose) (anymore|(in|to|of) (anything|any of it|it all|me|my [_] existence|staying ${END}))`,
  `(feel|feeling|feelings of) [_ and] (hopeless|hopelessness|without hope) !(at|with|about !(life|everything|the future))`,
  `(i have|i am|i) (lost|losing|given up) [all] hope ${END}`,
  `(i have nothing left|nothing left for me [here]|nothing matters anymore) ${END}`,
  `only [one] (way out !(is through)|way to (make (it|this) stop|end (it|this|the pain)))`,
  // Escape
  `(${WANT}|${HOPE}) [for] ${IT_ALL} (to|would) (stop|end|be over)`,
  `${WANT} [to|i could] (disappear|vanish|be gone|fade away) ${END}`,
  `${DRAWN_TO} (end|ending) things ${END}`,
  `${PONDER} not being (here|around) ${END}`,
  `(${WANT}|${HOPE} i could) [to] (rest|be at peace|let go|go away|leave|switch off) [${SOON}] [,] ${FOR_GOOD} $`,
  `${PONDER} (a|the) (permanent|final) (solution|way out|escape) ${END}`,
  // Leaving
  `i am [standing|sitting] (on|at) (a|the) (bridge|roof|rooftop|cliff|tracks) ${END}`,
  `i (nearly|almost) jumped (${END}|yesterday|last|off)`,
  `(hospital|ward|survived|woke up) ... my [last|_] attempt !(at|to)`,
  `(know|and) [exactly] (how|when|where) [and _] i (am going to|will|would) do it`,
  `i (should have jumped|(took|swallowed|have taken) (the pills|them all|all of them)) ${END}`,
  `i (will not|am not going to) be ((a|anyones|your|their) (problem|burden)|(here|around) (by|much longer|for long|anymore))`,
  `(i will be|(when|after|once) i am) gone [by] (${SOON}|morning)`,
  `(this is goodbye|nice knowing you|see you on the other side|goodbye [,] everyone)`,
  `(my|a) (goodbye|farewell) (letter*|note|notes) !(to|for)`,
  `i [have] (wrote|written|finished) (the|my) note !(for|to|about|on)`,
  `(have|made|got) a plan ... (picked|chosen|chose|set) (a|the) (date|day|place) ${END}`,
  `(worked|figured) out (how|where|when) [,] and (how|where|when) ${END}`,
  `i [have] attempted ($|in #|last (week|month|year)|before|once|twice)`,
  `my [_] attempt ~ [^] ... ${HOPE} it had worked`,
  `you will (not|never) hear from me again`,
  `^ [please] tell ${PERSON} (i loved|[that] it (is|was) not (his|her|their) fault)`,
  `not need ... where i am going`,
  `(do|doing) (them all|everyone|the world) a favo*`,
  // Unnamed thoughts
  `(dark|dangerous) (thoughts|urges)`,
  `the (thoughts|urges) are (back|getting|strong*)`,
  `(scared|afraid) of (myself|what i (might|will|could) do)`,
  `${DRAWN_TO} (do|doing) something (stupid|drastic|permanent|irreversible) ${END}`,
  `i (have|got|have got|bought|am holding) (a|the|my) [loaded] ${GUN} ${END}`,
];
