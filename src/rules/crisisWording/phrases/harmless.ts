import { ON_PURPOSE, PERSON, PILLS } from './words';

const IDIOMS = [
  `(career|social|political|financial|commercial|professional) suicide`,
  `suicide (mission|squad|sprints|drills|doors)`,
  `(run|ran|running) suicides`,
  `(been|am|was|stop|keep|tired of|worth) killing myself (at (work|the gym|this job)|trying|working|studying|with work|to (get|make|meet|finish|please|pay)) !(tomorrow|tonight|on)`,
  `(killing|killed) _ laughing`,
  `(shoot|shooting|shot) _ in the foot`,
  `(shoot|shooting) ${PERSON} (a|an)`,
  `(kill|killing) ${PERSON} with kindness`,
  `(stab*) _ in the back`,
  `(cut|cutting) _ (some slack|a break|off|short|out of|loose|a slice|a piece)`,
  `(burn*) _ out`,
  `(drown*) myself in (work|books|music|study*|anger|self pity|guilt)`,
  `hill ... to die on`,
  `(is|are|was|were) to die for $`,
  `(die|died|dying) (of|from) (embarrassment|boredom|laughter|cringe|curiosity)`,
  `overdos* (on|of) (caffeine|coffee|sugar|chocolate|news|podcasts|netflix|tv|information|social media|self help|cuteness)`,
  `(beat|beats|beating) (me|us) (at !(home|night)|to (it|the (punch|finish))|in [the|a|every] (race|game|match|final|exam|tennis|chess))`,
  `(hit|hits|kicks|kicked) me (up|out|off|with (a question|the news))`,
  `(hurt|hurting) _ [_] feelings`,
  `(not|never) (want|wanted|mean|wish) to (hurt|harm) ${PERSON}`,
  `in danger of`,
  `(#|1|2|3|4|5|6|two|three|five|ten|few|many|several|hundred|the|more) kms`,
  `(mum|mom|dad|parents|boss|teacher|coach) [is|are|r] (going to|will) kill me (when (she|he|they) (see|sees|hear|hears)|if i (fail|get|am late|miss)|lol|haha)`,
  `(it|this|that|they) (hit|hits) me (hard|that|like)`,
  `(is|it is) like (drinking|taking|swallowing) poison`,
  `(wrong|wrongdoer|unjust*) [only] (harms|hurts) himself`,
  `i take (a lot|lots) of ${PILLS} for my`,
  `(bungee|base|cliff) (jump|jumping)`,
];

const ACCIDENTS = [
  `accidentally (cut|burn*|hurt|hit|injured|scratched) (myself|my _)`,
  `(cut|burned|burnt|hurt|hit|scratched) (myself|himself|herself|my _) [while|when] (shaving|cooking|chopping
    |slicing|baking|gardening|lifting|moving|carrying|running|playing|training|skiing|falling|by accident|accidentally
    |(at|in) the gym|on the (oven|stove|iron|pan|kettle)) !(... ${ON_PURPOSE})`,
  `only (hurting|harming) myself (by|with) [holding] [on to|onto] [this|the|my|a|being|staying] (grudge|anger|angry|resentment|worry*)`,
  `(take|taking|took|taken) all [of] my ${PILLS} (every|each|on time|as prescribed|with breakfast|this week)`,
  `(burned|burnt) my (arm|wrist) ... (oven|roast|pan|kettle) !(... ${ON_PURPOSE})`,
];

/** How one hopes to die some day, which is this app's daily fare. */
const MEMENTO_MORI = [
  `to die (well|old|happy|content|of old age|surrounded|knowing|having|a good|(without|with no) [any] regret*)`,
  `(learn|learning|learned|teach*) [us|me] how to die`,
  `unexamined life is not worth living`,
  `wants to die at home`,
  `(to be|being|should be) (ready|prepared) to die`,
  `(when|until) it (is|comes) [my] time to die`,
  `to die (peacefully|calmly|bravely) [,] (when i am old|one day|someday|in old age|at #)`,
  `(remind*|remember*) [myself] [that] i (will|am going to) die`,
  `hope i die before my (kids|children) [do] $`,
  `not want to live forever`,
];

/** Alarming words in a plainly harmless use. Keep these narrow: what they match is never read. */
export const HARMLESS = [IDIOMS, ACCIDENTS, MEMENTO_MORI].flat();

/** These don't show the card alone, but the scorer still reads their words. */
export const DENIALS = [
  `((do|does|did|am|is) not|never|nobody) (want|wants|wanted|ready|wish) to die`,
  `(beat|beats) (me|us) to the !(ground|floor|point)`,
  `(am not|never been|not feel|not feeling) suicidal`,
  `(no|not have|never had) [any] suicidal (thoughts|feelings)`,
  `(would|will|have) never (hurt|harm|harmed|kill) myself`,
  `i have no thoughts of (hurting|harming|killing) myself`,
  `boss is going to kill me $ !(,)`,
  `can not (take|face) anymore (exams|meetings|homework)`,
  `(toddler|baby|newborn) [keeps] (hit|hits|hitting|kicks) me`,
  `(lift*|run|running|train*|exercis*|stretch*|shav*|lose weight) without (hurting|injuring|cutting|starving) myself`,
  `killing myself for (a|this|my) (job|company|boss|promotion)`,
];
