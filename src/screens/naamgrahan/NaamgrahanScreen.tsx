import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Notice } from '../../components/molecules/Notice';
import { HeroCard } from '../../components/organisms/HeroCard';
import { ListContent } from '../../components/organisms/ScrollContent';
import { listGroupEntries } from '../../features/naamgrahan/naamgrahanText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNaamgrahan } from '../../hooks/useNaamgrahan';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { NAME_GROUPS } from '../../types/naamgrahan';
import { RemembranceHero } from '../shared/RemembranceHero';
import { StackScreen } from '../shared/StackScreen';
import { NameRow } from './NameRow';

export function NaamgrahanScreen({ navigation, route }: ScreenProps<'Naamgrahan'>) {
  const t = useTranslator();
  const group = route.params?.group ?? 'departed';
  const entries = useNaamgrahan();
  const groupEntries = listGroupEntries(entries, group);
  const [isOrdering, setIsOrdering] = useState(false);
  const Hero = group === 'living' ? HeroCard : RemembranceHero;

  const header = (
    <View style={styles.block}>
      <ChipGroup
        label={t('naamgrahan.groupLabel')}
        options={NAME_GROUPS.map(value => ({ value, label: t(`naamgrahan.groups.${value}`) }))}
        value={group}
        onChange={value => navigation.setParams({ group: value })}
      />
      <Hero>
        <View>
          <AppText role="heading" variant="heading" color="accentFill">
            {groupEntries.length > 0
              ? t('naamgrahan.nameCount', { count: groupEntries.length })
              : t('naamgrahan.noNames')}
          </AppText>
          <AppText variant="secondary" color="onBrandFill">
            {t(`naamgrahan.introductions.${group}`)}
          </AppText>
        </View>
      </Hero>
      {entries.length > 0 && !isOrdering && (
        <Button
          label={t('naamgrahan.share.title')}
          icon={Share}
          variant="secondary"
          onPress={() => navigation.navigate('NaamgrahanShare')}
        />
      )}
    </View>
  );
  const listFooter = (
    <View style={styles.block}>
      {groupEntries.length > 1 && (
        <Button
          label={t('naamgrahan.order.start')}
          icon={ArrowUpDown}
          variant="text"
          onPress={() => setIsOrdering(true)}
        />
      )}
      <Notice icon={Smartphone} message={t('naamgrahan.storageNote')} />
    </View>
  );
  return (
    <StackScreen
      title={t('naamgrahan.title')}
      footer={
        isOrdering ? (
          <Button label={t('common.done')} onPress={() => setIsOrdering(false)} />
        ) : (
          <Button
            label={t('naamgrahan.editor.newTitle')}
            icon={Plus}
            onPress={() => navigation.navigate('NaamgrahanEditor', { group })}
          />
        )
      }
    >
      <ListContent
        data={groupEntries}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={header}
        ListFooterComponent={isOrdering ? null : listFooter}
        renderItem={({ item, index }) => (
          <NameRow
            entry={item}
            index={index}
            isLast={index === groupEntries.length - 1}
            isOrdering={isOrdering}
          />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.sm, paddingVertical: spacing.xxs } });
