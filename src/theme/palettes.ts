import type { Mood } from '../rules/records/entry';
import type { Profile } from '../rules/records/profile';
import type { PartOfDay } from '../rules/time';

export interface Colors {
  page: string;
  card: string;
  /** Wells, tracks and empty tiles. */
  sunken: string;
  hairline: string;
  /** The edge of a control. */
  outline: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  accentSoft: string;
  /** Today's tile. For shapes only; `amberText` is its partner for words. */
  amber: string;
  amberText: string;
  amberSoft: string;
  danger: string;
  dangerSoft: string;
}

export interface Palette {
  label: string;
  dark: boolean;
  colors: Colors;
  /** The top of the page's gradient. */
  glow: Record<PartOfDay, string>;
  moods: Record<Mood, string>;
}

export type PaletteName = Exclude<Profile['theme'], 'system'>;

const light: Palette = {
  label: 'Light',
  dark: false,
  colors: {
    page: '#F3EADE',
    card: '#FFFCF6',
    sunken: '#EADFCF',
    hairline: '#E4D8C7',
    outline: '#8C7D6C',
    text: '#29201A',
    muted: '#665849',
    accent: '#1E4B3C',
    onAccent: '#FCF8F0',
    accentSoft: '#E0E8DB',
    amber: '#D08A22',
    amberText: '#82520C',
    amberSoft: '#F8E7C6',
    danger: '#9F3222',
    dangerSoft: '#F9E3DC',
  },
  glow: { morning: '#FAE6C6', afternoon: '#F0ECD6', evening: '#F4DECF', night: '#E4E0E2' },
  moods: { 1: '#5E6488', 2: '#7C9AAE', 3: '#B5AC8E', 4: '#6F9F6C', 5: '#DDA233' },
};

const dark: Palette = {
  label: 'Dark',
  dark: true,
  colors: {
    page: '#181411',
    card: '#25201B',
    sunken: '#332C25',
    hairline: '#39312A',
    outline: '#887B6C',
    text: '#F2EADF',
    muted: '#B7AA9A',
    accent: '#9CC4A6',
    onAccent: '#12211A',
    accentSoft: '#29362D',
    amber: '#E6A94B',
    amberText: '#ECBB6E',
    amberSoft: '#3E3018',
    danger: '#F2A091',
    dangerSoft: '#42241E',
  },
  glow: { morning: '#2D2315', afternoon: '#202318', evening: '#2D1D18', night: '#191A25' },
  moods: { 1: '#7278A3', 2: '#7FA2B8', 3: '#A9A184', 4: '#86B882', 5: '#EDB950' },
};

const natural = (label: string, colors: Partial<Colors>, glow: Palette['glow']): Palette => ({
  ...light,
  label,
  colors: { ...light.colors, ...colors },
  glow,
});

export const palettes: Record<PaletteName, Palette> = {
  light,
  dark,
  olive: natural(
    'Olive',
    {
      page: '#EAEAD6',
      card: '#FBFBF1',
      sunken: '#DFE0C6',
      hairline: '#D9DAC0',
      outline: '#7D8062',
      text: '#23261A',
      muted: '#585C43',
      accent: '#4A5820',
      accentSoft: '#E4EAC8',
    },
    { morning: '#F3EAC4', afternoon: '#E3EAC9', evening: '#ECDFC6', night: '#DBE1D8' },
  ),
  aegean: natural(
    'Aegean',
    {
      page: '#E7EEF0',
      card: '#FBFDFD',
      sunken: '#D9E4E8',
      hairline: '#D3DFE4',
      outline: '#6F838E',
      text: '#16242E',
      muted: '#4A5E6A',
      accent: '#174E74',
      accentSoft: '#D9E9F3',
    },
    { morning: '#F2ECDB', afternoon: '#D7EAF1', evening: '#ECE1E0', night: '#D9DFEE' },
  ),
  terracotta: natural(
    'Terracotta',
    {
      page: '#F5E4D8',
      card: '#FFFAF5',
      sunken: '#EFD9C9',
      hairline: '#EAD2C1',
      outline: '#977665',
      text: '#301D16',
      muted: '#6E5143',
      accent: '#91401F',
      accentSoft: '#F8E0D0',
      danger: '#9C2438',
      dangerSoft: '#FADFE0',
    },
    { morning: '#FBE3C4', afternoon: '#F7E2CD', evening: '#F5D7C9', night: '#E9DADC' },
  ),
};
