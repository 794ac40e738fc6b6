import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { needsUserAction } from '../../tasks/syncScheduler';
import { StackScreen } from '../shared/StackScreen';
import { SyncNotices } from '../shared/SyncNotices';
import { FollowedListsSection } from './FollowedListsSection';
import { SharedDatesSection } from './SharedDatesSection';

function SignedOutView() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const isAvailable = useRuntime().services.account !== null;
  return (
    <>
      <Prompt icon={Users} title={t('family.introduction.title')} message={t('family.introduction.message')}>
        {isAvailable && (
          <Button label={t('family.signedOut.openAccount')} onPress={() => navigate('Account')} />
        )}
        <AppText variant="secondary" color="textSecondary" isCentered>
          {isAvailable ? t('family.signedOut.message') : t('family.unavailable')}
        </AppText>
      </Prompt>
      {isAvailable && <Notice icon={ShieldCheck} message={t('family.visibility')} />}
    </>
  );
}

/** SyncNotices reports the failures that need the user's action. */
function ConnectionNotice() {
  const t = useTranslator();
  const { account } = useRuntime();
  const { sharesFailureCode: failureCode, isSyncing } = useSyncStatus();
  if (failureCode === null || needsUserAction(failureCode)) {
    return null;
  }
  return (
    <Notice
      icon={CloudOff}
      message={failureCode === 'unreachable' ? t('family.offline') : t(`account.failures.${failureCode}`)}
      action={{ label: t('common.tryAgain'), isBusy: isSyncing, onPress: () => void account.syncNow() }}
    />
  );
}

function SignedInView({ userId }: { userId: string }) {
  const { account } = useRuntime();
  useEffect(() => void account.syncNow(), [account]);
  return (
    <>
      <ConnectionNotice />
      <SyncNotices />
      <SharedDatesSection ownerId={userId} />
      <FollowedListsSection />
    </>
  );
}

export function FamilyScreen() {
  const t = useTranslator();
  const userId = useEventState(state => state.session?.userId);
  return (
    <StackScreen title={t('family.title')}>
      <ScrollContent>
        {userId === undefined ? <SignedOutView /> : <SignedInView userId={userId} />}
      </ScrollContent>
    </StackScreen>
  );
}
