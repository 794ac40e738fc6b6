import Info from 'lucide-react-native/icons/info';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
import { CityButton } from '../shared/CityButton';
import { StackScreen } from '../shared/StackScreen';
import { ApproximateLabel } from './ApproximateLabel';
import { DayStepper } from './DayStepper';
import { MethodSheet } from './MethodSheet';
import { PeriodList } from './PeriodList';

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

export function TimesScreen({ navigation, route }: ScreenProps<'Times'>) {
  const t = useTranslator();
  const city = useSetting('city');
  const currentDate = useCurrentSchedule().date;
  const date = route.params?.date ?? currentDate;
  const schedule = useDaySchedule(date);
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const hasSunTimes = schedule.gahs.length > 0;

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
      <ScrollContent>
        <DayStepper schedule={schedule} onChange={nextDate => navigation.setParams({ date: nextDate })} />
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
            <PeriodList schedule={schedule} />
          </>
        ) : (
          <Prompt
            icon={SunDim}
            title={t('times.unavailable.title')}
            message={t('times.unavailable.message', { city: city.name })}
          />
        )}
      </ScrollContent>
      {isMethodOpen && <MethodSheet onClose={() => setIsMethodOpen(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  cityRow: { justifyContent: 'center' },
  sunTime: { flexGrow: 1, alignItems: 'center', gap: 0, padding: spacing.sm },
});
