import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { Deferred } from '../components/atoms/Deferred';
import { TabBar } from '../components/organisms/TabBar';
import { useTranslator } from '../i18n/useTranslator';
import { useRuntime } from '../runtime/RuntimeContext';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PrayersScreen } from '../screens/prayers/PrayersScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from '../types/routes';
import { useTabPreloading } from './useTabPreloading';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Today', labelKey: 'app.tabs.today', icon: Flame, getComponent: () => TodayScreen },
  { name: 'Calendar', labelKey: 'app.tabs.calendar', icon: CalendarDays, getComponent: () => CalendarScreen },
  { name: 'Agenda', labelKey: 'app.tabs.agenda', icon: List, getComponent: () => AgendaScreen },
  { name: 'Prayers', labelKey: 'app.tabs.prayers', icon: BookOpen, getComponent: () => PrayersScreen },
  { name: 'More', labelKey: 'app.tabs.more', icon: LayoutGrid, getComponent: () => MoreScreen },
] as const;

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const t = useTranslator();
  const { haptics } = useRuntime().services;
  const tabs = TABS.map(({ name, labelKey, icon }) => ({ id: name, label: t(labelKey), icon }));
  useTabPreloading(navigation);

  function openTab(name: string): void {
    haptics.playSelection();
    navigation.navigate(name);
  }

  return <TabBar tabs={tabs} activeIndex={state.index} onSelect={openTab} />;
}

/** A preloaded tab renders in a transition, which React splits into short slices. */
function TabLayout({ children }: { children: ReactNode }) {
  return <Deferred isInView={useIsFocused()}>{children}</Deferred>;
}

/** `freezeOnBlur` stays off: with two frozen tabs, React 19 can retry their Suspense boundaries endlessly. */
export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      tabBar={props => <NavigatorTabBar {...props} />}
    >
      {TABS.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
