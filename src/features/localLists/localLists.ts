// The user's own lists that stay on the phone and are in the backup. See "Local lists" in docs/stored-formats.md.
import { array, type ObjectSchema } from 'yup';
import { LIST_NAMES, type ListItems, type ListName, type LocalLists } from '../../types/localLists';
import { naamgrahanEntrySchema } from '../naamgrahan/naamgrahanSchema';
import { isDeepEqual } from '../objects';
import { dailyPrayerChoiceSchema, favouritePrayerSchema, ownPrayerSchema } from '../prayers/prayerSchemas';

export type ListItem = ListItems[ListName];
export type ItemDifference = { listName: ListName; phoneItem: ListItem; backupItem: ListItem };
export type MissingItem = { listName: ListName; missingItem: ListItem };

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

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/**
 * Lists the items of `backupItems` that `items` lacks. An item that was entered again has a new id, and stands for
 * only one backup item with the same content, because two people can have the same name.
 */
export function listMissingItems<Item extends { id: string }>(items: Item[], backupItems: Item[]): Item[] {
  const missingItemsById = indexById(backupItems);
  const newItems = items.filter(({ id }) => !missingItemsById.has(id));
  items.forEach(({ id }) => missingItemsById.delete(id));
  for (const item of newItems) {
    const match = [...missingItemsById.values()].find(backupItem =>
      isDeepEqual(item, { ...backupItem, id: item.id }),
    );
    if (match) {
      missingItemsById.delete(match.id);
    }
  }
  return [...missingItemsById.values()];
}

export function listAllMissingItems(lists: LocalLists, backupLists: LocalLists): MissingItem[] {
  return LIST_NAMES.flatMap(listName =>
    listMissingItems<ListItem>(lists[listName], backupLists[listName]).map(missingItem => ({
      listName,
      missingItem,
    })),
  );
}

/** Compares by identity, because two lists can hold one id. */
export function omitItems(lists: LocalLists, omittedItems: ListItem[]): LocalLists {
  return Object.fromEntries(
    LIST_NAMES.map(name => [name, lists[name].filter(item => !omittedItems.includes(item))]),
  ) as LocalLists;
}

/** Lists the items that both `lists` and `backupLists` have, with different content. */
export function listItemDifferences(lists: LocalLists, backupLists: LocalLists): ItemDifference[] {
  return LIST_NAMES.flatMap(listName => {
    const backupItemsById = indexById<ListItem>(backupLists[listName]);
    return lists[listName].flatMap(phoneItem => {
      const backupItem = backupItemsById.get(phoneItem.id);
      return backupItem && !isDeepEqual(phoneItem, backupItem) ? { listName, phoneItem, backupItem } : [];
    });
  });
}

/** Returns `items`, with the backup's version of those in `replacedIds`, followed by the missing items. */
export function mergeItems<Item extends { id: string }>(
  items: Item[],
  backupItems: Item[],
  replacedIds: string[],
): Item[] {
  const replacementsById = indexById(backupItems.filter(({ id }) => replacedIds.includes(id)));
  return [
    ...items.map(item => replacementsById.get(item.id) ?? item),
    ...listMissingItems(items, backupItems),
  ];
}
