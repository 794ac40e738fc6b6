import { AppText } from '../../components/atoms/AppText';
import { Deferred } from '../../components/atoms/Deferred';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatDate } from '../../features/calendar/dateFormat';
import { addDays } from '../../features/calendar/isoDate';
import { useToday } from '../../hooks/useClock';
import { useCurrentSchedule } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { SyncNotices } from '../shared/SyncNotices';
import { TabScreen } from '../shared/TabScreen';
import { useDayFestivals } from '../shared/useDayFestivals';
import { ComingUp } from './ComingUp';
import { NextRoj } from './NextRoj';
import { ShareTodayButton } from './ShareTodayButton';
import { Shortcuts } from './Shortcuts';
import { SkyCards } from './SkyCards';
import { TodayFestivals } from './TodayFestivals';
import { TodayHero } from './TodayHero';
import { CityNotice, QuarantineNotice } from './TodayNotices';
import { UpcomingEvents } from './UpcomingEvents';
import { VerseCard } from './VerseCard';

export function TodayScreen() {
  const t = useTranslator();
  const today = useToday();
  const schedule = useCurrentSchedule();
  const day = useDayFestivals(schedule.date);
  const isBeforeSunrise = schedule.date < today;
  return (
    <TabScreen actions={<ShareTodayButton />}>
      <ScrollContent>
        <QuarantineNotice />
        <SyncNotices />
        <CityNotice />
        <AppText role="heading" variant="heading">
          {formatDate(today, 'full', t)}
        </AppText>
        {isBeforeSunrise && <NextRoj schedule={schedule} />}
        <TodayHero schedule={schedule} festivals={day.festivals} />
        <TodayFestivals day={day} />
        <Shortcuts />
        <Deferred>
          <SkyCards schedule={schedule} />
          <UpcomingEvents />
          <ComingUp nextDate={addDays(schedule.date, 1)} />
          <VerseCard day={schedule.parsiDate} />
        </Deferred>
      </ScrollContent>
    </TabScreen>
  );
}
