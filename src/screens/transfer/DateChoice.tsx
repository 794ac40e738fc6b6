import { AppText } from '../../components/atoms/AppText';
import type { DateDifference } from '../../features/transfer/import/importTypes';
import { useTranslator } from '../../i18n/useTranslator';
import { VersionFields } from '../shared/VersionFields';
import { VersionGroup, VersionOption } from './VersionOptions';

type Props = DateDifference & {
  selectedIds: ReadonlySet<string>;
  /** Replaces the selection among `ids` with `selectedIds`. */
  onSelect(ids: string[], selectedIds: string[]): void;
};

/** Shows the phone's and the file's date of one event, for the user to choose. */
export function DateChoice({ phoneVersion, fileVersion, namesake, selectedIds, onSelect }: Props) {
  const t = useTranslator();
  const ids = namesake ? [fileVersion.id, namesake.event.id] : [fileVersion.id];
  return (
    <VersionGroup title={phoneVersion.title}>
      <VersionOption
        label={t('transfer.restore.phoneVersion')}
        isSelected={!ids.some(id => selectedIds.has(id))}
        onSelect={() => onSelect(ids, [])}
      >
        <VersionFields event={phoneVersion} otherVersion={fileVersion} />
      </VersionOption>
      <VersionOption
        label={t('transfer.import.fileVersion')}
        isSelected={selectedIds.has(fileVersion.id)}
        onSelect={() => onSelect(ids, [fileVersion.id])}
      >
        <VersionFields event={fileVersion} otherVersion={phoneVersion} />
      </VersionOption>
      {namesake && (
        <VersionOption
          label={t('transfer.import.keepBoth')}
          isSelected={selectedIds.has(namesake.event.id)}
          onSelect={() => onSelect(ids, [namesake.event.id])}
        >
          <AppText>{t('transfer.import.namesake')}</AppText>
        </VersionOption>
      )}
    </VersionGroup>
  );
}
