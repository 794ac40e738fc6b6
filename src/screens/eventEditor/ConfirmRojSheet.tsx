import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/organisms/Sheet';
import { formatFirstDate } from '../../features/events/eventText';
import { updateArrangement } from '../../features/events/observanceEdits';
import { isInFirstDays } from '../../features/events/remembranceSchedule';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import type { Message } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { EventParsiDate } from '../shared/EventParsiDate';
import { PaidustDayField } from '../shared/PaidustDayField';
import { describeSaveError } from './saveErrorText';

type Props = { event: EventContent; onSaved(): void; onClose(): void };

/** Shows the Roj of a new remembrance, and stores the remembrance when the user confirms it. */
export function ConfirmRojSheet({ event, onSaved, onClose }: Props) {
  const t = useTranslator();
  const day = useDeviceDay();
  const { eventStore, reminders } = useRuntime();
  const [paidustDate, setPaidustDate] = useState<IsoDate>();
  const [saveError, setSaveError] = useState<Message | null>(null);

  async function saveEvent(): Promise<void> {
    try {
      await eventStore.saveEvents([updateArrangement(event, 'paidust', { date: paidustDate })]);
    } catch (error) {
      setSaveError(describeSaveError(error));
      return;
    }
    void reminders.requestPermission();
    onSaved();
  }

  return (
    <Sheet title={t('remembrance.start.confirmTitle')} onClose={onClose}>
      <View style={styles.answers}>
        <Card fill="surfaceRaised">
          <EventParsiDate event={event} />
          <AppText variant="secondaryStrong" color="personalEvent">
            {formatFirstDate(event, t)}
          </AppText>
          {event.isBeforeSunrise && (
            <AppText variant="secondary">{t('remembrance.start.beforeSunrise')}</AppText>
          )}
        </Card>
        {!event.isBeforeSunrise && isInFirstDays(event, day) && (
          <PaidustDayField deathDate={event.date} value={paidustDate} onChange={setPaidustDate} />
        )}
      </View>
      {saveError && <Notice isError message={t(saveError.key, saveError.values)} />}
      <Button label={t('remembrance.start.confirm')} onPress={() => void saveEvent()} />
      <Button label={t('remembrance.start.change')} variant="text" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ answers: { gap: spacing.md, marginBottom: spacing.xs } });
