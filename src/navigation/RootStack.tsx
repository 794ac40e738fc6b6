import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStackScreenOptions } from '../hooks/useAppNavigation';
import { AboutScreen } from '../screens/about/AboutScreen';
import { PrivacyScreen } from '../screens/about/PrivacyScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ConflictsScreen } from '../screens/account/ConflictsScreen';
import { DayDetailScreen } from '../screens/calendar/DayDetailScreen';
import { CityPickerScreen } from '../screens/city/CityPickerScreen';
import { ConverterScreen } from '../screens/converter/ConverterScreen';
import { EventEditorScreen } from '../screens/eventEditor/EventEditorScreen';
import { RemembranceStartScreen } from '../screens/eventEditor/RemembranceStartScreen';
import { CeremonyScreen } from '../screens/events/CeremonyScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { FollowedListScreen } from '../screens/family/FollowedListScreen';
import { InvitationCodeScreen } from '../screens/family/InvitationCodeScreen';
import { InvitationScreen } from '../screens/family/InvitationScreen';
import { SharingChecklistScreen } from '../screens/family/SharingChecklistScreen';
import { FestivalDetailScreen } from '../screens/festivals/FestivalDetailScreen';
import { FestivalsScreen } from '../screens/festivals/FestivalsScreen';
import { MyEventsScreen } from '../screens/myEvents/MyEventsScreen';
import { NaamgrahanEditorScreen } from '../screens/naamgrahan/NaamgrahanEditorScreen';
import { NaamgrahanScreen } from '../screens/naamgrahan/NaamgrahanScreen';
import { NaamgrahanShareScreen } from '../screens/naamgrahan/NaamgrahanShareScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { DailyPrayerChoicesScreen } from '../screens/prayers/DailyPrayerChoicesScreen';
import { PrayerEditorScreen } from '../screens/prayers/PrayerEditorScreen';
import { PrayerGroupScreen } from '../screens/prayers/PrayerGroupScreen';
import { PrayerReaderScreen } from '../screens/prayers/PrayerReaderScreen';
import { PrayNowScreen } from '../screens/prayers/PrayNowScreen';
import { PrintScreen } from '../screens/print/PrintScreen';
import { RojDetailScreen } from '../screens/festivals/RojDetailScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { FireTemplesScreen } from '../screens/temples/FireTemplesScreen';
import { TimesScreen } from '../screens/times/TimesScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
import type { RootStackParamList } from '../types/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With inline requires, `getComponent` defers each screen's module until the screen opens. */
export function RootStack({ hasCompletedOnboarding }: { hasCompletedOnboarding: boolean }) {
  const screenOptions = useStackScreenOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen name="DayDetail" getComponent={() => DayDetailScreen} />
          <Stack.Screen name="Times" getComponent={() => TimesScreen} />
          <Stack.Screen name="CityPicker" getComponent={() => CityPickerScreen} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="Festivals" getComponent={() => FestivalsScreen} />
          <Stack.Screen name="FestivalDetail" getComponent={() => FestivalDetailScreen} />
          <Stack.Screen name="RojDetail" getComponent={() => RojDetailScreen} />
          <Stack.Screen name="FireTemples" getComponent={() => FireTemplesScreen} />
          <Stack.Screen name="PrayNow" getComponent={() => PrayNowScreen} />
          <Stack.Screen name="DailyPrayerChoices" getComponent={() => DailyPrayerChoicesScreen} />
          <Stack.Screen name="PrayerGroup" getComponent={() => PrayerGroupScreen} />
          <Stack.Screen name="PrayerEditor" getComponent={() => PrayerEditorScreen} />
          <Stack.Screen name="PrayerReader" getComponent={() => PrayerReaderScreen} />
          <Stack.Screen name="MyEvents" getComponent={() => MyEventsScreen} />
          <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
          <Stack.Screen name="EventEditor" getComponent={() => EventEditorScreen} />
          <Stack.Screen name="Ceremony" getComponent={() => CeremonyScreen} />
          <Stack.Screen name="RemembranceStart" getComponent={() => RemembranceStartScreen} />
          <Stack.Screen name="Naamgrahan" getComponent={() => NaamgrahanScreen} />
          <Stack.Screen name="NaamgrahanEditor" getComponent={() => NaamgrahanEditorScreen} />
          <Stack.Screen name="NaamgrahanShare" getComponent={() => NaamgrahanShareScreen} />
          <Stack.Screen name="Converter" getComponent={() => ConverterScreen} />
          <Stack.Screen name="Print" getComponent={() => PrintScreen} />
          <Stack.Screen name="Timetable" getComponent={() => TimetableScreen} />
          <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
          <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          <Stack.Screen name="Conflicts" getComponent={() => ConflictsScreen} />
          <Stack.Screen name="Family" getComponent={() => FamilyScreen} />
          <Stack.Screen name="FollowedList" getComponent={() => FollowedListScreen} />
          <Stack.Screen name="InvitationCode" getComponent={() => InvitationCodeScreen} />
          <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} />
          <Stack.Screen name="SharingChecklist" getComponent={() => SharingChecklistScreen} />
          <Stack.Screen name="Transfer" getComponent={() => TransferScreen} />
          <Stack.Screen name="Trash" getComponent={() => TrashScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
