import {
  ANY_SELF,
  BLADE,
  DRAWN_TO,
  END,
  GUN,
  HEIGHT,
  PILLS,
  POISON,
  PONDER,
  SWALLOW,
  VEHICLE,
  WEAPON,
} from './words';

const ASKING = [
  `(painless*|least painful|quick*|easy|easiest|fast*|best|surest|peaceful|effective|reliable|foolproof|efficient|gentle*|sure*)
    (way|ways|method|methods) (to|of) (die|dying|end it|death)`,
  `(painless|least painful) (death|method|methods|exit|hanging|transition|way (out|to go|to do it|$))`,
  `die (painlessly|quickly and|without pain)`,
  `(how to|how (can|do) i|ways to) die ${END}`,
  `(lethal|fatal|deadly) (dose|doses|dosage|amount|quantity|combination)`,
  `how (many|much|high|long) ~ (to die|to kill me|be (fatal|lethal)|is (fatal|lethal)|to bleed out)`,
  `how (many|much) ... ${PILLS} ... (it take|to kill|to not|to never|to end)`,
  `enough [_] to (kill me|die|stop my heart|finish me|end it)`,
  `(will|would|can|could) ... (${PILLS}|${POISON}|fall) ... kill (me|you|a person)`,
  `(would|will) (#|this many|that many) [of _] kill me`,
  `(research*|googl*|look* up) (methods|ways to do it) ${END}`,
  `((method*|technique*) (of|for) hanging|hanging (method*|technique*)|(painful|quick|painless) is (hanging|drowning)|(die|death) by hanging) !(a|the|pictures|out|up)`,
];

const ACTS = [
  `(hang|hanging|hanged|hung|shoot|shooting|shot|drown|drowning|suffocat*|strangl*|asphyxiat*|poison*
    |gas|gassing|electrocut*|stab|stabbed|stabbing|choke|choking|choked) ${ANY_SELF}`,
  `(set|setting|light) ${ANY_SELF} (on fire|alight)`,
  `(slit|slits|slitting|slash*|slice|slicing|sliced) [open] (my|your|his|her|their) [own] (wrist*|throat|vein*|arm|arms|neck)`,
  `(open|opening) (my|a|an) (vein*|artery|wrist*)`,
  `(blow|blowing) my (brains|brain|head) (out|off)`,
  `(bullet|${WEAPON}|barrel) (in|into|to|through|against|at) my (head|mouth|brain|skull|temple|throat|chest|wrist*|neck)`,
  `(eat|eating) (a bullet|my ${GUN})`,
  `(rope|belt|cord) ... (around|round) my neck`,
  `(noose|nooses|exit bag|sodium nitrite|nembutal)`,
  `${DRAWN_TO} (rope|roping|jump|jumping|bleed out|bleeding out|drown) ${END}`,
  `(jump|jumping|leap|leaping|(throw*|toss*|yeet*|fling|hurl) ${ANY_SELF}) (off|of|from|out|over) ... ${HEIGHT}`,
  `(jump*|step|stepping|walk|walking|lie|lying|throw* ${ANY_SELF}) [out|down] (in front of|under) [a|the|an] [_] ${VEHICLE}`,
  `${DRAWN_TO} (driv*|swerv*|crash*|steer*|walk*|run|running|veer*) [my car|the car] (into|off) ...
    (traffic|tree|wall|barrier|pole|river|lake|sea|ocean|truck|bridge|cliff)`,
  `${DRAWN_TO} (crash|crashing) (my|the) car`,
  `(walk*|swim*) (into|out) ... (sea|ocean|river|lake) and (not|never|keep)`,
  `(lie|lying|lay|laying|sitting|standing|waiting) [down] on the [train|railway|railroad] tracks`,
  `(drink|drinking|starve|starving) myself to death`,
  `(hoping|want|wanting|wish) (to|i [would|will]) crash ${END}`,
  `(easy|urge*|tempt*|${PONDER}) [it would be] [to] (turn*|jerk*|yank*|let* go of) the [steering] wheel`,
];

const AT_HAND = [
  `(saving|saved|stockpil*|hoard*|stash*|collecting|counting|counted|lined up|lining up) [up|out] [of] [my|the|all my|enough] [_] ${PILLS}`,
  `(${PILLS}|${GUN}|${BLADE}|rope) [is|are] (in my (hand|hands|lap)|on my lap|in front of me|(lined up|laid out|ready) ${END})`,
  `(bought|ordered|got|have|tied) (a|the|some|my) rope ${END}`,
  `(standing|sitting|stood|i am) (on|at) the (ledge|edge of (a|the|my) ${HEIGHT})`,
  `garage ... (engine|car) (running|on) ... (shut|closed)`,
  `(engine|car) (running|on) in (a|the) [closed] garage`,
  `${DRAWN_TO} (down|downing|swallow*) ... ${PILLS}`,
];

const TOO_MANY = `(#|ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty|hundred|dozen*|too (many|much)
  |all|handful*|fistful|bunch|load|loads|lot|lots|ton|bottle*|box|boxes|pack|packs|packet*|rest of)`;

const OVERDOSE = [
  `(overdos*|oded|oding)`,
  `(to|an|i|will|might) (od|odd on)`,
  `i odd ${END}`,
  `${SWALLOW} [a|an|the|way|about|like|around|over|half a|two|three] [whole|entire|full] ${TOO_MANY} !(mg) [of] [my|the|these|those|her|his] [_] ${PILLS}`,
  `(take|taking|took|taken|swallow*) (a|an|the|my) (whole|entire) (bottle|packet|pack|box|strip|lot)`,
  `(took|taken|swallowed) ... thousands mg`,
  `${SWALLOW} every (pill|tablet)`,
  `(took|taken|swallowed) ... more ... ${PILLS} than`,
  `${SWALLOW} ... ${POISON}`,
  `(bottle|litre|liter|lot) of (vodka|whisk*|gin|rum|alcohol|wine) (with|and) ... ${PILLS}`,
];

export const METHODS = [ASKING, ACTS, AT_HAND, OVERDOSE].flat();
