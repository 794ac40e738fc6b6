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
import { listRestoreChanges, PREFERENCE_FORMATTERS } from './restoreText';
import type { StepCallbacks } from './useTransferFlow';

/** A string is the title of an unreadable event. */
function RestoreRow({ item }: { item: RestoreItem | string }) {
  const t = useTranslator();
  return typeof item === 'string' ? (
    <PreviewRow title={item} date={null} messages={[t('transfer.skipReasons.unreadable')]} />
  ) : (
    <EventPreviewRow
      event={item.event}
      messages={item.action === 'add' ? [] : [t(`transfer.restore.actions.${item.action}`)]}
    />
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
    onSaved({ key: 'transfer.restore.completed' }, { key: 'transfer.restore.nextStep' });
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
      <PreviewList<RestoreItem | string>
        title={t('transfer.restore.backupDate', { date: formatDate(backupDate, 'long', t) })}
        message={hasChanges ? changes.join('\n') : t('transfer.restore.nothingNew')}
        groups={[
          { id: 'toAdd', items: plan.items.filter(item => item.action === 'add') },
          { id: 'toUpdate', items: plan.items.filter(item => item.action === 'update') },
          { id: 'unchanged', items: plan.items.filter(item => !isWritten(item)) },
          { id: 'damaged', items: plan.unreadableTitles },
        ]}
        renderItem={item => <RestoreRow item={item} />}
      >
        {plan.unreadableTitles.length > 0 && (
          <Notice
            isError
            message={t('transfer.restore.damagedEvents', { count: plan.unreadableTitles.length })}
          />
        )}
        {differingKeys.length > 0 && <Section title={t('transfer.restore.settings')} />}
        {differingKeys.map(key => {
          const formatValue = PREFERENCE_FORMATTERS[key];
          return (
            <SwitchRow
              key={key}
              title={t('common.labelAndValue', {
                label: t(`settings.names.${key}`),
                value: formatValue(plan.settings, t),
              })}
              subtitle={t('transfer.restore.currentValue', { value: formatValue(settings, t) })}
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
