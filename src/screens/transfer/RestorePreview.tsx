import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate } from '../../features/calendar/timeZone';
import { isDefaultPreference, listDifferingPreferences } from '../../features/transfer/backup/mergeSettings';
import { isWritten, type RestoreItem, type RestorePlan } from '../../features/transfer/backup/planRestore';
import { useDeviceTimeZone } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { applyRestore } from '../../tasks/importFiles';
import { StackScreen } from '../shared/StackScreen';
import { ConfirmFooter } from './ConfirmFooter';
import { EventPreviewRow } from './EventPreviewRow';
import { PreviewList, PreviewRow } from './PreviewList';
import { ACTION_DESCRIPTIONS, listRestoreChanges, PREFERENCE_TEXTS } from './restoreText';
import { SKIP_MESSAGES } from './transferText';
import type { StepCallbacks } from './useTransferFlow';

/** A string is the title of an unreadable event. */
function renderItem(item: RestoreItem | string) {
  return typeof item === 'string' ? (
    <PreviewRow title={item} date={null} remarks={[SKIP_MESSAGES.unreadable]} />
  ) : (
    <EventPreviewRow event={item.event} remarks={ACTION_DESCRIPTIONS[item.action]} />
  );
}

export function RestorePreview({ plan, onSaved, onClose }: StepCallbacks & { plan: RestorePlan }) {
  const t = useTranslator();
  const runtime = useRuntime();
  const settings = useStore(runtime.settingsStore);
  const backupDate = getLocalDate(Date.parse(plan.createdAt), useDeviceTimeZone());
  const differingKeys = listDifferingPreferences(settings, plan.settings);
  const [selectedKeys, setSelectedKeys] = useState(
    differingKeys.filter(key => isDefaultPreference(settings, key)),
  );
  const changes = listRestoreChanges(plan, settings, selectedKeys.length, t);
  const hasChanges = changes.length > 0;

  async function saveBackupContents(): Promise<void> {
    await applyRestore(runtime, plan, selectedKeys);
    if (runtime.settingsStore.getState().notificationsEnabled) {
      void runtime.reminders.requestPermission();
    }
    onSaved('Backup restored', 'Its events are in Calendar and Agenda. Nothing on this phone was deleted.');
  }

  return (
    <StackScreen
      title="Restore a backup"
      footer={
        hasChanges ? (
          <ConfirmFooter label="Restore" onConfirm={saveBackupContents} />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      <PreviewList<RestoreItem | string>
        title={`Backup of ${formatDate(backupDate, 'long', t)}`}
        message={hasChanges ? changes.join('\n') : 'Nothing new to restore'}
        groups={[
          { name: 'To add', items: plan.items.filter(item => item.action === 'add') },
          { name: 'To update', items: plan.items.filter(item => item.action === 'update') },
          { name: 'Unchanged', items: plan.items.filter(item => !isWritten(item)) },
          { name: 'Damaged', items: plan.unreadableTitles },
        ]}
        renderItem={renderItem}
      >
        {plan.unreadableTitles.length > 0 && (
          <Notice
            isError
            message={t('transfer.restore.damagedEvents', { count: plan.unreadableTitles.length })}
          />
        )}
        {differingKeys.length > 0 && <Section title="Settings to restore" />}
        {differingKeys.map(key => {
          const { name, formatValue } = PREFERENCE_TEXTS[key];
          return (
            <SwitchRow
              key={key}
              title={`${name}: ${formatValue(plan.settings, t)}`}
              subtitle={`On this phone: ${formatValue(settings, t)}`}
              value={selectedKeys.includes(key)}
              onChange={isOn =>
                setSelectedKeys(
                  isOn ? [...selectedKeys, key] : selectedKeys.filter(selectedKey => selectedKey !== key),
                )
              }
            />
          );
        })}
      </PreviewList>
    </StackScreen>
  );
}
