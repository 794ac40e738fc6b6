import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatDate } from '../../features/calendar/dateFormat';
import { getReckoningName } from '../../features/calendar/parsiNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';
import { ToGregorianPanel } from './ToGregorianPanel';
import { ToParsiPanel } from './ToParsiPanel';
import { useConverter } from './useConverter';

const DIRECTIONS = ['toParsi', 'toGregorian'] as const;

export function ConverterScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const converter = useConverter();
  const { input, nextDates, eventStart, selectDirection } = converter;
  return (
    <StackScreen
      title={t('converter.title')}
      footer={
        <Button
          label={t('converter.saveAsEvent')}
          icon={CalendarPlus}
          isDisabled={eventStart === null}
          onPress={() => navigate('EventEditor', { initialValues: { ...eventStart, repeat: 'yearlyParsi' } })}
        />
      }
    >
      <ScrollContent keyboardDismissMode="on-drag">
        <ChipGroup
          label={t('converter.directionLabel')}
          options={DIRECTIONS.map(value => ({ value, label: t(`converter.directions.${value}`) }))}
          value={input.direction}
          onChange={selectDirection}
        />
        {input.direction === 'toParsi' ? (
          <ToParsiPanel converter={converter} />
        ) : (
          <ToGregorianPanel converter={converter} />
        )}
        <Section title={t('converter.nextFiveDates', { reckoning: getReckoningName(input.reckoning, t) })}>
          {nextDates.map(date => (
            <ListRow
              key={date}
              title={formatDate(date, 'long', t)}
              subtitle={formatDate(date, 'weekday', t)}
              onPress={() => navigate('DayDetail', { date, reckoning: input.reckoning })}
            />
          ))}
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
