import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/atoms/Button';
import { Dialog } from '../../components/organisms/Dialog';
import { formatDate } from '../../features/calendar/dateFormat';
import {
  keepChangedDates,
  listAffectedDates,
  moveCeremonyDetails,
  type ChangedDate,
} from '../../features/events/changedDates';
import { getObservanceName } from '../../features/events/observanceNames';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';

type Correction = { event: EventContent; changedDates: ChangedDate[] };

function formatChangedDate({ id, date, correctedId }: ChangedDate, t: Translator): string {
  return t(correctedId === null ? 'editor.changedDates.unusableDate' : 'editor.changedDates.date', {
    observance: getObservanceName(id, t),
    date: formatDate(date, 'compact', t),
  });
}

/**
 * Returns a function that calls `saveEvent`, but first asks whether to reset the family's changed dates when the
 * day of `storedEvent` was corrected. The caller must render the dialog.
 */
export function useChangedDatesPrompt(
  storedEvent: EventContent | undefined,
  saveEvent: (event: EventContent) => Promise<void>,
): { requestSave(event: EventContent): Promise<void>; changedDatesDialog: ReactNode } {
  const t = useTranslator();
  const [correction, setCorrection] = useState<Correction | null>(null);
  const closeDialog = () => setCorrection(null);

  async function requestSave(editedEvent: EventContent): Promise<void> {
    const event = storedEvent ? moveCeremonyDetails(storedEvent, editedEvent) : editedEvent;
    const changedDates = storedEvent ? listAffectedDates(storedEvent, event) : [];
    if (changedDates.length > 0) {
      setCorrection({ event, changedDates });
    } else {
      await saveEvent(event);
    }
  }

  function saveCorrection(event: EventContent, keptDates: ChangedDate[]): void {
    closeDialog();
    void saveEvent(keepChangedDates(event, keptDates));
  }

  const changedDatesDialog = correction && (
    <Dialog
      icon={CalendarSync}
      title={t('editor.changedDates.title')}
      message={[
        t('editor.changedDates.message'),
        ...correction.changedDates.map(changedDate => formatChangedDate(changedDate, t)),
      ].join('\n')}
      onClose={closeDialog}
    >
      <Button label={t('editor.changedDates.reset')} onPress={() => saveCorrection(correction.event, [])} />
      {correction.changedDates.some(({ correctedId }) => correctedId !== null) && (
        <Button
          label={t('editor.changedDates.keep')}
          variant="secondary"
          onPress={() => saveCorrection(correction.event, correction.changedDates)}
        />
      )}
      <Button label={t('editor.discard.cancel')} variant="text" onPress={closeDialog} />
    </Dialog>
  );
  return { requestSave, changedDatesDialog };
}
