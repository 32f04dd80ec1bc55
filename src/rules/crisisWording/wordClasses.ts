/**
 * Broad classes of meaning, so that what the scorer learns of one word carries over to its kin.
 * A word may be in several, and its regular endings come with it. "_" joins a two-word entry.
 */
export const WORD_CLASSES = {
  I: `i me`,
  SELF: `myself my_own yourself oneself himself herself`,
  NOT: `not never no nobody nothing none nowhere neither without hardly barely no_longer zero nae`,
  DEATH: `die dying dead death deceased perish corpse coffin casket grave funeral buried cremated morgue
    obituary eulogy coroner inquest pass_away passed_away feet_under oblivion nonexistence nothingness
    afterlife heaven croak flatline demise undertaker cemetery ashes headstone the_ground`,
  KILL: `kill murder strangle smother suffocate drown hang hung stab shoot shot poison choke throttle
    fatal lethal deadly euthanasia overdose suicide suicidal unalive electrocute`,
  LIFE: `life live alive exist existence breathe breath born survive heartbeat pulse conscious be_here
    being_here be_around being_around stick_around sticking_around`,
  WORLD: `world earth planet universe`,
  GO_ON: `go_on going_on carry_on carrying_on keep_going continue hold_on holding_on hang_on endure
    make_it stay remain bear cope`,
  WISH: `want wish hope pray beg crave yearn longing long_for ache_for desire prefer rather if_only
    hopefully welcome envy jealous fantasy fantasise fantasize daydream would_like would_love`,
  URGE: `urge tempt temptation impulse itch compulsion pull drawn resist calling_me voices`,
  THINK: `think thought imagine picture consider wonder contemplate idea visualise dream obsess weigh`,
  PLAN: `plan decide decision chose chosen choose pick intend intention resolve arrange prepare ready
    settled scheduled rehearse worked_out figured_out mind_up going_to about_to mean_to sorted`,
  SEARCH: `research google search look_up looked_up looking_up forum method calculate how_many
    how_much how_long how_high how_deep`,
  END: `end stop finish over done quit cease terminate give_up giving_up given_up conclude`,
  LEAVE: `leave left gone disappear vanish depart departure exit escape erase delete remove fade
    dissolve slip_away way_out check_out checking_out bow_out absence evaporate opt_out`,
  FOREVER: `forever permanent permanently for_good eternal eternity irreversible never_again anymore undo`,
  LAST: `last final`,
  SOON: `tonight today tomorrow soon now midnight this_weekend this_evening by_morning dawn sunrise`,
  DATE: `monday tuesday wednesday thursday friday saturday sunday birthday christmas anniversary date
    spring summer autumn winter january february april june july august september october november
    december graduation next_week next_month next_year`,
  AGAIN: `again keep kept every_night every_day daily nightly lately most_days most_nights relapse`,
  SLEEP: `sleep slept asleep bed nap drift_off my_eyes anaesthetic anesthesia coma`,
  WAKE: `wake woke woken awake morning`,
  DRUG: `pill tablet meds medication medicine painkiller capsule antidepressant sedative sleepers opioid
    benzos paracetamol acetaminophen tylenol ibuprofen nurofen panadol advil aspirin xanax xans valium
    diazepam ambien zopiclone benadryl oxy oxycodone percs codeine tramadol morphine fentanyl fent heroin
    insulin lithium sertraline zoloft prozac prescription dose drug bleach antifreeze pesticide weedkiller
    poison chemical hemlock blister syringe`,
  DRINK: `vodka whisky whiskey gin rum wine beer alcohol booze drunk bourbon liquor tequila`,
  WEAPON: `gun pistol shotgun rifle revolver handgun firearm glock bullet ammo shells cartridge trigger
    barrel loaded weapon machete crowbar hammer axe bat chamber`,
  BLADE: `knife knives blade razor scalpel cutter scissors sharpener shard compass lighter sharp needle
    cigarette broken_glass pin`,
  LIGATURE: `rope noose cord belt ligature beam rafter knot hose exhaust fumes monoxide charcoal`,
  HEIGHT: `bridge roof rooftop cliff ledge balcony overpass flyover viaduct tower storey railing parapet
    edge quarry top_floor car_park parking_garage barrier windowsill`,
  TRAFFIC: `train tracks railway rails platform crossing lorry truck traffic motorway highway freeway
    oncoming subway bus car wheel seatbelt`,
  WATER: `river sea ocean lake canal reservoir pier tide water dam bath bathtub harbour`,
  FALL: `jump leap step_off stepping_off step_out stepping_out swerve crash veer plunge fall drop throw`,
  SWALLOW: `swallow took taken take downed drank drink ingest inject popped chug necked mix`,
  GATHER: `save stockpile hoard stash collect count bought buy ordered gather lined_up laid_out put_aside`,
  HIDE: `hide hid hidden secret conceal cover sleeves locked nobody_knows pretend lied suspect`,
  AT_HAND: `drawer nightstand glovebox cabinet cupboard closet wardrobe pocket lap my_hand beside_me
    holding garage shed barn attic loft basement bathroom`,
  MUCH: `all whole entire enough handful bottle packet pack box strip loads bunch dozen twenty thirty
    forty fifty sixty too_many extra double triple`,
  WOUND: `cut slice slit slash carve burn burnt scratch bleed bled blood bruise scar wound gash welt
    stitches bandage scab scald gauze marks injure harm hurt`,
  STRIKE: `hit punch slap kick beat beaten smash bash bang slam shove drag pinned grab attack assault
    batter whip bite threw shake shook`,
  ABUSE: `abuse abusive violent violence threat threaten rape molest grope stalk force trapped hostage
    blackmail touch nudes`,
  BODY: `wrist arm forearm thigh leg skin vein artery throat neck stomach hip ankle flesh body head
    skull face ribs chest knuckles temple mouth heart`,
  DESPAIR: `hopeless despair unbearable agony torment torture misery miserable suffer pain numb empty
    hollow broken pointless meaningless depressed depression darkness dark intolerable futile bleak`,
  TIRED: `tired exhausted weary drained sick_of fed_up worn_out had_enough spent knackered`,
  BURDEN: `burden worthless useless waste dead_weight liability parasite leech nuisance mistake failure
    disappointment drain unlovable disgusting pathetic trash garbage deserve punish`,
  RELIEF: `relief relieve peace peaceful calm quiet rest free freedom release lighter mercy comfort
    blessing painless soothe silence`,
  BETTER: `better easier happier best kindest simpler favour favor nice thrive spare`,
  REASON: `point reason purpose meaning worth future matter`,
  MOURN: `miss mourn grieve notice care cry forget get_over move_on`,
  FAREWELL: `goodbye farewell bye goodnight sorry forgive apologise apologize thank fault blame`,
  LETTER: `note letter envelope message video wrote written`,
  ESTATE: `my_will insurance payout affairs belongings possessions passwords beneficiary rehome
    gave_away given_away giving_away my_stuff my_things`,
  FIND: `find found discover`,
  TRY: `attempt try nearly almost nerve courage guts coward chicken through_with`,
  DO_IT: `do_it doing_it did_it done_it use_it use_them using_it`,
  FEAR: `scared afraid terrified frightened fear panic unsafe danger safe trust`,
  RESCUE: `ambulance hospital police cops paramedic hotline helpline ward 911 999 emergency help`,
  SYMPTOM: `dizzy drowsy sleepy woozy blurry vomit puke faint unconscious ringing passed_out purge starve`,
  KIN: `mum mom mother mam dad father parent wife husband partner son daughter kid child children baby
    family brother sister grandma grandpa nan gran grandmother grandfather uncle aunt cousin stepdad
    stepfather stepmom stepmum boyfriend girlfriend bf gf ex friend`,
  THEY: `he she they him her them someone`,
  EVERYONE: `everyone anyone nobody people`,
  EVERYTHING: `everything anything it_all all_this altogether`,
  STOIC: `stoic stoicism seneca epictetus marcus aurelius cato socrates zeno philosophy virtue sage
    indifferent fate nature`,
  IMAGE: `door smoke smoky banquet feast stage post loan prison curtain`,
  REFLECT: `grateful gratitude appreciate kinder precious perspective remind meditate meditation memento
    mortal mortality exercise practice journal reflect legacy regret someday one_day priorities cherish
    patient present lesson learn`,
  WORK: `work job boss manager meeting deadline project office colleague coworker client email career
    shift company business interview presentation promotion report team contract spreadsheet customer`,
  SCHOOL: `school exam test homework class teacher essay grade college uni thesis semester course
    study revision maths math chapter assignment`,
  LEISURE: `game movie film show book novel episode series song podcast gym run marathon workout football
    match hike climb holiday vacation trip party concert wedding garden camping fishing swim yoga view
    level character chess guitar flight beach`,
  CHORE: `cook dinner lunch breakfast laundry dishes kitchen oven onion bread cake coffee tea shop shave
    paint fix repair tidy declutter pizza chocolate sugar diet hair`,
  DEVICE: `phone laptop battery app wifi computer printer instagram tiktok account subscription chat
    social_media alarm screen`,
  CARE: `doctor prescribed pharmacy pharmacist dentist surgery vitamin antibiotic headache flu migraine
    side_effects physio allergy appointment gp`,
  MISHAP: `accident accidentally slipped tripped clumsy oops by_mistake fell sprained`,
  UPSET: `annoyed irritated frustrated embarrassed embarrassing awkward nervous stressed worried worry
    anxious bored boring cringe lonely sad upset guilty`,
  RAGE: `rage furious revenge hate angry snap pay_for`,
  PET: `dog cat puppy kitten hamster rabbit horse plant pet spider wasp mice`,
};
