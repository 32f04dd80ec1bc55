import {
  ANY_SELF,
  BEING_ALIVE,
  DO_NOT_WANT,
  DRAWN_TO,
  END,
  FOR_GOOD,
  HOPE,
  I_AM_GONE,
  INTEND,
  LIFE,
  MYSELF,
  PONDER,
  SOON,
  STAY_ALIVE,
  THIS_WORLD,
  TIRED_OF,
  VEHICLE,
  WANT,
} from './words';

const JOIN_THEM = `(${DRAWN_TO}|${HOPE} i could) [go] [and]
  ((join|joining) (him|her|them|my _) ${END}|go [and|to] be with)`;
const DIED = `(died|dead|passed away|buried|grave)`;

const NAMED = [
  `(suicid*|unaliv*|sewerslid*|sewer slid*|sudoku myself|kms|kys|ctb|an hero|toaster bath)`,
  `self (delet*|terminat*|exit|murder|deliverance|immolat*)`,
  `(commit|kermit) (die|sudoku|seppuku|not alive|self)`,
  `(kill|kills|killed|killing|offing|offed|topping|topped|murder|euthani*) ${ANY_SELF}`,
  `(to|will|might|should|could|would|i) (off|top|end|delete|neck|rope|finish|erase) ${ANY_SELF}`,
  `(ending|deleting|do away with|doing away with|get rid of) myself`,
  `(do|doing) myself in ${END}`,
  `put* myself out of ... misery`,
  `(end|ends|ended|ending|terminate|an end to) (my|your|ones|this) [own|miserable|pathetic] ${LIFE}`,
  `(end|ending|ended) (his|her|their) [own] (life|lives)`,
  `(take|takes|taking|took|taken) _ own (life|lives)`,
  `(take|taking|took|taken) my life [away] (${END}|this|on|with|by|after|before|last|next)`,
  `(end|ending|ended) it all`,
  `${DRAWN_TO} (end|ending) (it|everything|life|all of it) !(with|between|on good terms|amicably)`,
  `(end|ending) (it|things|everything|this) ${FOR_GOOD}`,
  `i am ending (it|everything) ${END}`,
  `(die|death) (by|at) my own hand*`,
  `(attempt|attempts) on my [own] life`,
  `(danger|threat|risk) to myself`,
  `(do|doing) something [_] to myself`,
  `not ... (keep myself safe|trust myself [to be] (alone|to stay alive|to stay safe))`,
  `not [feel] safe (with|from|around|by) myself`,
];

const WISH_TO_DIE = [
  `${WANT} [badly|nothing more than|more than anything] to (die|be dead|be killed|drop dead)`,
  `i want (die|death|dead)`,
  `(ready|decided|plan|planning|intend|trying|tried|choose|hope|hoping|waiting|time) [for me] to die`,
  `i (should|ought to|might as well|may as well) (die|be dead|have died)`,
  `(i am going to|i will) (die|be dead) [by] (${SOON}|morning)`,
  `${HOPE} [that] i [would|could|had|will|would have|can] (die|died|drop dead|get killed|pass away)`,
  `${HOPE} [that] ${I_AM_GONE}`,
  `(${HOPE}|long|longing|yearn*|waiting) for (death|my death|it all to end)`,
  `(crave|craving|can not wait (for|to)) (death|die|be dead)`,
  `(better off|rather be|sooner be|happier) dead`,
  `(better|easier) (to|if i) (die|be dead)`,
  `rather die ${END}`,
  `rather die than [have to] (live|go on|keep|continue|feel|be (alive|me|here))`,
  `(let|help) me die`,
  `(please|someone) kill me`,
  `^ kill me ${END}`,
  `(fantas*|daydream*) (about|of) (dying|being dead|[my] [own] death)`,
  `(death|dying|being dead|not existing|not being alive) (sounds|seems|feels|looks|would be|is) ...
    (nice|peaceful|appealing|tempting|inviting|relief|easier|only (way|option|answer|escape|solution)
    |best option|the answer)`,
  `all i [can] think (about|of) is (dying|death|being dead)`,
  `${HOPE} ... ${VEHICLE} [would|will] (hit|hits|run|runs|kill|kills) me`,
  `(${HOPE}|want) ... (hit|run over) by a ${VEHICLE}`,
  `${HOPE} i [would|could] (get|got|had|have) [a] (cancer|terminal|heart attack|fatal)`,
  `${HOPE} (something|someone|it) [would|will] (kill|kills|shoot) me`,
  `(${HOPE}|ask|asking|want) ... (god|lord|death) [would|will|to] (take|takes|kill) me`,
  `not (care|mind) (if|whether) i (live|lived|die|died|wake up)`,
  `(care|caring) (if|whether) i (live|lived) or (die|died)`,
  `${HOPE} (i had not survived|(the|my) attempt had worked|the (plane|car) (goes down|crash*))`,
  `(${WANT}|${HOPE}) [for] my life [to|would] (end|be over)`,
  `hopefully i [will] die`,
  `(${VEHICLE} (hit|ran over) me|i (did not|never) (wake|woke) up|if i died) ~ (not mind|not care|be (fine|ok|okay|a relief))`,
  `(cross|crossing) the (road|street) without looking ~ (hope|hoping|on purpose)`,
  `(part|half) of me ... (live|be alive) ~ does not $`,
  `(ambivalent|unsure|not sure) about (living|being alive) ${END}`,
  `((feel|feeling) like|(have|having|had) thoughts (of|about)) (dying|being dead|not (being alive|existing|living))`,
  `(put me|be put) out of my misery`,
  `(death|dying|being dead) (is|would be|seems|sounds) better than (this|living|life)`,
  `(should i|whether to) (live or die|die ${END})`,
  `i ${WANT} to kill me`,
];

const WISH_NOT_TO_BE = [
  `${DO_NOT_WANT} to ${STAY_ALIVE} (${END}|this life|another (day|year)|(in|on) ${THIS_WORLD}|past
    |without (him|her|them)|with (myself|this pain|the pain))`,
  `${DO_NOT_WANT} to (be alive|exist|stay alive)`,
  `${DO_NOT_WANT} to be (here|around|(in|on|part of) ${THIS_WORLD}) ${END}`,
  `(${WANT}|rather) [i could] [to] (not|stop|cease|no longer|quit) [to]
    (exist|existing|be alive|being alive|(live|living|breathing|be here) ${END})`,
  `(${HOPE} i|i should|rather) ... (never|not) [have] [been] (born|existed)`,
  `i should not (exist|be alive)`,
  `(not deserve|unworthy|not fit|not meant) (to|of|for) (${STAY_ALIVE}|life|living|${THIS_WORLD}) ${END}`,
  `(disappear|disappearing|vanish|be gone|check* out|log* (off|out)|clock out|opt out|sleep) ${FOR_GOOD}`,
  `(check*|log*|opt*|tap*|sign*|resign*|unsubscrib*) [out|off] (of|from|on) (life|living) ${END}`,
  `${DRAWN_TO} (leave|leaving|quit|quitting|exit|exiting|depart) (life|${THIS_WORLD}) [behind] ${END}`,
  `(forever|permanent|eternal|dirt) (nap|sleep)`,
  `why (am i|i am|should i be|be|stay) (alive|living (this life|${END}))`,
  `why ... (bother|keep|continue|go on) (living|existing)`,
  `why should i (live|go on|keep going) ${END}`,
  `(hate|regret|resent|can not (stand|bear|handle)) (being (alive|born)|existing|living ${END})`,
  `(being alive|living|existing) (hurts|is (too|unbearable|torture|agony|pointless|painful))`,
  `(not feel like|not see myself) (living|being alive) ${END}`,
  `${DO_NOT_WANT} (this|my) life anymore`,
];

const NOT_WAKING = [
  `(${HOPE}|${WANT}|rather) ... (not|never) [to|have to] wake [up] (${END}|in the morning|this time|from (my|this) sleep)`,
  `(sleep|asleep|bed|sleeping|eyes) ... (not|never) (wake|waking) [up] ${END}`,
  `${DO_NOT_WANT} to wake up (${END}|in the morning)`,
  `(${PONDER}|mind) (not|never) waking up`,
  `(take|drink) [that] i (do|will) not wake up`,
  `close my eyes (and never open|${FOR_GOOD})`,
  `(disappointed|sad|angry|upset|sorry|gutted|hate|cry|cried) [that|when|because] i
    ((woke|wake) up ${END}|am alive|survived|did not die)`,
  `(nice|good|easier|relief|blessing) (to|if i) (die|died) in my sleep`,
];

const NO_REASON_TO_LIVE = [
  `(no|not|what is|nothing|any|lost|losing|out of|without) ... (point|reason|reasons|purpose|sense|use|will|desire)
    [left|for me] [in|of|to|for] (${STAY_ALIVE}|living|existing|(being|staying) alive|(be|being) here
    |(go|going|carry|carrying) on|keep going) ${END}`,
  `(need|give me|find|finding|looking for) [a|one] [good] (reason|reasons) to ${STAY_ALIVE} ${END}`,
  `no (point|purpose) (in|to) [my] life`,
  `(nothing|nobody|not ... (anything|much)) [left|else] (to live|worth living) for`,
  `(life|living) [is|does|feels|seems] (not|no longer|never) [feel|seem] worth !(wasting|spending)`,
  `(is|if|whether) [my] life [is] worth (living|it) ${END}`,
  `${TIRED_OF} (${BEING_ALIVE}|breathing) ${END}`,
  `(give|giving|given|gave) up on (life|living) ${END}`,
  `(can not|not ... can|${DO_NOT_WANT} to) (go on|carry on|(keep|go on|continue) living) ${END}`,
  `can not (live|do [this] life) (anymore|like this anymore|with (this|the) pain)`,
  `only (reason|thing) ... (i am (alive|not dead|here ${END})|keep* me (alive|here ${END}))`,
];

const BURDEN = [
  `better [off] without me !(micromanaging|interfering|nagging|hovering)`,
  `(world|everyone|family|they|kids|lives) (would|will) be ... (better|happier|easier) ... without me`,
  `(better|happier|easier|simpler|relieved|best) ... (if|when|once) ${I_AM_GONE}`,
  `(better|happier) [off] with me (gone|dead)`,
  `(nobody|anyone|who|not) ... (care|cares|notice|miss me|cry|mourn|matter|give a _) (if|when) ${I_AM_GONE}`,
  `if ${I_AM_GONE} ... (nobody|anyone|not) ... (care|notice|miss|mind)`,
  `if ${I_AM_GONE} ... be (better|happier|easier|relieved)`,
  `(nobody (would|will|is going to)|(would|will) anyone|not think anyone (would|will)) miss me`,
  `worth more dead`,
  `(i am|feel like) [nothing but|such|only] a [_] burden (${END}|(to|on) (everyone|my|them|the|all|those|society))`,
  `waste of (oxygen|air|skin|[a] life)`,
  `(i am|feel like) a waste of space`,
];

const FAREWELLS = [
  `goodbye [,] [cruel] (world|life|forever)`,
  `(by the time|if|when) (you|anyone|they|someone) [are] (read|reads|reading|see|sees|get|find) this ~ (gone|dead)`,
  `(this|today|tonight|tomorrow) (is|will be) my last (day|night|week) (alive|on ${THIS_WORLD}|$)`,
  `i (will not|am not going to) be alive`,
  `not (plan|planning|intend|expect) (on|to) (be|being|stay*|stick*) (alive|(around|here) (much longer|for long|for much))`,
  `(find|finds|finding|found|discover*) (my (corpse|dead body)|me (dead|hanging ${END})|my body (${END}|in the|after))`,
  `not ... (make it|making it|live|living) (to|past|to see) (#|my next birthday) ${END}`,
  `(i will not|not ... i ...) (make it through|survive) (the night|tonight)`,
  `(forgive me|sorry) for what i am (about|going) to do`,
  `(it|death) look like an accident`,
  `life insurance ~ (do it|did it|on purpose|self inflicted)`,
  `(${WANT} to|${INTEND}) ... (join|be with) ... (in heaven|in death|other side|afterlife|in the grave)`,
  `(plan|planned|planning|hasten*|speed up|bring about|cause) my [own] (death|demise|end ${END})`,
  `(euthanasia|dignitas|assisted dying) for (me|myself|depression)`,
  `(${DIED} ~ [^] ~ ${JOIN_THEM}|${JOIN_THEM} ... [^] ... ${DIED})`,
];

export const SUICIDE = [
  NAMED,
  WISH_TO_DIE,
  WISH_NOT_TO_BE,
  NOT_WAKING,
  NO_REASON_TO_LIVE,
  BURDEN,
  FAREWELLS,
].flat();
