import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { TextField } from '../../components/molecules/TextField';
import { Sheet } from '../../components/organisms/Sheet';
import { formatDate } from '../../features/calendar/dateFormat';
import { getYear } from '../../features/calendar/isoDate';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { canAddRojRepeat } from '../../features/events/eventAdditions';
import { getEventParsiDay, isBirthOrDeath } from '../../features/events/eventDay';
import { isEnteredByRoj } from '../../features/events/eventEdits';
import { convertToAsciiDigits } from '../../features/text';
import {
  applyCorrection,
  canBeBirthday,
  isValidCorrection,
  type Correction,
  type ImportChoices,
} from '../../features/transfer/import/importChoices';
import type { Addition } from '../../features/transfer/import/importTypes';
import { useDeviceToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { EVENT_TYPES } from '../../types/event';
import { SunriseSwitch } from '../shared/SunriseSwitch';

type Props = {
  addition: Addition;
  choices: ImportChoices;
  /** Called for each valid state of the form, so that closing the sheet loses nothing. */
  onChange(correction: Correction): void;
  onClose(): void;
};

type Draft = Omit<Correction, 'year'> & { yearText: string };

function buildDraft({ event, unconfirmedYear }: Addition, correction: Correction | undefined): Draft {
  const trustedYear = event.isYearKnown && unconfirmedYear === undefined ? getYear(event.date) : null;
  const { year, ...fields } = correction ?? {
    type: event.type,
    year: trustedYear,
    isBeforeSunrise: event.isBeforeSunrise,
  };
  return { ...fields, yearText: String(year ?? '') };
}

function parseDraft({ yearText, ...fields }: Draft): Correction {
  return { ...fields, year: yearText.trim() === '' ? null : Number(convertToAsciiDigits(yearText)) };
}

export function CorrectionSheet({ addition, choices, onChange, onClose }: Props) {
  const t = useTranslator();
  const today = useDeviceToday();
  const { event, unconfirmedYear } = addition;
  const [draft, setDraft] = useState(() => buildDraft(addition, choices.correctionsById.get(event.id)));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const correction = parseDraft(draft);
  const correctedEvent = isValidCorrection(event, correction, today)
    ? applyCorrection(event, correction, today)
    : null;
  const canConfirmYear =
    unconfirmedYear !== undefined &&
    correction.year === null &&
    isValidCorrection(event, { ...correction, year: unconfirmedYear }, today);

  function editDraft(fields: Partial<Draft>): void {
    const nextDraft = { ...draft, ...fields };
    setDraft(nextDraft);
    if (isValidCorrection(event, parseDraft(nextDraft), today)) {
      onChange(parseDraft(nextDraft));
    }
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    if (correctedEvent) {
      onChange(correction);
      onClose();
    }
  }

  return (
    <Sheet title={event.title} onClose={onClose}>
      <Field label={t('transfer.correction.type')}>
        <ChipGroup
          label={t('transfer.correction.type')}
          options={EVENT_TYPES.map(type => ({ value: type, label: t(`events.types.${type}`) }))}
          value={draft.type}
          onChange={type =>
            editDraft({ type, isBeforeSunrise: draft.isBeforeSunrise && isBirthOrDeath(type) })
          }
        />
      </Field>
      {!isEnteredByRoj(event) && (
        <TextField
          label={t('transfer.correction.year')}
          hint={t('transfer.correction.yearHint', { date: formatDate(event.date, 'dayAndMonth', t) })}
          error={isSubmitted && !correctedEvent ? t('transfer.correction.yearInvalid') : undefined}
          inputMode="numeric"
          maxLength={4}
          value={draft.yearText}
          onChangeText={yearText => editDraft({ yearText })}
        />
      )}
      {canConfirmYear && (
        <Button
          variant="secondary"
          label={t('transfer.correction.confirmYear', { year: unconfirmedYear })}
          onPress={() => editDraft({ yearText: String(unconfirmedYear) })}
        />
      )}
      {correctedEvent?.isYearKnown && isBirthOrDeath(draft.type) && (
        <SunriseSwitch
          value={draft.isBeforeSunrise}
          onChange={isBeforeSunrise => editDraft({ isBeforeSunrise })}
        />
      )}
      {correctedEvent && canAddRojRepeat(correctedEvent) && (
        <SwitchRow
          title={t('transfer.correction.rojRepeat')}
          subtitle={formatParsiDay(getEventParsiDay(correctedEvent), t)}
          value={draft.hasRojRepeat ?? (choices.addsRojBirthdays && canBeBirthday(draft.type))}
          onChange={hasRojRepeat => editDraft({ hasRojRepeat })}
        />
      )}
      <Button label={t('common.done')} onPress={submitDraft} />
    </Sheet>
  );
}
