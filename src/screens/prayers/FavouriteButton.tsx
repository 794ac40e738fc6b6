import Star from 'lucide-react-native/icons/star';
import { v4 as createUuid } from 'uuid';
import { IconButton } from '../../components/atoms/IconButton';
import { useFavouritePrayerIds } from '../../hooks/usePrayerLists';
import { useWriteReporter } from '../../hooks/useWriteReporter';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';

export function FavouriteButton({ prayerId }: { prayerId: string }) {
  const t = useTranslator();
  const { listStores } = useRuntime();
  const reportWrite = useWriteReporter('prayers.saveFailed');
  const isFavourite = useFavouritePrayerIds().includes(prayerId);

  function toggleFavourite(): void {
    void reportWrite(
      listStores.favouritePrayers.updateState(({ items }) => {
        const otherItems = items.filter(item => item.prayerId !== prayerId);
        return { items: isFavourite ? otherItems : [...otherItems, { id: createUuid(), prayerId }] };
      }),
    );
  }

  return (
    <IconButton
      icon={Star}
      label={isFavourite ? t('prayers.reader.removeFavourite') : t('prayers.reader.addFavourite')}
      isPrimary={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
