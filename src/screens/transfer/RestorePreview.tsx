import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate } from '../../features/calendar/timeZone';
import {
  listAllMissingItems,
  listItemDifferences,
  omitItems,
  type ItemDifference,
  type ListItem,
  type MissingItem,
} from '../../features/localLists/localLists';
import type { Backup } from '../../features/transfer/backup/backupFile';
import { compareBackup, type EventDifference } from '../../features/transfer/backup/compareBackup';
import { isDefaultPreference, listDifferingPreferences } from '../../features/transfer/backup/mergeSettings';
import { useDeviceTimeZone } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getLocalLists } from '../../store/listStores';
import { applyRestore } from '../../tasks/importFiles';
import type { EventContent } from '../../types/event';
import { StackScreen } from '../shared/StackScreen';
import { ConfirmFooter } from './ConfirmFooter';
import { EventPreviewRow } from './EventPreviewRow';
import { ItemChoice } from './ItemChoice';
import { MissingItemRow } from './MissingItemRow';
import { PreferenceSwitches } from './PreferenceSwitches';
import { PreviewList, PreviewRow } from './PreviewList';
import { describeRestoreResult, listRestoreChanges } from './restoreText';
import type { StepCallbacks } from './useTransferFlow';
import { VersionChoice } from './VersionChoice';

/** A string is the title of an unreadable event. */
type Item = EventDifference | ItemDifference | MissingItem | EventContent | string;

/** Follows the store, because a sync can change an event while the preview is open. */
function useBackupComparison(backup: Backup) {
  const replica = useStore(useRuntime().eventStore);
  return compareBackup(backup, replica);
}

export function RestorePreview({ backup, onSaved, onClose }: StepCallbacks & { backup: Backup }) {
  const t = useTranslator();
  const runtime = useRuntime();
  const settings = useStore(runtime.settingsStore);
  const comparison = useBackupComparison(backup);
  const backupDate = getLocalDate(Date.parse(backup.createdAt), useDeviceTimeZone());
  const [preferenceKeys, setPreferenceKeys] = useState(
    listDifferingPreferences(settings, backup.settings).filter(key => isDefaultPreference(settings, key)),
  );
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});
  const [omittedItems, setOmittedItems] = useState<ListItem[]>([]);
  const selectedBackup = { ...backup, lists: omitItems(backup.lists, omittedItems) };
  const differingIds = comparison.differences.map(({ backupVersion }) => backupVersion.id);
  const replacedIds = differingIds.filter(id => isSelectedById[id]);
  const lists = getLocalLists(runtime.listStores);
  const itemDifferences = listItemDifferences(lists, backup.lists);
  const replacedItemIds = itemDifferences
    .map(({ backupItem }) => backupItem.id)
    .filter(id => isSelectedById[id]);
  const choices = { preferenceKeys, replacedIds, replacedItemIds };
  const changes = listRestoreChanges({ backup: selectedBackup, comparison, choices }, settings, lists, t);
  const differences = [...comparison.differences, ...itemDifferences];
  const hasChanges = changes.length > 0;
  const noChangeText = t(
    differences.length + omittedItems.length > 0
      ? 'transfer.restore.nothingChosen'
      : 'transfer.restore.nothingNew',
  );

  async function saveBackupContents(): Promise<void> {
    await applyRestore(runtime, selectedBackup, choices);
    if (runtime.settingsStore.getState().notificationsEnabled) {
      void runtime.reminders.requestPermission();
    }
    onSaved({ key: 'transfer.restore.completed' }, describeRestoreResult(choices));
  }

  const getChoiceProps = (id: string) => ({
    isBackupSelected: isSelectedById[id] ?? false,
    onChange: (isSelected: boolean) => setIsSelectedById({ ...isSelectedById, [id]: isSelected }),
  });

  function renderItem(item: Item) {
    if (typeof item === 'string') {
      return <PreviewRow title={item} date={null} messages={[t('transfer.skipReasons.unreadable')]} />;
    }
    if ('backupVersion' in item) {
      return <VersionChoice {...item} {...getChoiceProps(item.backupVersion.id)} />;
    }
    if ('backupItem' in item) {
      return <ItemChoice {...item} {...getChoiceProps(item.backupItem.id)} />;
    }
    if ('missingItem' in item) {
      const otherItems = omittedItems.filter(omittedItem => omittedItem !== item.missingItem);
      return (
        <MissingItemRow
          {...item}
          ownPrayers={backup.lists.ownPrayers}
          isChecked={!omittedItems.includes(item.missingItem)}
          onChange={isChecked => setOmittedItems(isChecked ? otherItems : [...otherItems, item.missingItem])}
        />
      );
    }
    return (
      <EventPreviewRow
        event={item}
        messages={'originalEventId' in item ? [t('transfer.restore.copyHint')] : []}
      />
    );
  }

  return (
    <StackScreen
      title={t('transfer.restore.title')}
      footer={
        hasChanges ? (
          <ConfirmFooter label={t('transfer.restore.confirm')} onConfirm={saveBackupContents} />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <PreviewList<Item>
        title={t('transfer.restore.backupDate', { date: formatDate(backupDate, 'long', t) })}
        message={hasChanges ? changes.join('\n') : noChangeText}
        groups={[
          { id: 'different', items: differences },
          { id: 'toAdd', items: comparison.missingEvents },
          { id: 'itemsToAdd', items: listAllMissingItems(lists, backup.lists) },
          { id: 'setAside', items: comparison.missingCopies },
          { id: 'unchanged', items: comparison.identicalEvents },
          { id: 'damaged', items: backup.unreadableTitles },
        ]}
        renderItem={renderItem}
      >
        {backup.unreadableTitles.length > 0 && (
          <Notice
            isError
            message={t('transfer.restore.damagedEvents', { count: backup.unreadableTitles.length })}
          />
        )}
        {differingIds.length > 0 && (
          <Notice message={t('transfer.restore.differences', { count: differingIds.length })} />
        )}
        {differingIds.length > 1 && (
          <SwitchRow
            title={t('transfer.restore.selectAll')}
            value={replacedIds.length === differingIds.length}
            onChange={isOn =>
              setIsSelectedById({
                ...isSelectedById,
                ...Object.fromEntries(differingIds.map(id => [id, isOn])),
              })
            }
          />
        )}
        {itemDifferences.length > 0 && (
          <Notice message={t('transfer.restore.itemDifferences', { count: itemDifferences.length })} />
        )}
        <PreferenceSwitches
          currentSettings={settings}
          backupSettings={backup.settings}
          selectedKeys={preferenceKeys}
          onChange={setPreferenceKeys}
        />
      </PreviewList>
    </StackScreen>
  );
}
