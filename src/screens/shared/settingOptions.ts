import type { Option } from '../../components/molecules/ChipGroup';
import { getReckoningName } from '../../features/calendar/parsiNames';
import type { Translator } from '../../i18n/translator';
import { NAME_SCRIPTS, RECKONINGS, type Reckoning } from '../../types/calendar';
import { LANGUAGE_NAMES, LANGUAGES } from '../../types/language';
import { PRAYER_SCRIPTS, type PrayerScript } from '../../types/prayer';
import type { Settings } from '../../types/settings';

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function listThemeOptions(t: Translator): Option<Settings['theme']>[] {
  return [
    {
      value: 'system',
      label: t('settings.themes.system'),
      description: t('settings.systemThemeDescription'),
    },
    { value: 'light', label: t('settings.themes.light') },
    { value: 'dark', label: t('settings.themes.dark') },
  ];
}

export function listReckoningOptions(t: Translator): Option<Reckoning>[] {
  return RECKONINGS.map(value => ({
    value,
    label: getReckoningName(value, t),
    description: t(`settings.reckoningDescriptions.${value}`),
  }));
}

export function listMuktadOptions(t: Translator): Option<Settings['muktadDayCount']>[] {
  const formatDays = (count: number) => t('dates.duration.days', { count });
  return [
    { value: 10, label: formatDays(10), description: t('settings.muktadDescriptions.tenDays') },
    { value: 18, label: formatDays(18), description: t('settings.muktadDescriptions.eighteenDays') },
  ];
}

export function listNameScriptOptions(t: Translator): Option<Settings['nameScript']>[] {
  return NAME_SCRIPTS.map(value => ({
    value,
    label: t(`settings.nameScripts.${value}`),
    description: t(`settings.nameScriptExamples.${value}`),
  }));
}

export function listPrayerScriptOptions(t: Translator): Option<PrayerScript>[] {
  return PRAYER_SCRIPTS.map(value => ({
    value,
    label: t(`prayers.scripts.${value}`),
    description: t(`prayers.scriptSamples.${value}`),
  }));
}
