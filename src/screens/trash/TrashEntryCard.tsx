import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate } from '../../features/calendar/timeZone';
import { formatFirstDate, getEventTypeName } from '../../features/events/eventText';
import { findCalendarEvent, type TrashEntry } from '../../features/sync/replica';
import { joinDetails } from '../../features/text';
import { useEventState } from '../../hooks/useAccount';
import { useDeviceTimeZone } from '../../hooks/useClock';
import { useRestoreReporter } from '../../hooks/useRestoreReporter';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { VersionFields } from '../shared/VersionFields';

export function TrashEntryCard({ entry }: { entry: TrashEntry }) {
  const t = useTranslator();
  const { eventStore } = useRuntime();
  const reportRestore = useRestoreReporter();
  const { content, cause } = entry;
  const currentVersion = useEventState(state => findCalendarEvent(state, content.id));
  const removalDate = getLocalDate(entry.removedAtMs, useDeviceTimeZone());
  return (
    <Card role="group" aria-label={content.title}>
      {currentVersion ? (
        <VersionFields event={content} otherVersion={currentVersion} />
      ) : (
        <>
          <AppText variant="bodyStrong">{content.title}</AppText>
          <AppText variant="secondary">
            {joinDetails(getEventTypeName(content, t), formatFirstDate(content, t))}
          </AppText>
        </>
      )}
      <AppText variant="secondary" color="textSecondary">
        {t(`transfer.trash.causes.${cause}`, { date: formatDate(removalDate, 'long', t) })}
      </AppText>
      {currentVersion && (
        <AppText variant="secondary" color="textSecondary">
          {t('transfer.trash.replacementHint')}
        </AppText>
      )}
      <Button
        label={t('transfer.trash.restore')}
        variant="secondary"
        onPress={() => reportRestore(eventStore.restoreTrashEntries([entry.id]))}
      />
    </Card>
  );
}
