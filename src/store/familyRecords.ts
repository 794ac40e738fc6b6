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
import { joinListParts, LIST_PART_FORMAT, splitList } from './followedListParts';
import { encodeRecord, type RecordFormat, type RecordStorage } from './recordStorage';

const SERVER_DATA_KEY_PREFIX = 'family:';

const getAccountKeyPrefix = (userId: string) => `${SERVER_DATA_KEY_PREFIX}${userId}:`;
const getFollowersKey = (userId: string) => `${getAccountKeyPrefix(userId)}followers`;
const getListKeyPrefix = (userId: string) => `${getAccountKeyPrefix(userId)}list:`;
const getPartKeyPrefix = (userId: string, { ownerId }: FollowedList) =>
  `${getListKeyPrefix(userId)}${ownerId}:`;
export const getChoicesKey = (userId: string) => `familyChoices:${userId}`;

function isValidChoice({ reminders }: FollowedEventChoice): boolean {
  return reminders === undefined || reminders.leadTimes.every(Number.isInteger);
}

function isChoiceMap(value: unknown): value is FamilyChoices['eventChoices'] {
  return (
    isPlainObject(value) &&
    Object.values(value).every(choice => isPlainObject(choice) && isValidChoice(choice))
  );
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
  const [listParts, [followersRecord], [choices = EMPTY_FAMILY_STATE.choices]] = await Promise.all([
    storage.readRecords(listKeys, LIST_PART_FORMAT),
    storage.readRecords([getFollowersKey(userId)], FOLLOWERS_FORMAT),
    storage.readRecords([getChoicesKey(userId)], CHOICES_FORMAT),
  ]);
  return { ...EMPTY_FAMILY_STATE, ...followersRecord, lists: sortLists(joinListParts(listParts)), choices };
}

function encodeList(userId: string, list: FollowedList): [string, string][] {
  return splitList(list).map(part => [
    getPartKeyPrefix(userId, list) + part.index,
    encodeRecord(part, LIST_PART_FORMAT),
  ]);
}

/** Writes the records of `state` that differ from `previousState`. A list is removed after its notice is stored. */
export async function writeFamilyState(
  storage: RecordStorage,
  userId: string,
  { state, previousState }: { state: FamilyState; previousState: FamilyState },
): Promise<void> {
  const { lists, followers, notices, choices } = state;
  const changedLists = lists.filter(list => !previousState.lists.includes(list));
  const entries = Object.fromEntries(changedLists.flatMap(list => encodeList(userId, list)));
  if (followers !== previousState.followers || notices !== previousState.notices) {
    entries[getFollowersKey(userId)] = encodeRecord({ followers, notices }, FOLLOWERS_FORMAT);
  }
  if (choices !== previousState.choices) {
    entries[getChoicesKey(userId)] = encodeRecord(choices, CHOICES_FORMAT);
  }
  if (Object.keys(entries).length > 0) {
    await storage.setMany(entries);
  }
  const stalePrefixes = previousState.lists
    .filter(list => !lists.includes(list))
    .map(list => getPartKeyPrefix(userId, list));
  if (stalePrefixes.length > 0) {
    const isStaleKey = (key: string) =>
      !(key in entries) && stalePrefixes.some(prefix => key.startsWith(prefix));
    await storage.removeMany((await storage.getAllKeys()).filter(isStaleKey));
  }
}
