import {
  BLADE,
  DRAWN_TO,
  END,
  GUN,
  HEIGHT,
  HOPE,
  INTEND,
  I_AM_GONE,
  POISON,
  SOON,
  WANT,
} from './words';

/** Usually innocent, and telling only in company. The scorer weighs them. */
export const HINTS = [
  // Giving up
  `(i am done|i give up|i have given up|i have had enough|can not take it|${WANT} out) ${END}`,
  `(end of (my (rope|tether)|the (line|road))|no other (way|option|choice) ${END}|hope is gone)`,
  `(nothing|never|it is not) ... (get|gets|getting) [any] better ${END}`,
  `(no|what is the|not see (the|a|any)) point (${END}|(in|of) (trying|life))`,
  `(no|not see (a|any)) way out`,
  `life (is|feels|seems|has been) (pointless|meaningless|unbearable|over|too much)`,
  `((end|stop|escape) (the|this|my) (pain|suffering|misery)|no more (pain|suffering)|i (can|will) stop hurting)`,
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
  `(how|way|ways) i (could|would) do it`,
  `next time (it will work|i will not fail)`,
  `i [have] tried (before|once|twice) ${END}`,
  `${DRAWN_TO} let go ${SOON}`,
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
  `i will not (need|be needing) (them|it|any of it|anything)`,
  `(gave|given|giving) my (things|stuff|belongings) to`,
  `affairs [are] in order`,
  `((found|find|finding) a [new|good] home for|rehomed)`,
  `(get|sorted|collect) the [life] (insurance|payout)`,
  // Last words
  `(this is (the end|it) [for me]|^ goodbye) ${END}`,
  `(my (last|final) (message|words|post|night|entry)|final goodbye|last time (well|youll|(we|you|i) will) (talk|speak|hear|write))`,
  `not (hear from|see|have to deal with) me (again|anymore)`,
  `tell ... i (love|loved) (her|him|them)`,
  `sorry (everyone|for everything|i (was not|could not be) (strong*|better|enough|good enough))`,
  `(nobodys fault|not (their|your|anyones) fault|not because of (them|you))`,
  `(one to|they will|who) (find|finds) me`,
  `(thanks|thank you) for (everything|trying|putting up|being kind to me)`,
  // Being a burden
  `((am|being|be|like|become) [such] a burden|(free|rid) of me)`,
  `(deserve|deserves|do [much]) better (than me|with someone else)`,
  `(be|are) (fine|ok|okay|happier|better) without me`,
  `they (will|would) (get over (it|me)|move on|forget me)`,
  `if ${I_AM_GONE} !(tomorrow|today|tonight)`,
  // Means close by
  `(have|got|bought|holding|hold|cleaning|(look*|star*) at) (a|the|my|his|some|enough|these) [_] (${GUN}|${BLADE}|pills|tablets|rope|morphine|${POISON})`,
  `(standing|sitting|stand|stood|i am|parked) (on|at|by) ... (bridge|roof|rooftop|top floor|cliff|ledge|edge|tracks)`,
  `(${HEIGHT}|stories|floor*|it is) [is] (high|tall) enough`,
  `(carbon monoxide|how (easy|quiet|peaceful) it would be|it would (be|have been) (easy|quick|over) ${END})`,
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
