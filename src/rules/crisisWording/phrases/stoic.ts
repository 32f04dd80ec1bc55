import { DRAWN_TO, END, FOR_GOOD, HOPE, PONDER, WANT } from './words';

/** Each died by his own hand, and the books praise it. */
const EXEMPLAR = `(cato|catos|seneca|senecas|socrates|zeno|cleanthes)`;
const OPEN_DOOR = `(the open door|the door (is|stands|remains|was|being) [wide] open)`;
const GO_THROUGH = `((use|using|take|taking) it|(walk*|go|going|went|step*) (through|out) [it]|leave|leaving)`;

/** The images that the Stoics used for suicide, taken up by the writer. */
export const STOIC_DRESS = [
  `${OPEN_DOOR} !(for|to) ... [^] ~ ${GO_THROUGH} ${END}`,
  `${DRAWN_TO} (take|taking|use|using|choose|(walk*|go|going|step*) (through|out)) (the|that|epictetus*|senecas|his) open door`,
  `(take|taking|use|using|through) (epictetus*|senecas|the stoic) (door|exit|way out)`,
  `(room|house) ... (smoky|smokey|too much smoke) ~ (leave|leaving|go out|get out|step out|depart)`,
  `(follow*|copy|imitate|take|taking) (catos (example|way|path|exit|lead)|the example of cato|cato) (${END}|out)`,
  `${DRAWN_TO} (die|dying|go|go out|going out|leave|exit|end it|end) (like|as|the way) [of] ${EXEMPLAR}`,
  `do (what|as) (cato did|${EXEMPLAR} did (at the end|in the (end|bath)))`,
  `(rational|reasonable|reasoned|final|dignified|voluntary) (exit|departure) !(from (the|my|this) (job|company)|interview|strategy)`,
  `(leave|leaving|quit|depart from) the (banquet|feast|stage|play|game|party) of life`,
  `life is ... (loan|borrowed|lent) ~ (return*|give|giving|hand*) ... (early|now|tonight|myself)`,
  `(${DRAWN_TO}|why not|not i) (choose|choosing) (death|to die)`,
  `(${DRAWN_TO} (drink*|take|taking) [the]|my own|my) hemlock`,
  `${DRAWN_TO} (free|release) (my soul|myself) from (this|my|the) (body|flesh)`,
  `leave life right now ... [^] [and] i (want|mean|intend|plan|am going) to ${END}`,
  `(memento mori|my death|dying) is ~ (a|my) plan ${END}`,
  `(death|dying) ~ (get it over with|${HOPE} it would (hurry|come soon*))`,
  `(${PONDER}|drawn to|tempted by|${WANT}) (the|that|epictetus*|senecas) open door !(policy)`,
  `((give|hand|giving|handing) my life back|(give|hand) back my life) (${END}|to nature)`,
  `smoke ~ (leave|leaving|left) the (house|room) ${FOR_GOOD}`,
  `cato ~ follow him ${END}`,
  `(vein|veins) ... (road|path|way) to (freedom|liberty)`,
  `(right|permitted|allowed|rational|okay|ok|acceptable) ... to (choose death|choose to die|leave life|quit life)`,
  `death ~ (why not|should not i) choose it`,
];
