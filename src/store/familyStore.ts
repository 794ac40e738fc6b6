import { createStore } from 'zustand/vanilla';
import {
  EMPTY_FAMILY_STATE,
  type FamilyChoices,
  type FamilyNotice,
  type FamilyState,
  type FollowedEventChoice,
} from '../features/family/familyState';
import { getCurrentOwnerId } from '../features/sync/replica';
import type { EventStore } from './eventStore';
import { getChoicesKey, readFamilyState, writeFamilyState } from './familyRecords';
import type { RecordStorage } from './recordStorage';
import { createWriteQueue } from './writeQueue';

export type FamilyStore = ReturnType<typeof createFamilyStore>;

/** Holds the signed-in user's followed lists, followers and choices. A change is published after its write. */
export function createFamilyStore(storage: RecordStorage, eventStore: EventStore) {
  const { setState, ...store } = createStore(() => EMPTY_FAMILY_STATE);
  const enqueueWrite = createWriteQueue();
  const getUserId = () => getCurrentOwnerId(eventStore.getState());
  let loadedUserId: string | null | undefined;

  async function loadCurrentUser(): Promise<void> {
    const userId = getUserId();
    if (userId !== loadedUserId) {
      // A failed read must not leave the previous user's lists visible.
      loadedUserId = undefined;
      setState(EMPTY_FAMILY_STATE);
      setState(await readFamilyState(storage, userId));
      loadedUserId = userId;
    }
  }

  /** Commits the result of `applyChange`, unless `userId` is no longer signed in. */
  function commitForUser(
    userId: string | null,
    applyChange: (state: FamilyState) => FamilyState,
  ): Promise<void> {
    return enqueueWrite(async () => {
      await loadCurrentUser();
      if (userId !== null && userId === loadedUserId) {
        const previousState = store.getState();
        const state = applyChange(previousState);
        await writeFamilyState(storage, userId, { state, previousState });
        setState(state);
      }
    });
  }

  function commitChoices(buildChange: (choices: FamilyChoices) => Partial<FamilyChoices>): Promise<void> {
    return commitForUser(getUserId(), state => ({
      ...state,
      choices: { ...state.choices, ...buildChange(state.choices) },
    }));
  }

  return {
    ...store,
    /** Call it after `eventStore` has loaded, and after each sign-in and sign-out. */
    loadState: () => enqueueWrite(loadCurrentUser),
    commitForUser,
    updateChoices: (change: Partial<FamilyChoices>) => commitChoices(() => change),
    updateEventChoice: (eventId: string, change: FollowedEventChoice) =>
      commitChoices(({ eventChoices }) => ({
        eventChoices: { ...eventChoices, [eventId]: { ...eventChoices[eventId], ...change } },
      })),
    dismissNotices: (shownNotices: FamilyNotice[]) =>
      commitForUser(getUserId(), state => ({
        ...state,
        notices: state.notices.filter(notice => !shownNotices.includes(notice)),
      })),
    eraseChoices: () =>
      enqueueWrite(async () => {
        const userId = getUserId();
        if (userId !== null) {
          await storage.removeMany([getChoicesKey(userId)]);
        }
      }),
  };
}
