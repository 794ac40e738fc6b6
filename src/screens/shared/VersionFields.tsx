import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { listVersionFields } from '../../features/sync/versionFields';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';

type Props = { event: EventContent; otherVersion?: EventContent };

/** Shows what tells `event` from `otherVersion`, or all its details when there is no other. */
export function VersionFields({ event, otherVersion }: Props) {
  const t = useTranslator();
  const hourFormat = useHourFormat();
  return listVersionFields(event, otherVersion, { hourFormat, t }).map(({ id, text, isDifferent }) => (
    <View key={id}>
      <AppText variant="secondary" color={isDifferent ? 'accent' : 'textSecondary'}>
        {isDifferent
          ? t('account.conflict.differingField', { label: t(`events.fields.${id}`) })
          : t(`events.fields.${id}`)}
      </AppText>
      <AppText variant={isDifferent ? 'bodyStrong' : 'body'}>{text}</AppText>
    </View>
  ));
}
