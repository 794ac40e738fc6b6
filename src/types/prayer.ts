import type { ParsiDate } from './calendar';
import type { GahId } from './times';

export const PRAYER_SCRIPTS = ['roman', 'plainRoman', 'gujarati'] as const;
export type PrayerScript = (typeof PRAYER_SCRIPTS)[number];

/** In display order. */
export const OCCASION_IDS = [
  'waking',
  'bath',
  'meals',
  'travel',
  'work',
  'illness',
  'protection',
  'marriage',
  'lamp',
  'sleep',
  'departed',
] as const;
export type OccasionId = (typeof OCCASION_IDS)[number];

/** The sections of the prayer book, in display order. */
export const SECTION_IDS = [
  'everyday',
  'gahs',
  'niyayeshes',
  'yashts',
  'nirangs',
  'namaskars',
  'muktad',
  'rojInvocations',
] as const;
export type SectionId = (typeof SECTION_IDS)[number];

/** `own` is the group of the user's own prayers. */
export type PrayerGroupId = OccasionId | SectionId | 'own';

/** Names a message under `prayers.instructions`. */
type InstructionId =
  | 'tieFrontKnots'
  | 'tieBackKnots'
  | 'retieKusti'
  | 'eatInSilence'
  | 'undress'
  | 'batheInSilence'
  | 'tieKustiAfterBath'
  | 'bowAtNemase'
  | 'bowAtEveryNemase'
  | 'bowAtNemo'
  | 'bowAtEveryNemo'
  | 'bowToSun'
  | 'faceSouth'
  | 'turnBack'
  | 'startFacingEast'
  | 'startFacingWest'
  | 'turnToNextDirection'
  | 'faceFirstDirection'
  | 'atAtashBehram'
  | 'atAtashAdaran'
  | 'atDadgah'
  | 'afterFireGrades';

/** A line that names the Roj, the Mah or the Gah of the recitation. */
export type SlotLine = { prefix: string; slot: 'roj' | 'mah' | 'gah'; suffix: string };

/** Recited words, in Roman script with long a (ā) and nasal a (ã) marked. */
export type Verse = { kind: 'verse'; isUndertone?: true; lines: (string | SlotLine)[] };

export type Passage =
  | Verse
  | { kind: 'instruction'; id: InstructionId }
  /** Another whole text, which is recited `count` times under its own title. */
  | { kind: 'reference'; textId: string; count: number }
  | { kind: 'repetition'; count: number; passages: Passage[] }
  | { kind: 'gahVariants'; variants: GahVariant[] }
  /** The slot for the names of the living family. */
  | { kind: 'names' };

export type GahVariant = { gahIds: GahId[]; passages: Passage[] };

/** What the index states about a prayer, with or without a text. */
export type PrayerFacts = {
  searchAliases?: readonly string[];
  /** The Roj and the Gatha days on which it is customary. */
  rojIndexes?: readonly number[];
  gathaIndexes?: readonly number[];
  /** The only Gahs in which it is said. */
  gahIds?: readonly GahId[];
};

/** A text that the user entered. */
export type OwnPrayer = {
  id: string;
  title: string;
  text: string;
  occasionId: OccasionId | null;
  /** The omitted prayer for which this text is shown. */
  replacedPrayerId: string | null;
};

/** The user's decision to add a prayer to the daily prayers of a Gah, or to leave it out. */
export type DailyPrayerChoice = {
  id: string;
  gahId: GahId;
  prayerId: string;
  isIncluded: boolean;
};

export type FavouritePrayer = { id: string; prayerId: string };

/** The day and the Gah in which a recitation began. */
export type PrayerPeriod = {
  parsiDate: ParsiDate;
  /** Null on a polar day, unless the user chose a Gah. */
  gahId: GahId | null;
  endMs: number;
};

/** The position at which the user left a reading. */
export type Bookmark = {
  /** The id of a prayer, or `daily:<gahId>` for the daily prayers. */
  readingId: string;
  period: PrayerPeriod;
  rowKey: string;
  /** From 0 to 1, which means that the reading is finished. */
  progress: number;
};
