import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

type Props = { templeId: string; title: string; subtitle: string };

export function FollowTempleSwitch({ templeId, title, subtitle }: Props) {
  const isFollowed = useSetting('followedTempleIds').includes(templeId);
  const updateSettings = useUpdateSettings();

  function setFollowed(shouldFollow: boolean): void {
    void updateSettings(({ followedTempleIds, festivalReminders }) => {
      const otherIds = followedTempleIds.filter(id => id !== templeId);
      return {
        followedTempleIds: shouldFollow ? [...otherIds, templeId] : otherIds,
        // Without a stored choice, a temple reminds exactly while it is followed.
        festivalReminders: festivalReminders.filter(({ festivalId }) => festivalId !== templeId),
      };
    });
  }

  return <SwitchRow title={title} subtitle={subtitle} value={isFollowed} onChange={setFollowed} />;
}
