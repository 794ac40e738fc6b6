import { GATHA_IDS, ROJ_IDS } from '../../data/dayIds';
import type { Translator } from '../../i18n/translator';
import type { NamedDay } from '../../types/calendar';
import { getItemAt } from '../collections';

type DayMeaning = {
  /** Null for the Fasli leap day. */
  avestanName: string | null;
  /** Null for a Gatha day. */
  yazad: string | null;
  meaning: string;
  significance: string;
};

function getRojMeaning(rojIndex: number, t: Translator): DayMeaning {
  const id = getItemAt(ROJ_IDS, rojIndex - 1);
  return {
    avestanName: t(`meanings.roj.${id}.avestanName`),
    yazad: t(`meanings.roj.${id}.yazad`),
    meaning: t(`meanings.roj.${id}.meaning`),
    significance: t(`meanings.roj.${id}.significance`),
  };
}

function getGathaMeaning(gathaIndex: number, t: Translator): DayMeaning {
  const id = getItemAt(GATHA_IDS, gathaIndex - 1);
  return {
    avestanName: id === 'avardadSalGah' ? null : t(`meanings.gatha.${id}.avestanName`),
    yazad: null,
    meaning: t(`meanings.gatha.${id}.meaning`),
    significance: t(`meanings.gatha.${id}.significance`),
  };
}

export function getDayMeaning(day: NamedDay, t: Translator): DayMeaning {
  return day.kind === 'roj' ? getRojMeaning(day.rojIndex, t) : getGathaMeaning(day.gathaIndex, t);
}
