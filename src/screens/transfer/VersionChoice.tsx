import type { EventDifference } from '../../features/transfer/backup/compareBackup';
import { useTranslator } from '../../i18n/useTranslator';
import { VersionFields } from '../shared/VersionFields';
import { VersionGroup, VersionOption } from './VersionOptions';

type Props = EventDifference & { isBackupSelected: boolean; onChange(isBackupSelected: boolean): void };

/** Shows the phone's and the backup's version of one event, for the user to choose one. */
export function VersionChoice({ phoneVersion, backupVersion, isBackupSelected, onChange }: Props) {
  const t = useTranslator();
  return (
    <VersionGroup title={phoneVersion.title}>
      <VersionOption
        label={t('transfer.restore.phoneVersion')}
        isSelected={!isBackupSelected}
        onSelect={() => onChange(false)}
      >
        <VersionFields event={phoneVersion} otherVersion={backupVersion} />
      </VersionOption>
      <VersionOption
        label={t('transfer.restore.backupVersion')}
        isSelected={isBackupSelected}
        onSelect={() => onChange(true)}
      >
        <VersionFields event={backupVersion} otherVersion={phoneVersion} />
      </VersionOption>
    </VersionGroup>
  );
}
