import type { Option } from '../../components/molecules/ChipGroup';
import { getReckoningName } from '../../features/calendar/parsiNames';
import type { Translator } from '../../i18n/translator';
import { RECKONINGS, type Reckoning } from '../../types/calendar';
import type { Settings } from '../../types/settings';

export const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const RECKONING_DESCRIPTIONS: Record<Reckoning, string> = {
  shenshai: 'Followed by most Parsis',
  kadmi: 'The year begins 30 days before Shenshai. Your own events keep their dates.',
  fasli: 'The year begins on 21 March. Your own events keep their dates.',
};

export function listReckoningOptions(t: Translator): Option<Reckoning>[] {
  return RECKONINGS.map(value => ({
    value,
    label: getReckoningName(value, t),
    description: RECKONING_DESCRIPTIONS[value],
  }));
}

export const MUKTAD_OPTIONS: Option<Settings['muktadDayCount']>[] = [
  { value: 10, label: '10 days', description: 'From Roj Ashtad to the last Gatha' },
  { value: 18, label: '18 days', description: 'From Roj Ashishvangh to Roj Amardad of the new year' },
];

export const NAME_SCRIPT_OPTIONS: Option<Settings['nameScript']>[] = [
  { value: 'english', label: 'English', description: 'Hormazd, Farvardin, Havan' },
  { value: 'gujarati', label: 'Gujarati', description: 'હોરમઝદ, ફરવરદીન, હાવન' },
];
