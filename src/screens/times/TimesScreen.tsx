import Info from 'lucide-react-native/icons/info';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Chip } from '../../components/atoms/Chip';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { getSunsetMs } from '../../features/times/daySchedule';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useCurrentSchedule, useDaySchedule } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { CityButton } from '../shared/CityButton';
import { StackScreen } from '../shared/StackScreen';
import { ApproximateLabel } from './ApproximateLabel';
import { DayStepper } from './DayStepper';
import { MethodSheet } from './MethodSheet';
import { PeriodList } from './PeriodList';
import { useInitialScroll } from './useInitialScroll';

function SunTime({ kind, instantMs }: { kind: 'sunrise' | 'sunset'; instantMs: number }) {
  const t = useTranslator();
  const timeText = useCityTimeFormatter()(instantMs);
  return (
    <Card
      accessible
      role="group"
      aria-label={t(`times.sun.${kind}.withTime`, { time: timeText })}
      fill="surfaceRaised"
      style={styles.sunTime}
    >
      <AppText variant="secondary" color="textSecondary">
        {t(`times.sun.${kind}.name`)}
      </AppText>
      <AppText variant="heading">{timeText}</AppText>
    </Card>
  );
}

type DayTimesProps = { date: IsoDate; startsOnChoghadiya: boolean; onChangeDate(date: IsoDate): void };

function DayTimes({ date, startsOnChoghadiya, onChangeDate }: DayTimesProps) {
  const t = useTranslator();
  const city = useSetting('city');
  const schedule = useDaySchedule(date);
  const { scrollRef, contentRef, rowRef, revealRow } = useInitialScroll();
  const hasSunTimes = schedule.gahs.length > 0;
  return (
    <ScrollContent ref={scrollRef} onContentSizeChange={startsOnChoghadiya ? revealRow : undefined}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <DayStepper schedule={schedule} onChange={onChangeDate} />
        <Row canWrap style={styles.cityRow}>
          <CityButton />
          {hasSunTimes && <ApproximateLabel key={`${city.id}:${date}`} city={city} date={date} />}
        </Row>
        {hasSunTimes ? (
          <>
            <Row canWrap>
              <SunTime kind="sunrise" instantMs={schedule.startMs} />
              <SunTime kind="sunset" instantMs={getSunsetMs(schedule)} />
            </Row>
            <PeriodList schedule={schedule} currentSlotRef={rowRef} />
          </>
        ) : (
          <Prompt
            icon={SunDim}
            title={t('times.unavailable.title')}
            message={t('times.unavailable.message', { city: city.name })}
          />
        )}
      </View>
    </ScrollContent>
  );
}

export function TimesScreen({ navigation, route }: ScreenProps<'Times'>) {
  const t = useTranslator();
  const currentDate = useCurrentSchedule().date;
  const date = route.params?.date ?? currentDate;
  const section = route.params?.section;
  const [isMethodOpen, setIsMethodOpen] = useState(false);

  return (
    <StackScreen
      title={t('times.title')}
      actions={
        <>
          {date !== currentDate && (
            <Chip label={t('dates.today')} onPress={() => navigation.setParams({ date: undefined })} />
          )}
          <IconButton icon={Info} label={t('times.method.title')} onPress={() => setIsMethodOpen(true)} />
        </>
      }
    >
      {/* A link replaces the parameters of an open screen. The key resets the scroll position. */}
      <DayTimes
        key={section}
        date={date}
        startsOnChoghadiya={section === 'choghadiya'}
        onChangeDate={nextDate => navigation.setParams({ date: nextDate })}
      />
      {isMethodOpen && <MethodSheet onClose={() => setIsMethodOpen(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  cityRow: { justifyContent: 'center' },
  sunTime: { flexGrow: 1, alignItems: 'center', gap: 0, padding: spacing.sm },
});
