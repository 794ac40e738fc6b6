import type { NavigatorScreenParams } from '@react-navigation/native';
import type { IsoDate, NamedDay, Reckoning } from './calendar';
import type { EventContent } from './event';
import type { NameGroup } from './naamgrahan';
import type { Bookmark, OccasionId, PrayerGroupId } from './prayer';
import type { GahId } from './times';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Agenda: undefined;
  Prayers: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `reckoning` is shown beside the user's own. */
  DayDetail: { date: IsoDate; reckoning?: Reckoning };
  Times: { date?: IsoDate; section?: 'choghadiya' } | undefined;
  CityPicker: undefined;
  Search: undefined;
  Festivals: undefined;
  FestivalDetail: { festivalId: string };
  RojDetail: { day: NamedDay };
  FireTemples: undefined;
  /** The daily prayers of the current Gah, or those that `bookmark` is in. */
  PrayNow: { bookmark: Bookmark } | undefined;
  DailyPrayerChoices: { gahId: GahId };
  PrayerGroup: { groupId: PrayerGroupId };
  PrayerReader: { prayerId: string; bookmark?: Bookmark };
  /** Edits `ownPrayerId`, or creates a prayer for `occasionId` or in place of `replacedPrayerId`. */
  PrayerEditor: { ownPrayerId?: string; occasionId?: OccasionId; replacedPrayerId?: string };
  MyEvents: undefined;
  /** `observanceId` is the row of a remembrance to open on. */
  EventDetail: { eventId: string; observanceId?: string };
  Ceremony: { eventId: string; observanceId: string };
  RemembranceStart: undefined;
  /** Edits `eventId`, or creates an event that starts from `initialValues`. `savedTitle` names the one just saved. */
  EventEditor: { eventId?: string; initialValues?: Partial<EventContent>; savedTitle?: string } | undefined;
  Naamgrahan: { group: NameGroup } | undefined;
  /** Edits `entryId`, or adds the person of the remembrance `eventId`, or adds a name to `group`. */
  NaamgrahanEditor: { entryId?: string; eventId?: string; group?: NameGroup };
  /** With parameters, it starts as the request for that Baj. */
  NaamgrahanShare: { eventId: string; observanceId: string } | undefined;
  Converter: undefined;
  Print: undefined;
  Timetable: undefined;
  Notifications: undefined;
  Account: undefined;
  Conflicts: undefined;
  Family: undefined;
  /** With `isInviting`, it leads on to Invitation. */
  SharingChecklist: { isInviting: boolean };
  Invitation: undefined;
  InvitationCode: undefined;
  FollowedList: { ownerId: string };
  Transfer: undefined;
  Trash: undefined;
  About: undefined;
  Privacy: undefined;
};

/** The name of a route that requires no parameters. */
export type ParameterlessRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name] ? Name : never;
}[keyof RootStackParamList];
