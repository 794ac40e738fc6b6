import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Flower from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import Sun from 'lucide-react-native/icons/sun';
import type { EventType } from '../../types/event';

export const EVENT_ICONS: Record<EventType, LucideIcon> = {
  birthday: Cake,
  anniversary: Heart,
  navjote: Sun,
  remembrance: Flower,
  custom: CalendarHeart,
};
