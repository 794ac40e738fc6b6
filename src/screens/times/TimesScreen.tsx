import Info from 'lucide-react-native/icons/info';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { Chip } from '../../components/atoms/Chip';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatPlaceName } from '../../features/cities/cityText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDaySchedule, useRojDate } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { CityButton } from '../shared/CityButton';
import { StackScreen } from '../shared/StackScreen';
import { useInitialScroll } from '../shared/useInitialScroll';
import { SunTimes } from '../shared/SunTimes';
import { TimetableRow } from '../shared/TimetableRow';
import { ApproximateLabel } from './ApproximateLabel';
import { ChoghadiyaTables } from './ChoghadiyaTables';
import { DayStepper } from './DayStepper';
import { GahList } from './GahList';
import { MethodSheet } from './MethodSheet';
import { TimesHero } from './TimesHero';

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
        <TimesHero />
        <DayStepper schedule={schedule} onChange={onChangeDate} />
        <Card fill="surfaceRaised" style={styles.sunCard}>
          <Row canWrap style={styles.cityRow}>
            <CityButton />
            {hasSunTimes && <ApproximateLabel key={`${city.id}:${date}`} city={city} date={date} />}
          </Row>
          {hasSunTimes && <SunTimes schedule={schedule} />}
        </Card>
        {hasSunTimes ? (
          <>
            <GahList schedule={schedule} />
            <TimetableRow />
            <ChoghadiyaTables choghadiyas={schedule.choghadiyas} currentSlotRef={rowRef} />
          </>
        ) : (
          <Prompt
            icon={SunDim}
            title={t('times.unavailable.title')}
            message={t('times.unavailable.message', { city: formatPlaceName(city.name, t) })}
          />
        )}
      </View>
    </ScrollContent>
  );
}

export function TimesScreen({ navigation, route }: ScreenProps<'Times'>) {
  const t = useTranslator();
  const currentDate = useRojDate();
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
  sunCard: { gap: spacing.sm },
});
