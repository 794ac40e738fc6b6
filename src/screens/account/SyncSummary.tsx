import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconBadge } from '../../components/atoms/Badge';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/organisms/HeroCard';
import type { Session } from '../../features/sync/replica';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import type { SyncStatus } from '../../tasks/syncScheduler';
import { useInstantFormatter } from './useInstantFormatter';

function describeStatus({ isSyncing, failureCode }: SyncStatus, isComplete: boolean, t: Translator) {
  if (isSyncing) {
    return { icon: RefreshCw, label: t('account.summary.syncing') };
  }
  if (failureCode === 'unreachable') {
    return { icon: CloudOff, label: t('account.summary.offline') };
  }
  if (failureCode !== null) {
    return { icon: CloudAlert, label: t('account.summary.failed') };
  }
  return isComplete
    ? { icon: CloudCheck, label: t('account.summary.complete') }
    : { icon: CloudUpload, label: t('account.summary.incomplete') };
}

export function SyncSummary({
  session: { email, lastSyncedAtMs, hasUnreadableEvents },
}: {
  session: Session;
}) {
  const t = useTranslator();
  const formatLastSynced = useInstantFormatter('lastSynced');
  const eventCount = useEventState(state => state.events.length);
  const pendingCount = useEventState(state => state.pendingRecords.length);
  const isComplete = pendingCount === 0 && lastSyncedAtMs !== null && !hasUnreadableEvents;
  const { icon, label } = describeStatus(useSyncStatus(), isComplete, t);
  return (
    <HeroCard>
      {email !== '' && (
        <View>
          <AppText variant="secondary" color="onBrandFill">
            {t('account.summary.emailLabel')}
          </AppText>
          <AppText variant="heading" color="onBrandFill">
            {email}
          </AppText>
        </View>
      )}
      <Row>
        <IconBadge icon={icon} color="accentFill" />
        <View style={styles.status}>
          <AppText accessibilityLiveRegion="polite" variant="bodyStrong" color="accentFill">
            {label}
          </AppText>
          <AppText variant="secondary" color="onBrandFill">
            {lastSyncedAtMs === null ? t('account.summary.neverSynced') : formatLastSynced(lastSyncedAtMs)}
          </AppText>
        </View>
      </Row>
      <Row canWrap>
        <Pill tone="neutral" label={t('common.eventCount', { count: eventCount })} />
        {pendingCount > 0 && <Pill label={t('account.summary.pendingCount', { count: pendingCount })} />}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
