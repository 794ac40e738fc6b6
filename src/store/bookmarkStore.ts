import { array, mixed, number, object, string } from 'yup';
import { isPlainObject } from '../features/objects';
import type { ParsiDate } from '../types/calendar';
import type { Bookmark } from '../types/prayer';
import { GAH_IDS } from '../types/times';
import { createPersistedStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';

const MAX_BOOKMARK_COUNT = 16;

function parseBookmarks(data: unknown): { bookmarks: Bookmark[] } {
  const bookmarkSchema = object({
    readingId: string().required(),
    period: object({
      parsiDate: mixed<ParsiDate>().required().test(isPlainObject),
      gahId: string().oneOf(GAH_IDS).nullable().defined(),
      endMs: number().required(),
    }).required(),
    rowKey: string().required(),
    progress: number().min(0).max(1).required(),
  });
  return object({ bookmarks: array(bookmarkSchema).required() })
    .required()
    .validateSync(data, { strict: true });
}

/** Holds one bookmark for each recent reading, the latest first. */
export function createBookmarkStore(storage: RecordStorage) {
  const { updateState, ...store } = createPersistedStore(storage, {
    key: 'bookmarks',
    format: { migrations: [], parseData: parseBookmarks },
    initialState: { bookmarks: [] },
  });
  return {
    ...store,
    saveBookmark: (bookmark: Bookmark) =>
      updateState(({ bookmarks }) => {
        const otherBookmarks = bookmarks.filter(({ readingId }) => readingId !== bookmark.readingId);
        return { bookmarks: [bookmark, ...otherBookmarks].slice(0, MAX_BOOKMARK_COUNT) };
      }),
  };
}
