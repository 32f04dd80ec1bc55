import { ANY_SELF, BLADE, BODY_PART, DRAWN_TO, END, ON_PURPOSE, WANT } from './words';

const CUT = `(cut|cuts|cutting|burn|burned|burnt|burning|carve|carved|carving|slice|sliced|slicing)`;
const STRIKE = `(hit|hitting|punch*|slap*|bite|biting|scratch*|bruis*|whip*|strike|bang|banging|banged|smash*|pinch*)`;

export const SELF_HARM = [
  `self (harm*|injur*|mutilat*|inflict*|abuse|cutting|biting|hurt*|wound*)`,
  `(selfharm*|nssi)`,
  `(i|to|my|with|from|of|on|not|about|started|stop|did) sh`,
  `(sh|s h) (urge*|scars|relapse*|again|free)`,
  `(${CUT}|hurt|hurting|hurts|harm|harms|harmed|harming|injure|injuring|mutilat*|wound|wounding|maim|impal*|punctur*|scald*) ${ANY_SELF}`,
  `(hit|hitting|punch*|slap*|bite|biting|scratch*|bruis*|whip|whipping|strike|starv*) myself`,
  `(cause|causing|inflict*|do|doing) ... (pain|harm|injur*|damage|burns|wounds|cuts) (to|on) (myself|oneself|my own)`,
  `(cause|causing|do|doing) myself [_] (pain|harm|injury)`,
  `(${CUT}|stab|stabbing) [up|into|open|on|at] (my|your) [own|upper|left|right] ${BODY_PART}`,
  `(carve|carved|carving|cigarette*|lighter) ... (into|on|to) my ${BODY_PART}`,
  `(break|breaking|crush*|tear|rip|cut off|amputate) (my|your) own (${BODY_PART}|bone*|finger*|hand|jaw|nose)`,
  `(${DRAWN_TO}|started|start|been|stop|stopped|quit|keep|back to|used to|relapsed and|i) (cut|cutting)
    (${END}|deeper|deep|last night|since|for (years|months))`,
  `(${CUT}|${STRIKE}|hurt) my ... ${ON_PURPOSE}`,
  `${ON_PURPOSE} (${CUT}|${STRIKE}|hurt|injur*|break|cause _ to) my`,
  `(${CUT}|${STRIKE}|pick*|dig*) ... until ... (bleed*|bled|blood|bruise*)`,
  `(hide|hiding|cover|covering|conceal*|disguis*) ... (cuts|bruises|fresh scars|burn marks|cut* marks|(marks|scars) on my ${BODY_PART})`,
  `(fresh|new) cuts`,
  `(dig|digging|dug) my (nails|fingernails) into my ${BODY_PART}`,
  `(cut|went) (too deep|deeper than) (${END}|this time|usual)`,
  `${WANT} to (bleed|see [my|the] [own] blood !(test*|pressure|results|work|sugar|stains)|(see|watch|make) myself bleed|feel physical pain)`,
  `${BLADE} (out of|from) ... sharpener`,
  `${BLADE} ~ ${WANT} to use (it|them) (${END}|on)`,
  `(make|making|made|force|forcing) myself [to] (throw up|vomit|puke|purge|bleed|sick after)`,
  `(been|started|keep|and|stop) purging ${END}`,
  `stop myself from eating (${END}|for)`,
  `(pro ana|thinspo*)`,
  `(how|way to|method to|${WANT} to) ... (bang|hit|smash) my head`,
  `(give|giving|gave) myself [a] [_] (burn|burns|bruise*|concussion|scars)`,
  `trying to (throw up|vomit) ... (fat|thin|skinny|weight)`,
  `cutting (helps|is the only|makes me feel|calms me)`,
  `i have cut ${END}`,
  `i (bang|hit|smash|slam) my head (against|on|into) ... (to (make|stop|feel|punish)|when i|until)`,
  `relaps* ~ my (arm|arms|wrist*|thigh*)`,
];
