import { validateList } from '../features/localLists/localLists';
import { LIST_NAMES, type ListItems, type ListName, type LocalLists } from '../types/localLists';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';

type ListStore<Name extends ListName> = PersistedStore<{ items: ListItems[Name][] }>;
export type ListStores = { [Name in ListName]: ListStore<Name> };

function createListStore<Name extends ListName>(storage: RecordStorage, name: Name): ListStore<Name> {
  return createPersistedStore<{ items: ListItems[Name][] }>(storage, {
    key: name,
    format: {
      migrations: [],
      parseData: data => ({ items: validateList(name, (data as { items: unknown }).items) }),
    },
    initialState: { items: [] },
  });
}

/** Creates one store for each local list. */
export function createListStores(storage: RecordStorage): ListStores {
  return Object.fromEntries(LIST_NAMES.map(name => [name, createListStore(storage, name)])) as ListStores;
}

export function getLocalLists(listStores: ListStores): LocalLists {
  return Object.fromEntries(LIST_NAMES.map(name => [name, listStores[name].getState().items])) as LocalLists;
}
