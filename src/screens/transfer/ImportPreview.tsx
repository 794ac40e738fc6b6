import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { formatDate } from '../../features/calendar/dateFormat';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { canAddReminders, canAddRojRepeat } from '../../features/transfer/icsImport/importChoices';
import type { Addition, ImportPlan, SkippedEntry } from '../../features/transfer/icsImport/importTypes';
import { useToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { applyImport } from '../../tasks/importFiles';
import type { IsoDate } from '../../types/calendar';
import { StackScreen } from '../shared/StackScreen';
import { ConfirmFooter } from './ConfirmFooter';
import { EventPreviewRow } from './EventPreviewRow';
import { PreviewList, PreviewRow } from './PreviewList';
import { ADJUSTMENT_MESSAGES, SKIP_MESSAGES } from './transferText';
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
  const today = useToday();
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
      t('transfer.import.added', { count: events.length }),
      'Look in Calendar and Agenda, where you can change any event.',
    );
  }

  function renderItem(item: Addition | SkippedEntry) {
    if ('reason' in item) {
      return <PreviewRow title={item.title} date={item.date} remarks={[SKIP_MESSAGES[item.reason]]} />;
    }
    const { event } = item;
    const remarks = item.adjustments.map(adjustment => ADJUSTMENT_MESSAGES[adjustment]);
    if (rojRepeatIds === null || !canAddRojRepeat(event)) {
      return <EventPreviewRow event={event} remarks={remarks} />;
    }
    if (item.isYearUncertain) {
      remarks.unshift('This may only be the year it was put in your calendar.');
    }
    const rojText = `${formatDate(event.date, 'long', t)} is ${formatParsiDay(getEventParsiDay(event), t)}.`;
    return (
      <SwitchRow
        title={event.title}
        subtitle={[rojText, ...remarks].join(' ')}
        value={rojRepeatIds.includes(event.id)}
        onChange={isOn =>
          setRojRepeatIds(isOn ? [...rojRepeatIds, event.id] : rojRepeatIds.filter(id => id !== event.id))
        }
      />
    );
  }

  return (
    <StackScreen
      title="Import a calendar"
      footer={
        hasAdditions ? (
          <ConfirmFooter
            label={t('transfer.import.confirm', { count: plan.additions.length })}
            onConfirm={saveAdditions}
          />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      <PreviewList<Addition | SkippedEntry>
        title={
          hasAdditions
            ? t('transfer.changes.eventsToAdd', { count: plan.additions.length })
            : 'Nothing new to add'
        }
        message={
          skippedCount > 0
            ? t(hasAdditions ? 'transfer.import.othersSkipped' : 'transfer.import.skipped', {
                count: skippedCount,
              })
            : 'No event in the file is skipped.'
        }
        groups={[
          { name: 'To add', items: orderedAdditions },
          { name: 'With changes', items: adjustedAdditions },
          { name: 'Skipped', items: plan.skippedEntries },
        ]}
        renderItem={renderItem}
      >
        {hasRojCandidates && (
          <SwitchRow
            title="Add the Roj birthday"
            subtitle={
              rojRepeatIds === null
                ? 'Yearly events also repeat on their Roj'
                : 'The Roj depends on the year. Below, switch on only the events whose year is right.'
            }
            value={rojRepeatIds !== null}
            onChange={isOn => setRojRepeatIds(isOn ? defaultRojRepeatIds : null)}
          />
        )}
        {reminderCandidateIds.length > 0 && (
          <SwitchRow
            title="Add your usual reminders"
            subtitle={t('transfer.import.withoutReminders', { count: reminderCandidateIds.length })}
            value={addsReminders}
            onChange={setAddsReminders}
          />
        )}
      </PreviewList>
    </StackScreen>
  );
}
