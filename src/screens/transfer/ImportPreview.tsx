import Columns from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { canAddReminders, canAddRojRepeat } from '../../features/events/eventAdditions';
import { buildChosenEvent, canBeBirthday } from '../../features/transfer/import/importChoices';
import type {
  Addition,
  DateDifference,
  ImportPlan,
  SkippedEntry,
} from '../../features/transfer/import/importTypes';
import { useDeviceToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { applyImport, type ImportResult } from '../../tasks/importFiles';
import { DiscardDialog } from '../shared/DiscardDialog';
import { StackScreen } from '../shared/StackScreen';
import { AdditionRow } from './AdditionRow';
import { ConfirmFooter } from './ConfirmFooter';
import { CorrectionSheet } from './CorrectionSheet';
import { DateChoice } from './DateChoice';
import { listImportGroups } from './importGroups';
import { describeSkippedEntry, listAdditionMessages, summarizePlan } from './importText';
import { PreviewList, PreviewRow } from './PreviewList';
import { useImportChoices } from './useImportChoices';

type Item = Addition | DateDifference | SkippedEntry;

type Props = {
  plan: ImportPlan;
  onEdit(): void;
  onChangeColumns(): void;
  onSaved(result: ImportResult): void;
  onClose(): void;
};

export function ImportPreview({ plan, onEdit, onChangeColumns, onSaved, onClose }: Props) {
  const t = useTranslator();
  const runtime = useRuntime();
  const today = useDeviceToday();
  const { choices, isEdited, updateChoices, selectAmong, correctEvent } = useImportChoices(plan, onEdit);
  const [openAddition, setOpenAddition] = useState<Addition | null>(null);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const { additions, differences = [] } = plan;
  const { selectedIds, correctionsById } = choices;
  const replacedCount = differences.filter(({ fileVersion }) => selectedIds.has(fileVersion.id)).length;
  const outcome = replacedCount > 0 ? 'save' : 'add';
  const hasChoices = additions.length + differences.length > 0;
  const canAddRojBirthdays = additions.some(
    ({ event }) => correctionsById.has(event.id) || (canBeBirthday(event.type) && canAddRojRepeat(event)),
  );

  async function saveChoices(): Promise<void> {
    const result = await applyImport(runtime, plan, choices);
    if (result.addedEvents.some(event => event.reminders.length > 0)) {
      void runtime.reminders.requestPermission();
    }
    onSaved(result);
  }

  function renderItem(item: Item) {
    if ('reason' in item) {
      const messages = [t(`transfer.skipReasons.${item.reason}`)];
      return (
        <PreviewRow
          title={item.title}
          date={item.date}
          details={describeSkippedEntry(item, t)}
          messages={messages}
        />
      );
    }
    if ('fileVersion' in item) {
      return <DateChoice {...item} selectedIds={selectedIds} onSelect={selectAmong} />;
    }
    const { id } = item.event;
    return (
      <AdditionRow
        event={buildChosenEvent(item, choices, today)}
        messages={listAdditionMessages(item, { isCorrected: correctionsById.has(id) }, t)}
        isSelected={selectedIds.has(id)}
        onSelect={isSelected => selectAmong([id], isSelected ? [id] : [])}
        onCorrect={() => setOpenAddition(item)}
      />
    );
  }

  function renderGroupActions(items: Item[]) {
    const ids = items.flatMap(item => ('event' in item ? item.event.id : []));
    const isAllSelected = ids.every(id => selectedIds.has(id));
    return (
      ids.length > 1 && (
        <Button
          variant="text"
          label={t(isAllSelected ? 'transfer.import.untickAll' : 'transfer.import.tickAll')}
          onPress={() => selectAmong(ids, isAllSelected ? [] : ids)}
        />
      )
    );
  }

  return (
    <StackScreen
      title={t('transfer.import.title')}
      actions={
        plan.spreadsheet && (
          <IconButton
            icon={Columns}
            label={t('transfer.columns.change')}
            onPress={isEdited ? () => setIsAskingToDiscard(true) : onChangeColumns}
          />
        )
      }
      footer={
        selectedIds.size > 0 ? (
          <ConfirmFooter
            label={t(`transfer.import.${outcome}.confirm`, { count: selectedIds.size })}
            onConfirm={saveChoices}
          />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <PreviewList<Item>
        title={
          hasChoices
            ? t(`transfer.import.${outcome}.planned`, { count: selectedIds.size })
            : t('transfer.import.nothingNew')
        }
        message={summarizePlan(plan, t)}
        groups={listImportGroups(plan)}
        renderItem={renderItem}
        renderGroupActions={renderGroupActions}
      >
        {canAddRojBirthdays && (
          <SwitchRow
            title={t('transfer.import.addRoj')}
            value={choices.addsRojBirthdays}
            onChange={addsRojBirthdays => updateChoices({ addsRojBirthdays })}
          />
        )}
        {additions.some(({ event }) => canAddReminders(event, today)) && (
          <SwitchRow
            title={t('transfer.import.addReminders')}
            value={choices.addsReminders}
            onChange={addsReminders => updateChoices({ addsReminders })}
          />
        )}
      </PreviewList>
      {openAddition && (
        <CorrectionSheet
          addition={openAddition}
          choices={choices}
          onChange={correction => correctEvent(openAddition.event.id, correction)}
          onClose={() => setOpenAddition(null)}
        />
      )}
      {isAskingToDiscard && (
        <DiscardDialog onDiscard={onChangeColumns} onClose={() => setIsAskingToDiscard(false)} />
      )}
    </StackScreen>
  );
}
