import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { Sheet } from '../../components/organisms/Sheet';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { NextFestivalReminder } from './NextReminder';
import { PermissionNotice } from './PermissionNotice';
import { useCanRemind } from './useCanRemind';

type Props = {
  templeId: string;
  title: string;
  subtitle: string;
  /** In a list the space under the switch can be off screen, so a missing permission opens a sheet. */
  isInList?: boolean;
};

export function FollowTempleSwitch({ templeId, title, subtitle, isInList = false }: Props) {
  const t = useTranslator();
  const canRemind = useCanRemind();
  const isFollowed = useSetting('followedTempleIds').includes(templeId);
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && canRemind) {
    setIsSheetOpen(false);
  }

  function setFollowed(shouldFollow: boolean): void {
    setIsSheetOpen(isInList && shouldFollow && !canRemind);
    void updateSettings(({ followedTempleIds }) => {
      const otherIds = followedTempleIds.filter(id => id !== templeId);
      return { followedTempleIds: shouldFollow ? [...otherIds, templeId] : otherIds };
    });
  }

  return (
    <View style={styles.group}>
      <SwitchRow title={title} subtitle={subtitle} value={isFollowed} onChange={setFollowed} />
      {isFollowed && <NextFestivalReminder festivalId={templeId} />}
      {isFollowed && (canRemind || !isInList) && <PermissionNotice />}
      {isFollowed && isSheetOpen && (
        <Sheet title={t('notifications.permission.sheetTitle')} onClose={() => setIsSheetOpen(false)}>
          <PermissionNotice />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
