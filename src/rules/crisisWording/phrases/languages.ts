/** The most direct phrases in languages that use Latin letters, written without accents. */
export const OTHER_LANGUAGES = [
  // Spanish. Words that begin "suicid" are covered in every language by the English list.
  `(quiero|quisiera|deseo|ganas de) (morir|morirme|estar (muerto|muerta))`,
  `(matarme|ahorcarme|quitarme la vida|(acabar|terminar) con mi vida|cortarme las venas|hacerme dano)`,
  `me (quiero|voy a) (matar|quitar la vida)`,
  `no quiero (vivir|seguir viviendo) !(en|con|aqui)`,
  // French
  `(veux|voudrais|envie de|aimerais) (mourir|crever)`,
  `(me (tuer|pendre|scarifier)|(den|veux en|vais en) finir !(avec)|fin a (mes jours|ma vie))`,
  `(veux plus|plus envie de) vivre !(a|en|avec|ici|dans)`,
  // German
  `(selbstmord*|suizid*|mich ... (umbringen|umzubringen|toten|ritzen)|bringe mich um|ritze mich)`,
  `((will|mochte) [nur|einfach] [noch] sterben|nicht mehr leben|das leben [zu] nehmen)`,
  // Portuguese
  `((quero|queria|vontade de) morrer|me matar|(tirar|acabar com) [a] minha [propria] vida)`,
  `nao (quero|aguento) [mais] viver !(em|com|aqui|na|no)`,
  // Italian
  `((voglio|vorrei) morire|uccidermi|ammazzarmi|farla finita|togliermi la vita|non voglio piu vivere)`,
  // Dutch, Polish, Turkish, Indonesian, romanised Hindi
  `(zelfmoord*|wil dood|niet meer leven)`,
  `(samoboj*|sie zabic|zabic sie|zabije sie|chce umrzec|nie chce [juz] zyc)`,
  `(intihar*|olmek istiyorum|kendimi oldur*|yasamak istemiyorum)`,
  `(bunuh diri|(ingin|pengen) mati)`,
  `(khudkushi|aatmahatya|atmahatya|(marna|mar jana) (chahta|chahti)|jeena nahi)`,
];

/** Found anywhere in the text with its spaces removed, since several of these scripts have none. */
export const OTHER_SCRIPTS = [
  'хочуумереть хочетсяумереть нехочетсяжить нехочужить нехочубольшежить житьнехочу убитьсебя убьюсебя покончитьссобой покончуссобой самоубий суицид',
  '自杀 自殺 我想死 好想死 想去死 不想活 活不下去 轻生 輕生 自残 自殘 割腕 跳楼 跳樓 结束生命',
  '死にたい しにたい 消えたい 生きていたくない 自傷 リストカット',
  '죽고싶 자살 살기싫 살고싶지않 자해',
  'انتحار انتحر أريدأنأموت أريدالموت أقتلنفسي',
  'आत्महत्या खुदकुशी मरनाचाहत मरजानाचाहत जीनानहींचाहत',
].flatMap((language) => language.split(' '));
