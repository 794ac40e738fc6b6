import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

type Props = { templeId: string; title: string; subtitle: string };

export function FollowTempleSwitch({ templeId, title, subtitle }: Props) {
  const isFollowed = useSetting('followedTempleIds').includes(templeId);
  const updateSettings = useUpdateSettings();

  function setFollowed(shouldFollow: boolean): void {
    void updateSettings(({ followedTempleIds }) => {
      const otherIds = followedTempleIds.filter(id => id !== templeId);
      return { followedTempleIds: shouldFollow ? [...otherIds, templeId] : otherIds };
    });
  }

  return <SwitchRow title={title} subtitle={subtitle} value={isFollowed} onChange={setFollowed} />;
}
