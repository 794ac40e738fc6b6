// The user's own lists that stay on the phone and are in the backup. See "Local lists" in docs/stored-formats.md.
import { array, type ObjectSchema } from 'yup';
import type { ListItems, ListName, LocalLists } from '../../types/localLists';
import { naamgrahanEntrySchema } from '../naamgrahan/naamgrahanSchema';
import { isDeepEqual } from '../objects';

const ITEM_SCHEMAS: { [Name in ListName]: ObjectSchema<ListItems[Name]> } = {
  naamgrahan: naamgrahanEntrySchema,
};

/** Drops unknown fields. Throws a yup ValidationError when `input` is not a valid list. */
export function parseList<Name extends ListName>(name: Name, input: unknown): LocalLists[Name] {
  const schema = array(ITEM_SCHEMAS[name].required()).required();
  return schema.cast(schema.validateSync(input, { strict: true }), {
    stripUnknown: true,
  }) as LocalLists[Name];
}

/** Lists the items of `backupItems` whose id and whose content are both absent from `items`. */
export function listMissingItems<Item extends { id: string }>(items: Item[], backupItems: Item[]): Item[] {
  const backupItemsById = new Map(backupItems.map(item => [item.id, item]));
  return [...backupItemsById.values()].filter(
    backupItem =>
      !items.some(item => item.id === backupItem.id || isDeepEqual(item, { ...backupItem, id: item.id })),
  );
}
