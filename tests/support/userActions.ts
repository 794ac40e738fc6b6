// The edits of the sync model. Each one declares what its user means to keep and to discard.
import assert from 'node:assert/strict';
import { buildSampleEvents } from '../../dev/sampleEvents';
import { getEventContent } from '../../src/features/sync/eventContent';
import { findRecord } from '../../src/features/sync/replica';

/** Both accounts use the same ids, as they do after importing the same file. */
const EVENTS = buildSampleEvents(3);

export function selectItem(items, index) {
  return items[index % items.length];
}

/** Lists the versions in the calendar of `phone` that have the id of one of `events`. */
function listCurrentVersions(phone, events) {
  return phone.getState().events.filter(current => events.some(({ id }) => id === current.id));
}

function isMissing(phone, event) {
  return listCurrentVersions(phone, [event]).length === 0;
}

/**
 * Each returns undefined when it has nothing to act on. `added` versions arrive without a choice to keep them,
 * `overwritten` ones are edited, and `trashed` ones must reach the trash.
 */
const ACTION_BUILDERS = {
  saveEvent({ ledger }, phone, { itemIndex }) {
    const event = ledger.createVersion(selectItem(EVENTS, itemIndex));
    return {
      kept: [event],
      overwritten: listCurrentVersions(phone, [event]),
      commit: () => phone.saveEvent(event),
    };
  },
  deleteEvents(_, phone, { itemIndex, itemCount }) {
    const { events } = phone.getState();
    const trashed = events.slice(itemIndex % events.length).slice(0, itemCount);
    return { trashed, commit: () => phone.eventStore.deleteEvents(trashed.map(({ id }) => id)) };
  },
  undoDeletion(_, phone) {
    const entry = phone.getState().trashEntries.findLast(({ cause }) => cause === 'deleted');
    return (
      entry && {
        kept: isMissing(phone, entry.content) ? [entry.content] : [],
        commit: () => phone.eventStore.undoDeletion([entry.content.id]),
      }
    );
  },
  restoreTrashEntry(_, phone, { itemIndex }) {
    const entry = selectItem(phone.getState().trashEntries, itemIndex);
    return (
      entry && {
        kept: [entry.content],
        trashed: listCurrentVersions(phone, [entry.content]),
        commit: () => phone.eventStore.restoreTrashEntries([entry.id]),
      }
    );
  },
  keepResurrectedEvent(_, phone, { itemIndex }) {
    const event = selectItem(phone.getState().resurrectedEvents, itemIndex);
    return event && { kept: [event], commit: () => phone.eventStore.keepResurrectedEvent(event.id) };
  },
  resolveConflict(_, phone, { itemIndex, choice }) {
    const copy = selectItem(phone.getState().conflictCopies, itemIndex);
    if (!copy) {
      return undefined;
    }
    const currentVersions = listCurrentVersions(phone, [{ id: copy.originalEventId }]);
    const intents = {
      useCopy: { kept: [copy], overwritten: [copy], trashed: currentVersions },
      keepBoth: { kept: [copy, ...currentVersions], overwritten: [copy] },
      dismiss: { kept: currentVersions, trashed: [copy] },
    };
    return { ...intents[choice], commit: () => phone.eventStore.resolveConflict(copy.id, choice) };
  },
  importFile({ ledger }, phone) {
    const isUntouchedImport = phone.getState().session === null;
    const events = EVENTS.map(event => ledger.createVersion(event, { isUntouchedImport }));
    const added = events.filter(event => isMissing(phone, event));
    return {
      added,
      kept: isUntouchedImport ? [] : added,
      commit: () => phone.eventStore.importEvents(events),
    };
  },
  restoreBackup({ backedUpStates }, phone, { itemIndex, itemCount }) {
    const state = selectItem(backedUpStates, itemIndex);
    if (!state) {
      return undefined;
    }
    const events = state.events.map(getEventContent);
    const conflictCopies = state.conflictCopies.map(copy => ({
      ...getEventContent(copy),
      originalEventId: copy.originalEventId,
    }));
    const chosenEvents = events.slice(0, itemCount);
    return {
      added: conflictCopies,
      kept: events.filter(event => chosenEvents.includes(event) || isMissing(phone, event)),
      trashed: listCurrentVersions(phone, chosenEvents),
      commit: () =>
        phone.eventStore.restoreBackup({ events, conflictCopies }, new Set(chosenEvents.map(({ id }) => id))),
    };
  },
};

function assertRecoverable(phone, { title }) {
  const { events, trashEntries } = phone.getState();
  const versions = [...events, ...trashEntries.map(({ content }) => content)];
  assert(
    versions.some(version => version.title === title),
    `${title} must be in the calendar or the trash`,
  );
}

export async function runUserAction(model, phone, step) {
  const action = ACTION_BUILDERS[step.type](model, phone, step);
  if (!action) {
    return;
  }
  const { added = [], kept = [], overwritten = [], trashed = [], commit } = action;
  const { ledger, phones, actionCounts } = model;
  const state = phone.getState();
  [...overwritten, ...trashed].forEach(({ id }) =>
    ledger.overruleClaims(findRecord(state, id), phones.indexOf(phone)),
  );
  [...added, ...kept].forEach(version => ledger.allowVersionInAccount(version, state.session?.email));
  kept.forEach(version => ledger.addClaim(version, phones.indexOf(phone)));
  await commit();
  trashed.forEach(version => assertRecoverable(phone, version));
  const actionName = step.choice ?? step.type;
  actionCounts[actionName] = (actionCounts[actionName] ?? 0) + 1;
}
