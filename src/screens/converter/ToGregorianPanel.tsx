import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { TextField } from '../../components/molecules/TextField';
import { formatDate } from '../../features/calendar/dateFormat';
import { addDays } from '../../features/calendar/isoDate';
import { convertToParsiDate, countGathaDays } from '../../features/calendar/parsiDate';
import { formatParsiDate } from '../../features/calendar/parsiNames';
import { GREGORIAN_YEARS, PARSI_YEARS } from '../../features/calendar/yearLookup';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate, ParsiDay, Reckoning } from '../../types/calendar';
import { ParsiDayFields, ReckoningField } from '../shared/ParsiDayFields';
import type { Converter } from './useConverter';

const YEAR_DIGIT_COUNT = 4;
const YEAR_LIMITS = {
  minYear: GREGORIAN_YEARS.min,
  maxYear: GREGORIAN_YEARS.max,
  minParsiYear: PARSI_YEARS.min,
  maxParsiYear: PARSI_YEARS.max,
};

function DateResult({ date, day, reckoning }: { date: IsoDate; day: ParsiDay; reckoning: Reckoning }) {
  const t = useTranslator();
  const parsiDate = convertToParsiDate(date, reckoning);
  const isDayMissing = day.kind === 'gatha' && day.gathaIndex > countGathaDays(parsiDate.year, reckoning);
  return (
    <Card accessible aria-live="polite" fill="brandFill">
      <AppText variant="heading" color="onBrandFill">
        {formatDate(date, 'full', t)}
      </AppText>
      <AppText variant="secondary" color="onBrandFill">
        {formatParsiDate(parsiDate, t)}
      </AppText>
      <AppText variant="secondary" color="onBrandFill">
        {t('converter.resultDuration', { date: formatDate(addDays(date, 1), 'fullWithoutYear', t) })}
      </AppText>
      {isDayMissing && (
        <AppText variant="secondaryStrong" color="onBrandFill">
          {t('converter.noSixthGatha')}
        </AppText>
      )}
    </Card>
  );
}

export function ToGregorianPanel({ converter }: { converter: Converter }) {
  const t = useTranslator();
  const { input, day, resultDates, updateInput } = converter;
  const [isTyping, setIsTyping] = useState(false);
  const isYearIncomplete = isTyping && input.yearText.length < YEAR_DIGIT_COUNT;
  return (
    <>
      <ParsiDayFields
        value={day}
        reckoning={input.reckoning}
        onChange={nextDay => updateInput({ day: nextDay })}
      />
      <TextField
        label={t('dates.fields.year')}
        placeholder={t('common.optional')}
        hint={t('dates.fields.yearHint')}
        error={
          resultDates === null && !isYearIncomplete ? t('dates.fields.yearError', YEAR_LIMITS) : undefined
        }
        inputMode="numeric"
        returnKeyType="done"
        value={input.yearText}
        onChangeText={yearText => {
          setIsTyping(true);
          updateInput({ yearText });
        }}
        onBlur={() => setIsTyping(false)}
      />
      {resultDates?.map(date => (
        <DateResult key={date} date={date} day={day} reckoning={input.reckoning} />
      ))}
      <ReckoningField value={input.reckoning} onChange={reckoning => updateInput({ reckoning })} />
    </>
  );
}
