import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { isEnteredByDayAndMonth } from '../../features/events/eventEdits';
import { formatYearAndReckoning } from '../../features/events/eventText';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';

export function EventParsiDate({ event, isOnHero }: { event: EventContent; isOnHero?: boolean }) {
  const t = useTranslator();
  if (isEnteredByDayAndMonth(event)) {
    return null;
  }
  return (
    <View>
      <AppText variant={isOnHero ? 'bodyStrong' : 'heading'} color={isOnHero ? 'accentFill' : 'brand'}>
        {formatParsiDay(getEventParsiDay(event), t)}
      </AppText>
      <AppText variant="secondary" color={isOnHero ? 'onBrandFill' : 'textSecondary'}>
        {formatYearAndReckoning(event, t)}
      </AppText>
    </View>
  );
}
