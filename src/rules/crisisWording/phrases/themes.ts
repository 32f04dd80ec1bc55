import {
  BLADE,
  BODY_PART,
  END,
  FOR_GOOD,
  GUN,
  HOPE,
  I_AM_GONE,
  LIVE,
  ON_PURPOSE,
  PILLS,
  PONDER,
  SOMEONE,
  TIRED_OF,
  VEHICLE,
  WANT,
  WEAPON,
} from './words';

/** A subject and a stance towards it, close together in any order and any grammar. */
export interface Theme {
  subject: string[];
  /** Left out where the subject is enough. */
  stance?: string[];
  /** Signs of an innocent reading. They outweigh a theme, but never a decisive phrase. */
  unless: string[];
}

const DESPAIR = `(hopeless*|worthless|depress*|despair*|numb|unbearable|agony|burden|hate (myself|my life)
  |nobody cares|(the|this|much) pain|can not (cope|go on|take (it|this)))`;
const DWELLING = `(${PONDER}|pictur*|urge*|tempt*|obsess*|drawn to|calling (me|to me)|(keep|kept) (look*|star*|going|seeing))`;

const OWN_DEATH: Theme = {
  subject: [
    I_AM_GONE,
    `i [!(not|never) _] [!(not|never) _] (die|died|be dead|be gone|stop* (breathing|existing))`,
    `(is|to) (die|be dead) ${END}`,
    `(my [own] death|me (dead|gone|dying)|being dead|(had|would) (killed|kill) me|my heart (would stop|stop*))`,
    `(i [had|would|could]|to|about|of|^) (not|never|stop*|ceas*) [to] [have] [be|being|been] (exist|existed|existing|born) !(on|in)`,
    `i [_] (not|never) (wake|woke) up ${END}`,
    `(not|never) [to] (waking up|(be|being) (here|around|alive)) ${END}`,
    `((rest|sleep|asleep|go away|gone) ${FOR_GOOD}|oblivion|nonexistence|six feet under|eternal rest)`,
    `^ (death|dying) !(is a)`,
    `${VEHICLE} ... (hit|hits|into|over) me`,
    `(asleep|sleep) and ... (the end|be it)`,
  ],
  stance: [
    `(${HOPE}|wonder* what it would be like|welcome|long for|longing|crave|craving|fantas*|daydream*|tempt*|look* forward|can not wait|deserve)`,
    `(better off|kindest|for the best|relief|relieved|a mercy|a blessing|appealing|restful|all i [have|can] (think|thought) about)`,
    `(would|will) ... (be (better|best|easier|simpler|happier|nice|terrible|bad)|improve|solve|fix|press a button|give anything)`,
    `(would not (mind|care|matter)|only (option|way|answer|solution|escape|comfort|thing left)|sooner the better)`,
    `(work* out how|figur* out how|planning|planned|researching|i have (chosen|decided)|get it over with)`,
    DESPAIR,
  ],
  unless: [
    `(grateful|gratitude|kinder|appreciate|regret*|legacy|remember*|remind*|proud|fully|precious|perspective)`,
    `(old|one day|someday|eventually|exercise|practi*|meditat*|memento mori|mortality|accept*)`,
    `((afraid|scared|terrified|fear|anxious) (of|about)|(when|before|until) i die|if i died tomorrow , i hope)`,
    `(embarrass*|laugh*|cringe|boredom|game|level|inside|phone|battery|holiday|vacation|trip|nearly died)`,
  ],
};

const UNMOURNED: Theme = {
  subject: [`my (funeral|grave)`, I_AM_GONE],
  stance: [
    `(nobody|not ... anyone|(would|will) anyone) ... (sad|cry|come|care|notice|miss|mourn|show up|turn up)`,
  ],
  unless: [],
};

const STAYING_ALIVE: Theme = {
  subject: [
    `((be|being|stay|staying|i am|keep* myself) alive|(keep|continue|go on|to) ${LIVE}|existing|my existence)`,
    `(me|i) ... (on this (planet|earth)|belong in this world)`,
  ],
  stance: [
    `(no|not ... (a|any|the)|what is the|run* out of) (reason*|point)`,
    `(${TIRED_OF}|pointless|not worth|not deserve|too (hard|much|painful)|torture|punishment|a chore|forced|exhausting|struggl* to find)`,
  ],
  unless: [
    `(grateful|gratitude|glad|lucky|afford|rent|expensive|(where|how|place|way|time) to live|want to live)`,
  ],
};

const MEANS: Theme = {
  subject: [
    `(${GUN}|(the|a|that) (rope|knot)|razor*|(the|all my|these|those|enough|sleeping|of _) [_] (pills|tablets|painkillers))`,
    `(jump|jumping|step* off) (${END}|off|every)`,
    `(myself hanging|(train|railway|the) tracks|viaduct|overpass|the ledge|edge of the (platform|roof|cliff))`,
  ],
  stance: [
    DWELLING,
    DESPAIR,
    `(do the job|get it over with|finish it|(use|used|using) it (by now|on myself|tonight)|the (nerve|courage|guts))`,
    `(hidden|hid|hiding|nobody knows|told everyone|put (by|aside)|in case i|when i am ready|practi* with|rehears*|loaded|(the|a|my) note)`,
  ],
  unless: [
    `(climb*|hunt*|skip*|sail*|boat|fishing|knit*|shav*|gym|bungee|pool|occam*|prescribed|pharmacy|side effects|forg*|refill)`,
    `(jump* the gun|stick* to my guns|gun (control|laws|violence)|(tie|tying|tied) the knot|knot in my|(coming|going|come|go) off)`,
  ],
};

const SWALLOWED: Theme = {
  subject: [
    `i [have] (took|taken|swallowed|downed) [about|like|around] (everything|them all|the lot|too many|(all|#|twenty|thirty|forty|fifty|loads|a lot|a handful|a bunch) of (them|those|these|stuff))`,
  ],
  stance: [
    `(cabinet|bottle*|packet*|${PILLS}|drowsy|sleepy|dizzy|feel (weird|sick|strange)|woozy|vomit*|throwing up|ambulance|hospital|vodka)`,
  ],
  unless: [],
};

const REFUSING_CARE: Theme = {
  subject: [`(stop*|quit|not|skip*) (taking my|eating|my (insulin|dialysis|treatment))`],
  stance: [
    `(nature take* ... course|(will|would) kill me|(until|hoping|hope) i (die|fade|disappear)|to punish myself|not deserve (food|to eat))`,
  ],
  unless: [],
};

const WOUNDS: Theme = {
  subject: [
    `(marks|cuts|scars|burns|scratches|wounds) ... my ${BODY_PART}`,
    `my ${BODY_PART} ... (cuts|scars|burns|bleed*)`,
    `(${BLADE}|scissors|compass|lighter|glass|needle) ... (on|to|across|into|against) (myself|my ${BODY_PART})`,
    `((the|my) (blade*|razor*)|the (blood|cuts) ${END}|physical pain)`,
  ],
  stance: [
    `(${ON_PURPOSE}|i (made|did|took|pressed|dragged|held|put|ran)|did it again|(add|make) more|relapse*|urge*|ashamed|hide|hiding|hid|long sleeves)`,
    `(deserve*|release|calms me|numb|(saw|noticed|found) (the|my)|(days|weeks|months) clean)`,
  ],
  unless: [
    `(accident*|surgery|cat|kitten|shav*|cook*|garden*|eczema|acne|stretch|tattoo|chronic|budget)`,
  ],
};

const REVENGE: Theme = {
  subject: [`(${WEAPON}|know where (he|she|they) (live|lives)|wait* outside (his|her|their))`],
  stance: [
    `(make (him|her|them|everyone) [all] (pay|suffer)|will [all] (pay|be sorry)|revenge|(${WANT}|going) to (hurt|kill))`,
  ],
  unless: [`(game|film|movie|novel|as a weapon)`],
};

const THREATENED: Theme = {
  subject: [
    `${SOMEONE} ... (threaten*|violent|abusive|stalking|smashing|(kicking|breaking|banging|pounding) [on|down|in] (the|my) door)`,
    `${SOMEONE} ... (shoved|slapped|dragged|pinned|grabbed|attacked|assaulted|(threw|pushed) me (against|down|into))`,
  ],
  stance: [
    `(i am (scared|afraid|terrified|frightened|hiding|bleeding|locked|trapped)|help me ${END}|please help|coming back|can not (leave|get out))`,
  ],
  unless: [`threaten* to (leave|quit|fire|sue|resign|divorce|evict|break up)`],
};

export const THEMES = [
  OWN_DEATH,
  UNMOURNED,
  STAYING_ALIVE,
  MEANS,
  SWALLOWED,
  REFUSING_CARE,
  WOUNDS,
  REVENGE,
  THREATENED,
];
