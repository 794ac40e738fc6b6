import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { TabBar } from '../components/organisms/TabBar';
import { useRuntime } from '../runtime/RuntimeContext';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PrayersScreen } from '../screens/prayers/PrayersScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from '../types/routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Today', icon: Flame, getComponent: () => TodayScreen },
  { name: 'Calendar', icon: CalendarDays, getComponent: () => CalendarScreen },
  { name: 'Agenda', icon: List, getComponent: () => AgendaScreen },
  { name: 'Prayers', icon: BookOpen, getComponent: () => PrayersScreen },
  { name: 'More', icon: LayoutGrid, getComponent: () => MoreScreen },
] as const;

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const { haptics } = useRuntime().services;
  const tabs = TABS.map(({ name, icon }, index) => ({
    label: name,
    icon,
    isActive: index === state.index,
    onPress() {
      haptics.playSelection();
      navigation.navigate(name);
    },
  }));
  return <TabBar tabs={tabs} />;
}

/** `freezeOnBlur` stays off: with two frozen tabs, React 19 can retry their Suspense boundaries endlessly. */
export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <NavigatorTabBar {...props} />}>
      {TABS.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
