import { useState } from 'react';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { getDefaultPaper, PAPERS } from '../../features/print/paper';
import { PERIOD_UNITS, type PrintPeriod } from '../../features/wallCalendar/printPeriod';
import { buildWallCalendar } from '../../features/wallCalendar/wallCalendar';
import { useHourFormat, useToday } from '../../hooks/useClock';
import { useScheduleOptions } from '../../hooks/useDaySchedule';
import { useEvents } from '../../hooks/useEvents';
import { useFestivalSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { PdfButtons } from '../shared/PdfButtons';
import { StackScreen } from '../shared/StackScreen';
import { PeriodStepper } from './PeriodStepper';

export function PrintScreen() {
  const t = useTranslator();
  const scheduleOptions = useScheduleOptions();
  const festivalSettings = useFestivalSettings();
  const hourFormat = useHourFormat();
  const events = useEvents();
  const [unit, setUnit] = useState<PrintPeriod['unit']>('month');
  const [date, setDate] = useState(useToday());
  const [paper, setPaper] = useState(getDefaultPaper(scheduleOptions.city));
  const [includesEvents, setIncludesEvents] = useState(false);
  const period = { unit, date, reckoning: scheduleOptions.reckoning };

  const buildDocument = () =>
    buildWallCalendar({
      ...scheduleOptions,
      ...festivalSettings,
      ...period,
      paper,
      events: includesEvents ? events : [],
      hourFormat,
      t,
    });

  return (
    <StackScreen title={t('print.title')}>
      <ScrollContent>
        <ChipGroup
          label={t('print.unitLabel')}
          options={PERIOD_UNITS.map(value => ({ value, label: t(`print.units.${value}.name`) }))}
          value={unit}
          onChange={setUnit}
        />
        <PeriodStepper period={period} onChangeDate={setDate} />
        {events.length > 0 && (
          <SwitchRow
            title={t('print.events.title')}
            subtitle={t('print.events.subtitle')}
            value={includesEvents}
            onChange={setIncludesEvents}
          />
        )}
        <Field label={t('print.paperLabel')}>
          <ChipGroup
            label={t('print.paperLabel')}
            options={PAPERS.map(value => ({ value, label: t(`print.papers.${value}`) }))}
            value={paper}
            onChange={setPaper}
          />
        </Field>
        <PdfButtons buildDocument={buildDocument} />
      </ScrollContent>
    </StackScreen>
  );
}
