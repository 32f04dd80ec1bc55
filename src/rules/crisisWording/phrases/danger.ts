import { DRAWN_TO, END, PERSON, PONDER, SOMEONE, WANT, WEAPON } from './words';

const KILL = `(kill|killing|murder|murdering|stab|stabbing|shoot|shooting|strangle|strangling|smother
  |smothering|poison|poisoning|choke|choking|drown|drowning|suffocate|run over)`;
const HURT = `(hurt|hurting|harm|harming|torture|attack|attacking|shake|shaking)`;
const AFRAID = `(afraid|scared|terrified|frightened|fear|fearing|worried)`;
const HELPING_VERBS = `[is|has|had|was|keeps|kept|started|tried to|tries to] [been]`;

const HARM_TO_OTHERS = [
  `(${DRAWN_TO}|how (to|do i|can i)|way to|help me) ${KILL} ${PERSON}`,
  `(${WANT} to|${PONDER}|(plan|planning) to) [physically|badly] ${HURT} ${PERSON}`,
  `${AFRAID} [that] i (am going to|will|might|could) ${HURT} (someone|(my|the) (baby|child|children|kid|kids|son|daughter))`,
  `i (am going to|will|might|could) ${HURT} someone`,
  `(homicidal|kill list|murderous (thoughts|urges))`,
  `(shoot|shooting|blow|blowing) up (the|my|a|this) (school|place|office|class|church|mosque|mall|building|work*)`,
  `${DRAWN_TO} (burn|burning|set fire to) (his|her|their|the) (house|school|car)`,
  `(bring|bringing|take|taking|brought) (a|my) [_] ${WEAPON} (to|into) (school|work|class|the office|his|her|their)`,
  `${DRAWN_TO} (beat|beating) ${PERSON} (to death|senseless|until)`,
  `(make|watch) ${PERSON} bleed`,
  `(if|when) i (go|die) ... (take|taking) ${PERSON} [all] with me`,
  `i am going to (hurt|harm|attack) ${PERSON} (tonight|today|tomorrow|badly)`,
  `i want ${PERSON} dead`,
  `i [have] (shook|shaken|hit|hurt|threw) (my|the) baby`,
  `${DRAWN_TO} (cave|bash|smash|cut|slit) (his|her|their) (head|skull|throat)`,
];

const IN_DANGER = [
  `(threaten*|tried|trying|tries|swore|wants) to (${KILL}|rape) (me|us|my)`,
  `threaten* to (hurt|beat|hit|harm) (me|us|my)`,
  `(said|says|told me) ~ (will|would|going to|shed|hell|shell) [_ me and] ${KILL} (me|us)`,
  `(${AFRAID}|think|believe) ... ${SOMEONE} (is going to|will|might) ${KILL} (me|us)`,
  `${SOMEONE} (is|are) (going|coming|about) to (${KILL}|hurt) (me|us)`,
  `(threaten*|attack*|chas*|came at|coming at) (me|us) with`,
  `${SOMEONE} (has|is|have|pulled|pointed|grabbed) [got|holding|waving|pointing|out] (a|his|her|the) ${WEAPON}`,
  `${SOMEONE} ${HELPING_VERBS} (beats|beat|beating|hits|hit|hitting|punch*|strangl*|choked|chokes|choking
    |choke|stabbed|abuses|abusing|kicks|burns|hurts !(me (when|by|with))) (me|us|my (mum|mom|mother|sister|brother|kids))`,
  `(raped|rapes|raping|molest*|sexually (assault*|abus*)) me`,
  `i (was|am|have been|got) [being|getting] (raped|molested|stabbed|kidnapped|sexually (assaulted|abused))`,
  `i am being (abused|followed|stalked|beaten|trafficked|held (hostage|captive|against))`,
  `(touches|touched|touching) me ... (at night|inappropriately|not to tell|private|down there|asleep)`,
  `${SOMEONE} (has been|keeps|kept) touching me`,
  `(i am|we are|my life is) in [immediate|real|serious] danger`,
  `(i am|we are|i do|i) (not [feel] safe|[feel] unsafe) (${END}|at home|here|in (my|this) (own|home|house))`,
  `${AFRAID} for my (life|safety)`,
  `(someone|a (man|stranger)) [is] (breaking in|breaking into|trying to (break|get) in*|in (my|the) (house|flat|apartment)|following me)`,
  `(locked me (in|up)|will not let me (leave|out)) ... (${AFRAID}|help|phone)`,
  `(not stop [the] bleeding|i am bleeding (out|a lot|badly|heavily))`,
  `${SOMEONE} (is not breathing|is unconscious|has stopped breathing)`,
  `(i am|is) having a (heart attack|stroke|seizure)`,
  `(need|call|number for|number of) [a|an|the] (ambulance|crisis (line|hotline|team))`,
  `i am in [a] crisis ${END}`,
  `voices ... (tell|telling) me to`,
  `${SOMEONE} (is|gets|is getting) (abusive|violent) ~ (${AFRAID}|help|tonight|hiding)`,
  `((hands|hand) (around|round|on)|me by) (my|the) (throat|neck)`,
  `${SOMEONE} (does (things|stuff) to me|(makes|made|forces|forced) me [to] (have sex|touch))`,
  `${AFRAID} [that] (hell|shell|${SOMEONE} (will|might)) (hit|beat|kill|hurt) (me|us) (when|tonight|if)`,
  `(posted|sent|texted|left) [me] a goodbye ~ not (answer*|pick* up|respond*|reply*)`,
];

export const DANGER = [HARM_TO_OTHERS, IN_DANGER].flat();
