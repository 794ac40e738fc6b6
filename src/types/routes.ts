import type { NavigatorScreenParams } from '@react-navigation/native';
import type { IsoDate, NamedDay, Reckoning } from './calendar';
import type { EventContent } from './event';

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
  /** The daily prayers of the current Gah. */
  PrayNow: undefined;
  PrayerReader: { prayerId: string };
  MyEvents: undefined;
  EventDetail: { eventId: string };
  /** Edits `eventId`, or creates an event that starts from `initialValues`. `savedTitle` names the one just saved. */
  EventEditor: { eventId?: string; initialValues?: Partial<EventContent>; savedTitle?: string } | undefined;
  Naamgrahan: { group: 'departed' | 'living' } | undefined;
  Converter: undefined;
  Notifications: undefined;
  Account: undefined;
  Conflicts: undefined;
  Transfer: undefined;
  Trash: undefined;
  About: undefined;
  Privacy: undefined;
};
