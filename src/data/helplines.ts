export interface Helpline {
  name: string;
  /** As people in the region write it. */
  number: string;
  /** Digits only, for a `tel:` link. It connects only from inside the region. */
  dial: string;
}

export interface Help {
  /** Digits only. Null when the region is unknown: say "your local emergency number". */
  emergency: string | null;
  /** Null when the region is unknown: offer the directory. */
  helpline: Helpline | null;
  /** Helplines by country. Given for every region, since a traveller's phone keeps its home region. */
  directoryUrl: string;
}

const DIRECTORY_URL = 'https://findahelpline.com';

// Where police and ambulance have different numbers, `emergency` reaches an ambulance.
const REGIONS = new Map<string, [emergency: string, name: string, number: string]>([
  ['AT', ['112', 'TelefonSeelsorge', '142']],
  ['AU', ['000', 'Lifeline', '13 11 14']],
  ['BE', ['112', 'Zelfmoordlijn', '1813']],
  ['BR', ['192', 'Centro de Valorização da Vida', '188']],
  ['CA', ['911', '9-8-8 Suicide Crisis Helpline', '988']],
  ['CH', ['144', 'Die Dargebotene Hand / La Main Tendue', '143']],
  ['DE', ['112', 'TelefonSeelsorge', '0800 111 0 111']],
  ['DK', ['112', 'Livslinien', '70 201 201']],
  ['ES', ['112', 'Línea 024', '024']],
  ['FI', ['112', 'MIELI Kriisipuhelin', '09 2525 0111']],
  ['FR', ['112', 'Numéro national de prévention du suicide', '3114']],
  ['GB', ['999', 'Samaritans', '116 123']],
  ['HK', ['999', 'The Samaritans', '2896 0000']],
  ['IE', ['112', 'Samaritans', '116 123']],
  ['IL', ['101', 'ERAN', '1201']],
  ['IN', ['112', 'Tele-MANAS', '14416']],
  ['IT', ['112', 'Telefono Amico Italia', '02 2327 2327']],
  ['JP', ['119', 'Yorisoi Hotline', '0120-279-338']],
  ['KR', ['119', 'Suicide Prevention Hotline', '109']],
  ['MX', ['911', 'Línea de la Vida', '800 911 2000']],
  ['MY', ['999', 'Befrienders KL', '03-7627 2929']],
  ['NL', ['112', '113 Zelfmoordpreventie', '113']],
  ['NO', ['113', 'Mental Helse Hjelpetelefonen', '116 123']],
  ['NZ', ['111', 'Need to Talk?', '1737']],
  ['PL', ['112', 'Centrum Wsparcia', '800 70 2222']],
  ['PT', ['112', 'SNS 24', '808 24 24 24']],
  ['SE', ['112', 'Mind Självmordslinjen', '90101']],
  ['SG', ['995', 'Samaritans of Singapore', '1767']],
  ['US', ['911', '988 Suicide & Crisis Lifeline', '988']],
  ['ZA', ['112', 'SADAG Suicide Crisis Helpline', '0800 567 567']],
]);

export const helplineRegions: readonly string[] = [...REGIONS.keys()];

/** Who to call in an ISO 3166-1 region. It never guesses: a number that fails is worse than none. */
export function helpFor(regionCode: string | null): Help {
  const region = REGIONS.get(regionCode?.toUpperCase() ?? '');
  if (!region) return { emergency: null, helpline: null, directoryUrl: DIRECTORY_URL };

  const [emergency, name, number] = region;
  const helpline = { name, number, dial: number.replace(/\D/g, '') };
  return { emergency, helpline, directoryUrl: DIRECTORY_URL };
}
