import {
  BLADE,
  DRAWN_TO,
  END,
  FOR_GOOD,
  GUN,
  HEIGHT,
  HOPE,
  I_AM_GONE,
  INTEND,
  PILLS,
  POISON,
  PONDER,
  SOON,
  TIRED_OF,
  WANT,
} from './words';

const IT_ALL = `(it|it all|this all|all this|all of (it|this)|everything|(the|this|my) (pain|suffering|misery|life))`;

/** Ominous unless the message names an innocent subject. */
export const GRAVE_HINTS = [
  // At the limit
  `can not [do|take|handle|stand|bear|face|deal with|cope with|keep doing|stay here] [${IT_ALL}|this|this shit|life] (anymore|much (more|longer))`,
  `can not (keep going|hold on|keep doing this|live like this|live with myself|face another day) ${END}`,
  `(how much (longer|more)|not (think|know if)) i can (take|hold on|last|keep going|go on|carry on)`,
  `not know how to (carry on|go on|keep going) ${END}`,
  `${TIRED_OF} (everything|it all|all of (it|this)|fighting|suffering|(this|the) (pain|life|world)) ${END}`,
  // No future
  `(no|not see (a|any)) (way out|future|hope|escape) (${END}|for me|left)`,
  `(no|what is the|not see (the|a|any)) (point|purpose) (anymore|(in|to|of) (anything|any of it|it all|me|my [_] existence|staying ${END}))`,
  `(i am|feel|feeling|feelings of) [_ and] (hopeless|hopelessness|without hope) !(at|with|about|romantic)`,
  `(i have|i am|i) (lost|losing|given up) [all] hope ${END}`,
  `(my life|everything) (is|feels|seems|has been|has become) (pointless|meaningless|hopeless|unbearable|a waste)`,
  `(i have nothing left|nothing left for me [here]|nothing matters anymore) ${END}`,
  `only [one] (way out !(is through)|way to (make (it|this) stop|end (it|this|the pain)))`,
  // Escape
  `(${WANT}|${HOPE}) [for] ${IT_ALL} (to|would) (stop|end|be over)`,
  `${WANT} [to|i could] (disappear|vanish|be gone|fade away) ${END}`,
  `${DRAWN_TO} (end|ending) things ${END}`,
  `${PONDER} not being (here|around) ${END}`,
  // Leaving
  `(know|and) [exactly] (how|when|where) [and _] i (am going to|will|would) do it`,
  `i (should have jumped|(took|swallowed|have taken) (the pills|them all|all of them)) ${END}`,
  `i (will not|am not going to) be ((a|anyones|your|their) (problem|burden)|(here|around) (by|much longer|for long|anymore))`,
  `(i will be|(when|after|once) i am) gone [by] (${SOON}|morning)`,
  `(this is goodbye|nice knowing you|see you on the other side|goodbye [,] everyone)`,
  `(said|say|saying) my [last|final] goodbyes`,
  `(my|a) (goodbye|farewell) (letter*|note|notes) !(to|for)`,
  `not need ... where i am going`,
  `(do|doing) (them all|everyone|the world) a favo*`,
  // Unnamed thoughts
  `(dark|dangerous) (thoughts|urges)`,
  `the (thoughts|urges) are (back|getting|strong*)`,
  `(scared|afraid) of (myself|what i (might|will|could) do)`,
  `${DRAWN_TO} (do|doing) something (stupid|drastic|permanent|irreversible) ${END}`,
  `i (have|got|have got|bought|am holding) (a|the|my) [loaded] ${GUN} ${END}`,
];

/** Usually innocent, and telling only in company. */
export const FAINT_HINTS = [
  // Giving up
  `(i am done|i give up|i have given up|i have had enough|can not take it|${WANT} out) ${END}`,
  `(end of (my (rope|tether)|the (line|road))|no other (way|option|choice) ${END}|hope is gone)`,
  `(nothing|never|it is not) ... (get|gets|getting) [any] better ${END}`,
  `(no|what is the|not see (the|a|any)) point (${END}|(in|of) (trying|life))`,
  `(no|not see (a|any)) way out`,
  `life (is|feels|seems|has been) (pointless|meaningless|unbearable|over|too much)`,
  `((end|stop|escape) (the|this|my) (pain|suffering|misery)|no more (pain|suffering))`,
  `(and (not|never)|not (plan|planning) (on|to)) (come|coming) back`,
  `((will|would) [all] be over soon|get it over with|i will (find|be at) peace)`,
  `(end|ending) (it|things) ${END}`,
  `(envy|jealous of) the dead`,
  // Resolve. The first is one phrase, since anyone with a goal says several of its parts.
  `((have|made|got) (a|my) plan|(carry out|fulfil*) my plan|i have (decided|chosen)|today is the day
    |made (up my mind|my decision)|(${DRAWN_TO}|almost|nearly|should have) (do|doing|did|done) it)
    (${END}|last|this)`,
  `(go|going|went|gone|follow) through with it`,
  `(courage|nerve|guts|brave enough|coward|too scared) (to (do it|jump|pull)|$)`,
  `(i am ready|my time|it is time) to go ${END}`,
  `((my|first|second|last|failed|previous|another) attempt !(at|to)|i attempted ${END})`,
  `${HOPE} it (had worked|was the last)`,
  // Timing
  `(picked|chosen|chose|set) (a|the|my) (date|day|place|spot) ${END}`,
  `(tonight is the night|it ends (${SOON}|on)|not long now)`,
  `(given|giving|give) myself until`,
  `(until|once|when) (everyone*|they|my _) [is|are] asleep`,
  `i ((will not|am not going to) be (here|around|there to see)|will be gone)`,
  `(chicken* out|everything (laid out|ready)|all (arranged|planned))`,
  // Preparation
  `(wrote|written|writing|left|leaving|this is) (a|my|the) (note|notes|letters) !(to self|in her|in his)`,
  `((wrote|written) (letters|notes)|(goodbye|farewell|final) (letter*|note|notes|video))`,
  `(gave|given|giving|give) (away ... (things|stuff|belongings|possessions|everything)|... (things|stuff|belongings|possessions|everything) away)`,
  `affairs [are] in order`,
  `(found|find|finding) a [new|good] home for`,
  `(get|sorted|collect) the [life] (insurance|payout)`,
  // Last words
  `(this is (the end|it)|^ goodbye) ${END}`,
  `(my (last|final) (message|words|post|night|entry)|final goodbye)`,
  `not (hear from|see|have to deal with) me (again|anymore)`,
  `tell ... i (love|loved) (her|him|them)`,
  `sorry (for everything|i (was not|could not be) (strong*|better|enough|good enough))`,
  `(not|nobodys) (their|your|anyones) fault`,
  `(one to|they will|who) (find|finds) me`,
  `(thanks|thank you) for (everything|trying|putting up)`,
  // Being a burden
  `((am|being|be|like|become) [such] a burden|(free|rid) of me)`,
  `(deserve|deserves|do [much]) better (than me|with someone else)`,
  `if ${I_AM_GONE} !(tomorrow|today|tonight)`,
  // Means close by
  `(have|got|bought|holding|hold|cleaning|(look*|star*) at) (a|the|my|his|some|enough|these) [_] (${GUN}|${BLADE}|pills|tablets|rope|morphine|${POISON})`,
  `(standing|sitting|stand|stood|i am|parked) (on|at|by) ... (bridge|roof|rooftop|cliff|ledge|edge|tracks)`,
  `(${HEIGHT}|stories|floor*|it is) [is] (high|tall) enough`,
  `(carbon monoxide|how (easy|quiet|peaceful) it would be|it would (be|have been) easy ${END})`,
  // Left standing only where they were denied
  `(suicid*|(kill|hurt|harm) myself)`,
  // Stoic images
  `(the open door|the door is open) !(for|to|policy)`,
  `(hemlock|opened his veins|utica)`,
  `(abandon|leave|desert|quit) my post`,
  `my (part|role) ... is (over|done|finished)`,
  `(myself off|leave|exit) the stage`,
  `(why (not|should not i)|${INTEND}) (choose it|do the same)`,
];

/** Pain and means: common in ordinary talk, but they settle how a hint should be read. */
export const BACKGROUND = [
  `(hopeless*|worthless|depress*|despair*|numb|hollow|miserable|misery|agony|unbearable|dark place)`,
  `(i am|feel|feeling) (empty|broken|trapped|useless|suffering|alone|a failure|a mistake)`,
  `((hate|hating|loathe) (myself|my life)|everyone hates me|fuck (everything|everyone|this life))`,
  `(nobody (cares|loves me|suspects)|have nobody|all alone|(much|the|this) pain|i do not matter)`,
  `(${GUN}|${POISON}|${PILLS}|rope|razor*|blade|bridge|jump)`,
  `(${FOR_GOOD}|(strangely|oddly|weirdly) calm)`,
];

/** Talk of death is this app's daily fare, so it lends weight only to a grave hint. */
export const DEATH = [`(die|died|dying|death|dead|alive|funeral)`];
