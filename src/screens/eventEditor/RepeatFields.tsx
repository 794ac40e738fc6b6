import { SelectField } from '../../components/organisms/SelectField';
import { listRepeatChoices } from '../../features/events/eventEdits';
import { hasSchedule } from '../../features/events/remembranceSchedule';
import { describeRepeat } from '../../features/events/repeatLabel';
import { useTranslator } from '../../i18n/useTranslator';
import { listRojOptions } from '../shared/ParsiDayFields';
import type { EventForm } from './useEventForm';

export function RepeatFields({ form: { event, base, errors, editFields } }: { form: EventForm }) {
  const t = useTranslator();
  const keepsMonthlyRoj = event.repeat === 'monthlyRoj' || (hasSchedule(event) && event.isYearKnown);
  return (
    <>
      <SelectField
        label={t('events.fields.repeat')}
        hint={describeRepeat(event.repeat, event.type, t).description}
        options={listRepeatChoices(event, base).map(value => ({
          value,
          ...describeRepeat(value, event.type, t),
        }))}
        value={event.repeat}
        onChange={repeat => editFields({ repeat })}
      />
      {keepsMonthlyRoj && event.gathaIndex !== null && (
        <SelectField
          label={t('editor.monthlyRoj.label')}
          hint={t('editor.monthlyRoj.hint')}
          error={errors.monthlyRojIndex}
          options={[{ value: null, label: t('editor.monthlyRoj.undecided') }, ...listRojOptions(t)]}
          value={event.monthlyRojIndex}
          onChange={monthlyRojIndex => editFields({ monthlyRojIndex })}
        />
      )}
    </>
  );
}
