import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { formatDate } from '../../features/calendar/dateFormat';
import { addDays } from '../../features/calendar/isoDate';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';

type Props = {
  deathDate: IsoDate;
  /** Undefined until the family has fixed the day. */
  value: IsoDate | undefined;
  error?: string;
  onChange(date: IsoDate | undefined): void;
};

/** The choice between the two customary days, after a death that was not before sunrise. */
export function PaidustDayField({ deathDate, value, error, onChange }: Props) {
  const t = useTranslator();
  const dates = [...new Set([deathDate, addDays(deathDate, 1), value ?? deathDate])];
  return (
    <Field label={t('remembrance.paidustDay.label')} hint={t('remembrance.paidustDay.hint')} error={error}>
      <ChipGroup<IsoDate | undefined>
        label={t('remembrance.paidustDay.label')}
        options={[
          ...dates.map(date => ({ value: date, label: formatDate(date, 'short', t) })),
          { value: undefined, label: t('remembrance.paidustDay.undecided') },
        ]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
