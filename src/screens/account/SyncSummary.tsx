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
import { formatCount } from '../../features/text';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import type { SyncStatus } from '../../tasks/syncScheduler';
import { useInstantFormatter } from './useInstantFormatter';

function describeStatus({ isSyncing, failureCode }: SyncStatus, isComplete: boolean) {
  if (isSyncing) {
    return { icon: RefreshCw, label: 'Syncing…' };
  }
  if (failureCode === 'unreachable') {
    return { icon: CloudOff, label: 'No connection' };
  }
  if (failureCode !== null) {
    return { icon: CloudAlert, label: 'Could not sync' };
  }
  return isComplete
    ? { icon: CloudCheck, label: 'Up to date' }
    : { icon: CloudUpload, label: 'Not all synced' };
}

export function SyncSummary({
  session: { email, lastSyncedAtMs, hasUnreadableEvents },
}: {
  session: Session;
}) {
  const formatInstant = useInstantFormatter();
  const eventCount = useEventState(state => state.events.length);
  const pendingCount = useEventState(state => state.pendingRecords.length);
  const isComplete = pendingCount === 0 && lastSyncedAtMs !== null && !hasUnreadableEvents;
  const { icon, label } = describeStatus(useSyncStatus(), isComplete);
  return (
    <HeroCard>
      <View>
        <AppText variant="secondary" color="onBrandFill">
          Signed in as
        </AppText>
        <AppText variant="heading" color="onBrandFill">
          {email}
        </AppText>
      </View>
      <Row>
        <IconBadge icon={icon} color="accentFill" />
        <View style={styles.status}>
          <AppText accessibilityLiveRegion="polite" variant="bodyStrong" color="accentFill">
            {label}
          </AppText>
          <AppText variant="secondary" color="onBrandFill">
            {lastSyncedAtMs === null ? 'Not synced yet' : `Last synced ${formatInstant(lastSyncedAtMs)}`}
          </AppText>
        </View>
      </Row>
      <Row canWrap>
        <Pill tone="neutral" label={formatCount(eventCount, 'event')} />
        {pendingCount > 0 && <Pill label={`${formatCount(pendingCount, 'change')} waiting`} />}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
