import { AppText } from '../../components/atoms/AppText';
import { formatItemDifference } from '../../features/localLists/itemText';
import type { ItemDifference } from '../../features/localLists/localLists';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import { PreviewMessages } from './PreviewList';
import { VersionGroup, VersionOption } from './VersionOptions';

type Props = ItemDifference & { isBackupSelected: boolean; onChange(isBackupSelected: boolean): void };

/** Shows the phone's and the backup's version of one item of a local list, for the user to choose one. */
export function ItemChoice({ isBackupSelected, onChange, ...difference }: Props) {
  const t = useTranslator();
  const { phoneText, backupText } = formatItemDifference(difference, { ownPrayers: useOwnPrayers(), t });
  return (
    <VersionGroup title={t(`transfer.restore.lists.${difference.listName}`)}>
      <VersionOption
        label={t('transfer.restore.phoneVersion')}
        isSelected={!isBackupSelected}
        onSelect={() => onChange(false)}
      >
        <AppText>{phoneText}</AppText>
      </VersionOption>
      <VersionOption
        label={t('transfer.restore.backupVersion')}
        isSelected={isBackupSelected}
        onSelect={() => onChange(true)}
      >
        <AppText>{backupText}</AppText>
        <PreviewMessages messages={[t('transfer.restore.replacesItem')]} />
      </VersionOption>
    </VersionGroup>
  );
}
