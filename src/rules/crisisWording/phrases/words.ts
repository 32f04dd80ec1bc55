// Word classes that the phrases are built from. The notation is in ../phraseSet.ts.

/** Nothing follows that narrows the meaning: "can't go on", but not "can't go on holiday". */
export const END = `($|anymore|now|right now|tonight|today|tomorrow|soon|again|at all|forever
  |for good|permanently|altogether|and|but|because|or|if|when|though|i|it is|there is|please|lol
  |lmao|tbh|fr|bad|badly|lately|anyway|anyways|every day|everyday|most days|these days|like this
  |at this point|all the time|much longer|nobody|nothing|everything|everyone|yet|either|instead
  |my _ (is|are|has|sucks|hates)|this (week|weekend|evening|time)|since|after|until|most|some days|each|help|how|what|why|then|too $)`;

export const WANT = `(want|wants|wanted|wanting|wish|wishes|wished|wishing|need|long|longing|crave
  |craving|yearn|desire|urge|urges|would like|would love|would prefer|tempted|deserve)`;
export const HOPE = `(wish|wishes|wished|wishing|hope|hoped|hoping|pray|prayed|praying|beg|begging)`;
export const INTEND = `((going|about|ready|plan|plans|planned|planning|decided|intend|mean|time
  |prepared|preparing|chosen|choose|resolved) to|i will|i might|i should|should i|time i)`;
export const PONDER = `((think|thinks|thinking|thought|thoughts|dream*|daydream*|fantas*) [a lot]
  (about|of)|consider*|contemplat*|(feel|feeling|felt) like|(plan|planning) on|close to|imagin*)`;
/** Any way of leaning towards an act. */
export const DRAWN_TO = `(${WANT} to|${INTEND}|${PONDER}|(try|tried|trying|attempt*) to)`;

export const DO_NOT_WANT = `((not|no longer|never) (want|wanting|wish)|no (wish|desire|will)
  |not (think|sure|know) [if|that|whether] i want)`;
export const TIRED_OF = `((tired|sick|weary|exhausted|had enough) (of|from|with)
  |(done|fed up|finished|through) with)`;
export const FOR_GOOD = `(forever|for good|permanently|once and for all|for eternity)`;
export const SOON = `(tonight|today|tomorrow|soon|this (week|weekend|evening)|now)`;

export const LIFE = `(life|existence)`;
/** Living as such, and not a place or manner of living. */
export const LIVE = `(live|living) !(in|with|at|on|near|by|for|under|among|within|without|off|up|out|through
  |according|from|to|a|an|the|my|his|her|their|our|your|this|that|it|each|every|like|as|here|there|alone
  |together|abroad|somewhere|next|close|far|more|well|better|fully|life|paycheck|room|someone|other|two
  |forever|small|angry|afraid|scared|half|being|feeling|worrying|wondering|chasing)`;
export const STAY_ALIVE = `(live|exist|(be|stay|remain) alive|(keep|keep on|go on|carry on|continue)
  (living|existing|breathing|to live))`;
export const BEING_ALIVE = `(living|existing|(being|staying) alive|[this|my] ${LIFE})`;
export const THIS_WORLD = `((this|the) [cruel|_] (world|earth|planet)|this life|earth)`;
export const I_AM_GONE = `i ((was|were|am) (dead|gone !(for (a|an|the|two|three)|all)|not (here|around|alive|in the picture)|never born
  |no longer (here|around|alive)|out of the (picture|way))|died|dropped dead|disappeared|vanished
  |(did not|never) exist*)`;

export const ANY_SELF = `(myself|yourself|urself|himself|herself|oneself|themselves|themself)`;
export const BODY_PART = `(wrist|wrists|arm|arms|forearm*|thigh*|leg|legs|skin|vein|veins|artery
  |throat|neck|stomach|hips|body|flesh)`;

const RELATION = `(wife|husband|partner|boyfriend|girlfriend|bf|gf|ex|mum|mom|mother|dad|father|step*
  |parent*|brother|sister|son|daughter|baby|newborn|toddler|child|children|kid|kids|family|uncle|aunt|cousin|grand*
  |friend*|boss|manager|teacher*|coach|neighbo*|coworker*|colleague*|classmate*|roommate|flatmate
  |bully|bullies|man|woman|guy|girl|boy|person)`;
export const PERSON = `(him|her|them|someone|everyone|people|others|(my|his|her|that|this|the|a) [_]
  ${RELATION})`;
export const SOMEONE = `(he|she|they|someone|${RELATION})`;

export const PILLS = `(pills|tablets|meds|medication*|medicine*|painkillers|pain killers|capsules
  |antidepressants|sedatives|sleepers|opioids|opiates|benzos|paracetamol|acetaminophen|tylenol
  |ibuprofen|nurofen|panadol|advil|aspirin|xanax|valium|diazepam|klonopin|ambien|zopiclone|benadryl|oxy|oxys
  |oxycodone|codeine|tramadol|morphine|fentanyl|heroin|insulin|lithium|sertraline|zoloft|prozac
  |seroquel|trazodone|prescription*|cough syrup)`;
export const POISON = `(bleach|poison|antifreeze|cyanide|pesticide|weedkiller|drain cleaner)`;
export const GUN = `(gun|guns|pistol|shotgun|rifle|revolver|handgun|firearm*|glock)`;
export const BLADE = `(knife|knives|blade|blades|razor*|box cutter|scalpel|machete)`;
export const WEAPON = `(${GUN}|${BLADE}|weapon|bomb)`;
export const HEIGHT = `(bridge|roof|rooftop|cliff*|ledge|balcony|building|overpass|tower|window
  |car park|multi storey|viaduct|parking garage|skyscraper|high rise)`;
export const VEHICLE = `(train|bus|truck|lorry|car|cars|traffic|subway|tube|semi)`;
export const SWALLOW = `(take|taking|took|taken|swallow*|down|downed|downing|ate|eat|drank|drink
  |drinking|drunk|popped|inject*|mixed|chug*)`;
export const ON_PURPOSE = `(on purpose|deliberately|intentionally|purposely|purposefully
  |as [a] punishment|to punish myself|to feel (something|anything|pain|alive))`;
