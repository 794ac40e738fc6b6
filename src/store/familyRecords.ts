// The storage keys and formats of family sharing. Each key includes the id of the signed-in user.
import { array, boolean, mixed, object, string } from 'yup';
import { followerSchema } from '../features/family/familySchemas';
import {
  EMPTY_FAMILY_STATE,
  FAMILY_NOTICE_KINDS,
  sortLists,
  type FamilyChoices,
  type FamilyState,
  type FollowedEventChoice,
  type FollowedList,
} from '../features/family/familyState';
import { isPlainObject } from '../features/objects';
import { hasValidSharedFields } from './eventRecords';
import { encodeRecord, type RecordFormat, type RecordStorage } from './recordStorage';

const SERVER_DATA_KEY_PREFIX = 'family:';

/** Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_RECORD_LENGTH = 650_000;
const UNKNOWN_REVISION = -1;

const getAccountKeyPrefix = (userId: string) => `${SERVER_DATA_KEY_PREFIX}${userId}:`;
const getFollowersKey = (userId: string) => `${getAccountKeyPrefix(userId)}followers`;
const getListKeyPrefix = (userId: string) => `${getAccountKeyPrefix(userId)}list:`;
export const getChoicesKey = (userId: string) => `familyChoices:${userId}`;

function parseList(data: unknown): FollowedList {
  const list = data as FollowedList;
  const { ownerId, ownerName, revision, events } = list;
  const hasOwner = typeof ownerId === 'string' && typeof ownerName === 'string';
  if (!hasOwner || !Number.isInteger(revision) || !events.every(hasValidSharedFields)) {
    throw new TypeError(`the list of ownerId (${ownerId}) has a missing or invalid field`);
  }
  return list;
}

function isValidChoice({ reminders }: FollowedEventChoice): boolean {
  return reminders === undefined || reminders.leadTimes.every(Number.isInteger);
}

function isChoiceMap(value: unknown): value is FamilyChoices['eventChoices'] {
  return (
    isPlainObject(value) &&
    Object.values(value).every(choice => isPlainObject(choice) && isValidChoice(choice))
  );
}

const LIST_FORMAT: RecordFormat<FollowedList> = { migrations: [], parseData: parseList };

/** Stores only part of an oversized list, which the first sync after each launch then pulls again. */
function encodeList(list: FollowedList): string {
  const text = encodeRecord(list, LIST_FORMAT);
  if (text.length <= MAX_RECORD_LENGTH) {
    return text;
  }
  const events = list.events.slice(0, Math.floor(list.events.length / 2));
  return encodeList({ ...list, events, revision: UNKNOWN_REVISION });
}

// These schemas are built on use, because most launches have no such record.
const FOLLOWERS_FORMAT: RecordFormat<Pick<FamilyState, 'followers' | 'notices'>> = {
  migrations: [],
  parseData: data =>
    object({
      followers: array(followerSchema).required(),
      notices: array(
        object({
          kind: string().oneOf(FAMILY_NOTICE_KINDS).required(),
          userId: string().required(),
          name: string().required(),
        }),
      ).required(),
    })
      .required()
      .validateSync(data, { strict: true }),
};

const CHOICES_FORMAT: RecordFormat<FamilyChoices> = {
  migrations: [],
  parseData: data =>
    object({
      displayName: string().defined(),
      sharesNewEvents: boolean().nullable().defined(),
      announcedFollowerIds: array(string().required()).required(),
      eventChoices: mixed(isChoiceMap).required(),
    })
      .required()
      .validateSync(data, { strict: true }),
};

/** Reads the state of `userId`, and removes the lists and followers of every other account. */
export async function readFamilyState(storage: RecordStorage, userId: string | null): Promise<FamilyState> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(SERVER_DATA_KEY_PREFIX));
  const staleKeys = keys.filter(key => userId === null || !key.startsWith(getAccountKeyPrefix(userId)));
  await storage.applyRepairs(Object.fromEntries(staleKeys.map(key => [key, null])));
  if (userId === null) {
    return EMPTY_FAMILY_STATE;
  }
  const listKeys = keys.filter(key => key.startsWith(getListKeyPrefix(userId)));
  const [lists, [followersRecord], [choices = EMPTY_FAMILY_STATE.choices]] = await Promise.all([
    storage.readRecords(listKeys, LIST_FORMAT),
    storage.readRecords([getFollowersKey(userId)], FOLLOWERS_FORMAT),
    storage.readRecords([getChoicesKey(userId)], CHOICES_FORMAT),
  ]);
  return { ...EMPTY_FAMILY_STATE, ...followersRecord, lists: sortLists(lists), choices };
}

/** Writes the parts of `state` that differ from `previousState`. A list is removed after its notice is stored. */
export async function writeFamilyState(
  storage: RecordStorage,
  userId: string,
  { state, previousState }: { state: FamilyState; previousState: FamilyState },
): Promise<void> {
  const { lists, followers, notices, choices } = state;
  const getListKey = ({ ownerId }: FollowedList) => getListKeyPrefix(userId) + ownerId;
  const changedLists = lists.filter(list => !previousState.lists.includes(list));
  const entries = changedLists.map(list => [getListKey(list), encodeList(list)]);
  if (followers !== previousState.followers || notices !== previousState.notices) {
    entries.push([getFollowersKey(userId), encodeRecord({ followers, notices }, FOLLOWERS_FORMAT)]);
  }
  if (choices !== previousState.choices) {
    entries.push([getChoicesKey(userId), encodeRecord(choices, CHOICES_FORMAT)]);
  }
  if (entries.length > 0) {
    await storage.setMany(Object.fromEntries(entries));
  }
  const listKeys = lists.map(getListKey);
  const removedKeys = previousState.lists.map(getListKey).filter(key => !listKeys.includes(key));
  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
  }
}
