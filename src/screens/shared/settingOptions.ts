import type { Option } from '../../components/molecules/ChipGroup';
import { RECKONING_NAMES } from '../../data/names';
import type { Settings } from '../../types/settings';

export const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const RECKONING_OPTIONS: Option<Settings['reckoning']>[] = [
  { value: 'shenshai', label: RECKONING_NAMES.shenshai, description: 'Followed by most Parsis' },
  {
    value: 'kadmi',
    label: RECKONING_NAMES.kadmi,
    description: 'The year begins 30 days before Shenshai. Your own events keep their dates.',
  },
  {
    value: 'fasli',
    label: RECKONING_NAMES.fasli,
    description: 'The year begins on 21 March. Your own events keep their dates.',
  },
];

export const MUKTAD_OPTIONS: Option<Settings['muktadDayCount']>[] = [
  { value: 10, label: '10 days', description: 'From Roj Ashtad to the last Gatha' },
  { value: 18, label: '18 days', description: 'From Roj Ashishvangh to Roj Amardad of the new year' },
];

export const NAME_SCRIPT_OPTIONS: Option<Settings['nameScript']>[] = [
  { value: 'english', label: 'English', description: 'Hormazd, Farvardin, Havan' },
  { value: 'gujarati', label: 'Gujarati', description: 'હોરમઝદ, ફરવરદીન, હાવન' },
];
