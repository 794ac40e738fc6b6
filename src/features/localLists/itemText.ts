import type { Translator } from '../../i18n/translator';
import type { ListItems, ListName } from '../../types/localLists';
import type { OwnPrayer } from '../../types/prayer';
import { formatGahTitle } from '../calendar/parsiNames';
import { formatRecitedName } from '../naamgrahan/naamgrahanText';
import { resolvePrayerId } from '../prayers/ownPrayers';
import { describePrayer } from '../prayers/prayerCatalog';
import { joinDetails } from '../text';
import type { ItemDifference } from './localLists';

type TextContext = { ownPrayers: OwnPrayer[]; t: Translator };
type ItemText = { title: string; lines: string[] };

function getPrayerTitle(prayerId: string, { ownPrayers, t }: TextContext): string {
  const prayer = resolvePrayerId(prayerId, ownPrayers);
  return prayer ? describePrayer(prayer, t).title : '';
}

const ITEM_FORMATTERS: { [Name in ListName]: (item: ListItems[Name], context: TextContext) => ItemText } = {
  naamgrahan: (entry, { t }) => ({
    title: formatRecitedName(entry, t),
    lines: [t(entry.isLiving ? 'naamgrahan.groups.living' : 'naamgrahan.groups.departed')],
  }),
  ownPrayers: ({ title, occasionId, text }, { t }) => ({
    title,
    lines: [
      t(occasionId ? `prayers.groups.${occasionId}` : 'prayers.editor.noOccasion'),
      ...text.split('\n'),
    ],
  }),
  favouritePrayers: ({ prayerId }, context) => ({ title: getPrayerTitle(prayerId, context), lines: [] }),
  dailyPrayerChoices: ({ prayerId, gahId, isIncluded }, context) => ({
    title: joinDetails(getPrayerTitle(prayerId, context), formatGahTitle(gahId, context.t)),
    lines: [context.t(isIncluded ? 'settings.on' : 'settings.off')],
  }),
};

export function describeItem<Name extends ListName>(
  listName: Name,
  item: ListItems[Name],
  context: TextContext,
): ItemText {
  return ITEM_FORMATTERS[listName](item, context);
}

function formatVersion({ title, lines }: ItemText, otherVersion: ItemText): string {
  return [title, ...lines.filter(line => !otherVersion.lines.includes(line))].join('\n');
}

/** Returns the title of each version, followed by the lines that the other version lacks. */
export function formatItemDifference(
  { listName, phoneItem, backupItem }: ItemDifference,
  context: TextContext,
): { phoneText: string; backupText: string } {
  const phoneVersion = describeItem(listName, phoneItem, context);
  const backupVersion = describeItem(listName, backupItem, context);
  return {
    phoneText: formatVersion(phoneVersion, backupVersion),
    backupText: formatVersion(backupVersion, phoneVersion),
  };
}
