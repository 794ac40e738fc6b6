import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { Button } from '../../components/atoms/Button';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import { listGroupPrayers } from '../../features/prayers/prayerGroups';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import { OCCASION_IDS } from '../../types/prayer';
import { PrayerRow } from '../shared/PrayerRow';
import { StackScreen } from '../shared/StackScreen';

const KIND_ICONS = {
  text: BookOpen,
  sequence: BookOpen,
  repeated: Repeat,
  own: NotebookPen,
  omitted: BookMarked,
};

/** The prayers of an occasion, of a section of the book, or of the user. */
export function PrayerGroupScreen({ route, navigation }: ScreenProps<'PrayerGroup'>) {
  const t = useTranslator();
  const ownPrayers = useOwnPrayers();
  const { groupId } = route.params;
  const occasionId = OCCASION_IDS.find(id => id === groupId);
  const addButton = (
    <Button
      variant={occasionId ? 'secondary' : 'primary'}
      icon={Plus}
      label={t('prayers.own.add')}
      onPress={() => navigation.navigate('PrayerEditor', { occasionId })}
    />
  );
  return (
    <StackScreen
      title={t(`prayers.groups.${groupId}`)}
      footer={(occasionId || groupId === 'own') && addButton}
    >
      <ListContent
        data={listGroupPrayers(groupId, ownPrayers)}
        renderItem={({ item }) => (
          <PrayerRow
            prayer={item}
            icon={KIND_ICONS[item.kind]}
            iconColor={item.kind === 'omitted' ? 'textSecondary' : 'brand'}
          />
        )}
        ListEmptyComponent={
          <Prompt
            icon={NotebookPen}
            title={t('prayers.own.empty.title')}
            message={t('prayers.own.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
