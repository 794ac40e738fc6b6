import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useEventState } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { SignedInView } from './SignedInView';
import { SignedOutView } from './SignedOutView';

function UnavailableView() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <Prompt icon={CloudOff} title={t('account.unavailable.title')} message={t('account.unavailable.message')}>
      <Button label={t('account.unavailable.makeBackup')} onPress={() => navigate('Transfer')} />
    </Prompt>
  );
}

export function AccountScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const isAvailable = useRuntime().services.account !== null;
  const session = useEventState(state => state.session);
  const accountView = session ? <SignedInView session={session} /> : <SignedOutView />;
  return (
    <StackScreen title={t('account.title')}>
      {/* The key returns the scroll position to the top after a sign-in or a sign-out. */}
      <ScrollContent key={session?.id}>
        {isAvailable ? accountView : <UnavailableView />}
        <ListRow
          icon={ShieldCheck}
          title={t('account.privacy.title')}
          subtitle={t('account.privacy.subtitle')}
          onPress={() => navigate('Privacy')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
