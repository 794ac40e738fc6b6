import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { formatDate } from '../../features/calendar/dateFormat';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { canAddReminders, canAddRojRepeat } from '../../features/transfer/icsImport/importChoices';
import type { Addition, ImportPlan, SkippedEntry } from '../../features/transfer/icsImport/importTypes';
import { useDeviceToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { applyImport } from '../../tasks/importFiles';
import type { IsoDate } from '../../types/calendar';
import { StackScreen } from '../shared/StackScreen';
import { ConfirmFooter } from './ConfirmFooter';
import { EventPreviewRow } from './EventPreviewRow';
import { PreviewList, PreviewRow } from './PreviewList';
import { formatAdjustment } from './transferText';
import type { StepCallbacks } from './useTransferFlow';

function classifyAdditions({ additions }: ImportPlan, today: IsoDate) {
  const getId = ({ event }: Addition) => event.id;
  const rojCandidates = additions.filter(({ event }) => canAddRojRepeat(event));
  return {
    orderedAdditions: [...rojCandidates, ...additions.filter(({ event }) => !canAddRojRepeat(event))],
    adjustedAdditions: additions.filter(addition => addition.adjustments.length > 0),
    hasRojCandidates: rojCandidates.length > 0,
    defaultRojRepeatIds: rojCandidates.filter(addition => !addition.isYearUncertain).map(getId),
    reminderCandidateIds: additions.filter(({ event }) => canAddReminders(event, today)).map(getId),
  };
}

export function ImportPreview({ plan, onSaved, onClose }: StepCallbacks & { plan: ImportPlan }) {
  const t = useTranslator();
  const runtime = useRuntime();
  const today = useDeviceToday();
  const { orderedAdditions, adjustedAdditions, hasRojCandidates, defaultRojRepeatIds, reminderCandidateIds } =
    classifyAdditions(plan, today);
  // Null while the Roj birthday is not offered event by event.
  const [rojRepeatIds, setRojRepeatIds] = useState<string[] | null>(null);
  const [addsReminders, setAddsReminders] = useState(false);
  const hasAdditions = plan.additions.length > 0;
  const skippedCount = plan.skippedEntries.length;

  async function saveAdditions(): Promise<void> {
    const choices = {
      rojRepeatIds: new Set(rojRepeatIds),
      defaultReminderIds: new Set(addsReminders ? reminderCandidateIds : []),
    };
    const events = await applyImport(runtime, plan, choices);
    if (events.some(event => event.reminders.length > 0)) {
      void runtime.reminders.requestPermission();
    }
    onSaved(
      { key: 'transfer.import.added', values: { count: events.length } },
      { key: 'transfer.import.nextStep' },
    );
  }

  function renderItem(item: Addition | SkippedEntry) {
    if ('reason' in item) {
      return (
        <PreviewRow
          title={item.title}
          date={item.date}
          messages={[t(`transfer.skipReasons.${item.reason}`)]}
        />
      );
    }
    const { event } = item;
    const messages = item.adjustments.map(adjustment => formatAdjustment(adjustment, t));
    if (rojRepeatIds === null || !canAddRojRepeat(event)) {
      return <EventPreviewRow event={event} messages={messages} />;
    }
    if (item.isYearUncertain) {
      messages.unshift(t('transfer.import.uncertainYear'));
    }
    const rojText = t('transfer.import.rojOfDate', {
      date: formatDate(event.date, 'long', t),
      day: formatParsiDay(getEventParsiDay(event), t),
    });
    return (
      <SwitchRow
        title={event.title}
        subtitle={[rojText, ...messages].join(' ')}
        value={rojRepeatIds.includes(event.id)}
        onChange={isOn =>
          setRojRepeatIds(isOn ? [...rojRepeatIds, event.id] : rojRepeatIds.filter(id => id !== event.id))
        }
      />
    );
  }

  return (
    <StackScreen
      title={t('transfer.import.title')}
      footer={
        hasAdditions ? (
          <ConfirmFooter
            label={t('transfer.import.confirm', { count: plan.additions.length })}
            onConfirm={saveAdditions}
          />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <PreviewList<Addition | SkippedEntry>
        title={
          hasAdditions
            ? t('transfer.changes.eventsToAdd', { count: plan.additions.length })
            : t('transfer.import.nothingNew')
        }
        message={
          skippedCount > 0
            ? t(hasAdditions ? 'transfer.import.othersSkipped' : 'transfer.import.skipped', {
                count: skippedCount,
              })
            : t('transfer.import.noneSkipped')
        }
        groups={[
          { id: 'toAdd', items: orderedAdditions },
          { id: 'adjusted', items: adjustedAdditions },
          { id: 'skipped', items: plan.skippedEntries },
        ]}
        renderItem={renderItem}
      >
        {hasRojCandidates && (
          <SwitchRow
            title={t('transfer.import.addRoj')}
            subtitle={rojRepeatIds === null ? t('transfer.import.addRojOff') : t('transfer.import.addRojOn')}
            value={rojRepeatIds !== null}
            onChange={isOn => setRojRepeatIds(isOn ? defaultRojRepeatIds : null)}
          />
        )}
        {reminderCandidateIds.length > 0 && (
          <SwitchRow
            title={t('transfer.import.addReminders')}
            subtitle={t('transfer.import.withoutReminders', { count: reminderCandidateIds.length })}
            value={addsReminders}
            onChange={setAddsReminders}
          />
        )}
      </PreviewList>
    </StackScreen>
  );
}
