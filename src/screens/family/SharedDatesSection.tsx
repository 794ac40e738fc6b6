import ListChecks from 'lucide-react-native/icons/list-checks';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import type { Follower } from '../../features/family/familyProtocol';
import { countSharedEvents } from '../../features/family/sharingDefaults';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOwnEvents } from '../../hooks/useEvents';
import { useFamilyState } from '../../hooks/useFamily';
import { useTranslator } from '../../i18n/useTranslator';
import { RemoveShareDialog } from './RemoveShareDialog';

function FollowerRow({ ownerId, follower }: { ownerId: string; follower: Follower }) {
  const t = useTranslator();
  const [isRemoving, setIsRemoving] = useState(false);
  const { followerId, displayName: name, email } = follower;
  return (
    <>
      <ListRow
        title={name}
        subtitle={email}
        trailing={
          <IconButton
            icon={X}
            label={t('family.owner.remove', { name })}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <RemoveShareDialog
          kind="follower"
          name={name}
          shareIds={{ ownerId, followerId }}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function SharedDatesSection({ ownerId }: { ownerId: string }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const followers = useFamilyState(state => state.followers);
  const sharedCount = countSharedEvents(useOwnEvents());
  return (
    <Section title={t('family.owner.title')}>
      <AppText variant="secondary" color="textSecondary">
        {t('family.visibility')}
      </AppText>
      <ListRow
        icon={ListChecks}
        title={t('family.owner.choose')}
        subtitle={
          sharedCount === 0
            ? t('family.owner.nothingShared')
            : t('family.owner.sharedCount', { count: sharedCount })
        }
        onPress={() => navigate('SharingChecklist', { isInviting: false })}
      />
      {followers.map(follower => (
        <FollowerRow key={follower.followerId} ownerId={ownerId} follower={follower} />
      ))}
      {followers.length === 0 && sharedCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('family.owner.noFollowers')}
        </AppText>
      )}
      <Button
        label={t('family.owner.invite')}
        icon={UserPlus}
        onPress={() => navigate('SharingChecklist', { isInviting: true })}
      />
    </Section>
  );
}
