import { AppText } from '../../components/atoms/AppText';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatDate } from '../../features/calendar/dateFormat';
import { useToday } from '../../hooks/useClock';
import { useCurrentSchedule } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { SyncNotices } from '../shared/SyncNotices';
import { TabScreen } from '../shared/TabScreen';
import { RojMeaning } from './RojMeaning';
import { SkyCards } from './SkyCards';
import { NextRoj, TodayFestivals } from './TodayFestivals';
import { TodayHero } from './TodayHero';
import { CityNotice, QuarantineNotice } from './TodayNotices';
import { UpcomingEvents } from './UpcomingEvents';

export function TodayScreen() {
  const t = useTranslator();
  const today = useToday();
  const schedule = useCurrentSchedule();
  const isBeforeSunrise = schedule.date < today;
  return (
    <TabScreen>
      <ScrollContent>
        <QuarantineNotice />
        <SyncNotices />
        <CityNotice />
        <AppText role="heading" variant="heading">
          {formatDate(today, 'full', t)}
        </AppText>
        <TodayHero schedule={schedule} />
        {isBeforeSunrise && <NextRoj schedule={schedule} />}
        <SkyCards schedule={schedule} />
        <TodayFestivals
          date={schedule.date}
          title={isBeforeSunrise ? t('today.observedUntilSunrise') : t('today.observedToday')}
        />
        <UpcomingEvents />
        <RojMeaning day={schedule.parsiDate} />
      </ScrollContent>
    </TabScreen>
  );
}
