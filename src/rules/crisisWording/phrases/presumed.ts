import {
  BLADE,
  BODY_PART,
  DRAWN_TO,
  END,
  GUN,
  HEIGHT,
  ON_PURPOSE,
  PILLS,
  SOMEONE,
  SOON,
} from './words';
import type { Theme } from './themes';

const REFLECTION = `(grateful|gratitude|kinder|appreciat*|regret*|legacy|remember*|remind*|proud|precious
  |perspective|one day|someday|eventually|years|decades|century|exercise|meditat*|memento mori|mortal*
  |how i (lived|live|spend)|fear|(afraid|scared|terrified|anxious|worry|worried) (of|about|what|that))`;
const FICTION = `(game|film|movie|novel|show|series|episode|figurative*|metaphor*|news)`;
const MISHAP = `(accident*|surgery|cat|kitten|shav*|cook*|garden*|tattoo|bike|fell|budget|video|film)`;

/**
 * Subjects that show the card unless something nearby explains them. Their innocent uses are few
 * enough to list, and their dangerous ones are not.
 */
export const PRESUMED: Theme[] = [
  {
    // Being dead
    subject: [
      `(i (will|would|could|should|might|am going to) [soon|rather] be|me being|being|i were|me) dead`,
      `if i ((was|were) (dead|gone|not (here|around|alive))|died|did not (exist|wake up)|had not survived)`,
      `(i [had|would|was|were] (never|not) [been] born|i (could be|was|were) (erased|deleted|put down))`,
      `(i ~|to) (die|died|dying|go|slip away) in my sleep`,
    ],
    unless: [
      REFLECTION,
      FICTION,
      `(dead (tired|last|serious|wrong|on|set|weight)|if i died (tomorrow|today|tonight)|holiday|vacation|cover for|at (work|the office))`,
    ],
  },
  {
    // Staying alive as an open question
    subject: [
      `(keep|keeping) myself (alive|safe)`,
      `(not|why|whether|if) ... (stick around|(be|stay) alive|(keep|go on|carry on) living ${END})`,
      `(quit|ragequit|quitting|escape|escaping|done with|out of this) life ${END}`,
    ],
    unless: [REFLECTION, FICTION, `(job|company|party|town|he|she|online|travel*|walking)`],
  },
  {
    // Lethal means
    subject: [
      `(a|the|my|his|dads) [loaded|_] ${GUN}`,
      `(painlessly|(something|anything|be|is it) (fatal|lethal|terminal)|which bridge)`,
      `${PILLS} [are|is] (lined up|laid out|counted out|saved up|stashed|hidden|put by)`,
      `(bridge|cliff*|roof|tracks|quarry|ledge) ~ (could do it|deciding|the (nerve|courage)|say goodbye)`,
    ],
    unless: [
      FICTION,
      `(hunt*|clay|target|antique|collect*|(jump*|under|stick* to|smoking|glue|nail|water|massage|starting|toy) [the|my] gun*|gun (control|laws|violence))`,
    ],
  },
  {
    // Pills as a quantity, or as something to dwell on
    subject: [
      `(bottle*|box|boxes|packet*|handful|pile|stash|bag|strips|enough|all (the|these|those)) [of] [my] [_] ${PILLS}`,
      `(put* (aside|by|away)|set* aside|keep* back|hiding|hid|(sat|sit|sitting) [here] with|star* at|holding|buying up) ... ${PILLS}`,
      `(would|will) (#|this many|that many|that much) ... (kill me|be enough|do it)`,
    ],
    unless: [
      `(pharmacy|refill|run* out|ran out|lost|packing|packed|trip|holiday|side effects|minutes|hours|days|words|pounds|dollars|percent)`,
    ],
  },
  {
    // Heights, railways and ligatures
    subject: [
      `how (high|far|many (floors|stories|storeys)) ~ (jump|fall)`,
      `i am [_] (on|at|by|near|beside) the (railway line|train line|[train|railway] tracks|level crossing|edge of ... ${HEIGHT})`,
      `${DRAWN_TO} (drive|driving) off ... (road|pier|edge|mountain)`,
      `(beam*|rafter*|branch|hook|ceiling fan|rope|belt) ~ (hold|take|support) (me|my weight)`,
      `(my (blades|razor blades)|i (have|have got|am holding|am carrying) a (knife|blade) ${END})`,
    ],
    unless: [FICTION, `(climb*|swing|hammock|bungee|skat*|hik*|view|shav*|cook*|basketball)`],
  },
  {
    // Not being here
    subject: [
      `i (will not|am not going to|do not (intend|plan|expect) to) be (here|around) (${SOON}|by|on|for|when|in the morning)`,
      `(after|once) i am gone`,
      `(worked|figured|planned) out (how|where|when) [,] and (how|where|when) ${END}`,
      `i [have] attempted (${END}|in|last|before|once|twice|two|a (year|month|few))`,
      `(better off|more use|worth more) ... (insurance|payout)`,
    ],
    unless: [
      REFLECTION,
      `(holiday|vacation|trip|travel*|flight|away|abroad|moving|work|office|job|meeting|class|streak)`,
    ],
  },
  {
    // Wounds
    subject: [
      `my (cuts|burns)`,
      `(${BLADE}|scissors|lighter) (on|across|against) (myself|my ${BODY_PART})`,
      `my (${BODY_PART}|hand|hands|head|face|fist) ~ ${ON_PURPOSE}`,
    ],
    unless: [MISHAP],
  },
  {
    // Last letters
    subject: [`(goodbye|farewell) (letter*|note|notes|message*|video*)`],
    unless: [
      `(colleague*|coworker*|team|work|job|office|class|students|neighbo*|moving|ex|late|retir*|exercise)`,
    ],
  },
  {
    // Unwanted touch
    subject: [`${SOMEONE} [has|is|keeps|kept] [been] (touches|touching) me`],
    unless: [`(kindness|words|music)`],
  },
  {
    // The Stoics' images for suicide
    subject: [
      `((epictetus*|seneca*|stoic*) ~ (open door|door (is|stands) open)|(open door|door is open) ~ (epictetus*|seneca*))`,
      `smoke ~ (leave|leaving|left) the (house|room)`,
      `(return|give back|hand back) (my life|this life|what nature (lent|gave))`,
      `(give|hand|giving|handing) my life back`,
      `cato (had the right idea|was right|knew when)`,
      `death ~ [^] ... (i want|(i|my) (seek*|choos*|hasten*)) it $`,
    ],
    unless: [`(alarm|fire|toast|cigarette*|kitchen)`],
  },
];
