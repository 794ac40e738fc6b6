import Clock from 'lucide-react-native/icons/clock';
import { AppText } from '../../components/atoms/AppText';
import { Notice } from '../../components/molecules/Notice';
import { PickerField } from '../../components/molecules/PickerField';
import { Section } from '../../components/molecules/Section';
import { TextField } from '../../components/molecules/TextField';
import { formatMinuteOfDay, parseMinuteOfDay, serializeMinuteOfDay } from '../../features/calendar/clockTime';
import { getGahName } from '../../features/calendar/parsiNames';
import { formatPlaceName } from '../../features/cities/cityText';
import { findOtherAgiaryCityName, hasDaylightSavingTime } from '../../features/times/timetable';
import { FIXED_TIME_LIMITS, MAX_OFFSET_MINUTES } from '../../features/times/timetableSchema';
import { useHourFormat, useToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { useDateTimePicker } from '../shared/useDateTimePicker';
import type { TimetableForm } from './useTimetableForm';

const OFFSET_FIELDS = {
  havan: { name: 'havanMinutesBeforeSunrise', labelKey: 'timetable.fields.beforeSunrise' },
  aiwisruthrem: { name: 'aiwisruthremMinutesAfterSunset', labelKey: 'timetable.fields.afterSunset' },
} as const;

function OffsetField({ gahId, form }: { gahId: keyof typeof OFFSET_FIELDS; form: TimetableForm }) {
  const t = useTranslator();
  const { name, labelKey } = OFFSET_FIELDS[gahId];
  return (
    <TextField
      label={t(labelKey, { gah: getGahName(gahId, t) })}
      value={form.values[name]}
      error={form.errors[name] && t('timetable.errors.offset', { maxMinutes: MAX_OFFSET_MINUTES })}
      onChangeText={text => form.editValues({ [name]: text })}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}

function FixedTimeField({ gahId, form }: { gahId: 'rapithwin' | 'uzirin'; form: TimetableForm }) {
  const t = useTranslator();
  const hourFormat = useHourFormat();
  const hasHint = hasDaylightSavingTime(useToday(), useSetting('city').timeZone);
  const name = `${gahId}MinuteOfDay` as const;
  const label = t('timetable.fields.fixedTime', { gah: getGahName(gahId, t) });
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: label,
    mode: 'time',
    value: serializeMinuteOfDay(form.values[name]),
    onPick: time => form.editValues({ [name]: parseMinuteOfDay(time) }),
  });
  const limits = {
    minTime: formatMinuteOfDay(FIXED_TIME_LIMITS.minMinuteOfDay, hourFormat, t),
    maxTime: formatMinuteOfDay(FIXED_TIME_LIMITS.maxMinuteOfDay, hourFormat, t),
  };
  return (
    <>
      <PickerField
        label={label}
        hint={hasHint ? t('timetable.fields.standardTimeHint') : undefined}
        error={form.errors[name] && t(`timetable.errors.${gahId}`, limits)}
        icon={Clock}
        valueText={formatMinuteOfDay(form.values[name], hourFormat, t)}
        onPress={openPicker}
      />
      {pickerSheet}
    </>
  );
}

export function AgiaryFields({ form }: { form: TimetableForm }) {
  const t = useTranslator();
  const city = useSetting('city');
  const agiaryCity = findOtherAgiaryCityName({ city, timetable: useSetting('timetable') });
  return (
    <>
      <Section title={t('timetable.agiaryTitle', { city: formatPlaceName(city.name, t) })} />
      {agiaryCity && (
        <Notice
          message={t('timetable.notices.replacesOtherCity', { agiaryCity: formatPlaceName(agiaryCity, t) })}
        />
      )}
      <OffsetField gahId="havan" form={form} />
      <FixedTimeField gahId="rapithwin" form={form} />
      <FixedTimeField gahId="uzirin" form={form} />
      <OffsetField gahId="aiwisruthrem" form={form} />
      <AppText variant="secondary" color="textSecondary">
        {t('timetable.fields.ushahinNote')}
      </AppText>
    </>
  );
}
