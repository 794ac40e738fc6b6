import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFamilyState } from '../../hooks/useFamily';
import { useTranslator } from '../../i18n/useTranslator';

export function FollowedListsSection() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const lists = useFamilyState(state => state.lists);
  return (
    <Section title={t('family.follower.title')}>
      {lists.map(({ ownerId, ownerName, events }) => (
        <ListRow
          key={ownerId}
          icon={Users}
          iconColor="personalEvent"
          title={t('family.fromOwner', { name: ownerName })}
          subtitle={t('common.eventCount', { count: events.length })}
          onPress={() => navigate('FollowedList', { ownerId })}
        />
      ))}
      {lists.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('family.follower.noLists')}
        </AppText>
      )}
      <Button
        label={t('family.follower.enterCode')}
        icon={KeyRound}
        variant="secondary"
        onPress={() => navigate('InvitationCode')}
      />
    </Section>
  );
}
