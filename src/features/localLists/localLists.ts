// The user's own lists that stay on the phone and are in the backup. See "Local lists" in docs/stored-formats.md.
import { array, type ObjectSchema } from 'yup';
import type { ListItems, ListName, LocalLists } from '../../types/localLists';
import { naamgrahanEntrySchema } from '../naamgrahan/naamgrahanSchema';
import { isDeepEqual } from '../objects';
import { dailyPrayerChoiceSchema, favouritePrayerSchema, ownPrayerSchema } from '../prayers/prayerSchemas';

const ITEM_SCHEMAS: { [Name in ListName]: ObjectSchema<ListItems[Name]> } = {
  naamgrahan: naamgrahanEntrySchema,
  ownPrayers: ownPrayerSchema,
  favouritePrayers: favouritePrayerSchema,
  dailyPrayerChoices: dailyPrayerChoiceSchema,
};

/** Throws a yup ValidationError when `input` is not a valid list. */
export function validateList<Name extends ListName>(name: Name, input: unknown): LocalLists[Name] {
  return array(ITEM_SCHEMAS[name].required())
    .required()
    .validateSync(input, { strict: true }) as LocalLists[Name];
}

/** Like `validateList`, but also drops unknown fields. That is slower, so it is only for a file. */
export function parseList<Name extends ListName>(name: Name, input: unknown): LocalLists[Name] {
  return validateList(name, input).map(item =>
    ITEM_SCHEMAS[name].cast(item, { stripUnknown: true }),
  ) as LocalLists[Name];
}

/** Lists the items of `backupItems` whose id and whose content are both absent from `items`. */
export function listMissingItems<Item extends { id: string }>(items: Item[], backupItems: Item[]): Item[] {
  const backupItemsById = new Map(backupItems.map(item => [item.id, item]));
  return [...backupItemsById.values()].filter(
    backupItem =>
      !items.some(item => item.id === backupItem.id || isDeepEqual(item, { ...backupItem, id: item.id })),
  );
}
