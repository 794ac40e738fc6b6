import type { Translator } from '../../i18n/translator';
import type { NaamgrahanEntry, NameGroup, TitledName } from '../../types/naamgrahan';

export function listGroupEntries(entries: NaamgrahanEntry[], group: NameGroup): NaamgrahanEntry[] {
  return entries.filter(({ isLiving }) => isLiving === (group === 'living'));
}

function formatTitledName({ title, name }: TitledName, t: Translator): string {
  return t('naamgrahan.titledName', { title: t(`naamgrahan.titles.${title}`), name });
}

/** Returns "Osti Freny" for a living person, and "Osti Freny, Ervad Homi" for a departed one. */
export function formatRecitedName(entry: NaamgrahanEntry, t: Translator): string {
  const person = formatTitledName(entry, t);
  if (entry.isLiving) {
    return person;
  }
  const relative = entry.relative ? formatTitledName(entry.relative, t) : t('naamgrahan.unknownRelative');
  return t('naamgrahan.departedName', { person, relative });
}
