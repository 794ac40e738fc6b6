import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/metrics';
import { NextFestivalReminder } from './NextReminder';
import { PermissionNotice } from './PermissionNotice';

type Props = {
  templeId: string;
  title: string;
  subtitle: string;
  /** A list shows the permission notice only under a switch that the user has just turned on. */
  isInList?: boolean;
};

export function FollowTempleSwitch({ templeId, title, subtitle, isInList }: Props) {
  const isFollowed = useSetting('followedTempleIds').includes(templeId);
  const updateSettings = useUpdateSettings();
  const [wasPressed, setWasPressed] = useState(false);

  function setFollowed(shouldFollow: boolean): void {
    setWasPressed(true);
    void updateSettings(({ followedTempleIds }) => {
      const otherIds = followedTempleIds.filter(id => id !== templeId);
      return { followedTempleIds: shouldFollow ? [...otherIds, templeId] : otherIds };
    });
  }

  return (
    <View style={styles.group}>
      <SwitchRow title={title} subtitle={subtitle} value={isFollowed} onChange={setFollowed} />
      {isFollowed && <NextFestivalReminder festivalId={templeId} />}
      {isFollowed && (wasPressed || !isInList) && <PermissionNotice />}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
