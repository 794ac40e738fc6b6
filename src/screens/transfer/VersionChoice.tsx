import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import type { EventDifference } from '../../features/transfer/backup/compareBackup';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { VersionFields } from '../shared/VersionFields';

type OptionProps = {
  label: string;
  event: EventContent;
  otherVersion: EventContent;
  isSelected: boolean;
  onSelect(): void;
};

function VersionOption({ label, event, otherVersion, isSelected, onSelect }: OptionProps) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      fill={isSelected ? 'surfaceRaised' : 'surface'}
      onPress={onSelect}
    >
      <Row canWrap>
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'brand' : 'textSecondary'} />
        <Pill label={label} tone={isSelected ? 'accent' : 'neutral'} />
      </Row>
      <VersionFields event={event} otherVersion={otherVersion} />
    </Card>
  );
}

type Props = EventDifference & { isBackupSelected: boolean; onChange(isBackupSelected: boolean): void };

/** Shows the phone's and the backup's version of one event, for the user to choose one. */
export function VersionChoice({ phoneVersion, backupVersion, isBackupSelected, onChange }: Props) {
  const t = useTranslator();
  return (
    <View role="radiogroup" aria-label={phoneVersion.title} style={styles.group}>
      <AppText role="heading" variant="bodyStrong">
        {phoneVersion.title}
      </AppText>
      <VersionOption
        label={t('transfer.restore.phoneVersion')}
        event={phoneVersion}
        otherVersion={backupVersion}
        isSelected={!isBackupSelected}
        onSelect={() => onChange(false)}
      />
      <VersionOption
        label={t('transfer.restore.backupVersion')}
        event={backupVersion}
        otherVersion={phoneVersion}
        isSelected={isBackupSelected}
        onSelect={() => onChange(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs, marginBottom: spacing.md } });
