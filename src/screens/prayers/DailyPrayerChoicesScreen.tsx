import { useState } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ListContent } from '../../components/organisms/ScrollContent';
import { SelectField } from '../../components/organisms/SelectField';
import { getGahName } from '../../features/calendar/parsiNames';
import { buildChoice, listDailyOptions, type DailyOption } from '../../features/prayers/dailyPrayers';
import { describePrayer, isSaidInGah } from '../../features/prayers/prayerCatalog';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDailyPrayerChoices, useOwnPrayers } from '../../hooks/usePrayerLists';
import { useWriteReporter } from '../../hooks/useWriteReporter';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { GAH_IDS, type GahId } from '../../types/times';
import { StackScreen } from '../shared/StackScreen';

/** The name of a heading, or an option. */
type ChoiceRow = 'obligatory' | 'extras' | 'fromBook' | DailyOption;

function OptionRow({ gahId, option }: { gahId: GahId; option: DailyOption }) {
  const t = useTranslator();
  const { listStores } = useRuntime();
  const reportWrite = useWriteReporter('prayers.saveFailed');
  const { title, subtitle } = describePrayer(option.prayer, t);

  function saveChoice(isIncluded: boolean): void {
    const choice = buildChoice(gahId, option.prayerId, isIncluded);
    void reportWrite(
      listStores.dailyPrayerChoices.updateState(({ items }) => ({
        items: [...items.filter(({ id }) => id !== choice.id), choice],
      })),
    );
  }

  return isSaidInGah(option.prayer, gahId) ? (
    <SwitchRow title={title} subtitle={subtitle} value={option.isIncluded} onChange={saveChoice} />
  ) : (
    <ListRow
      accessible
      title={title}
      subtitle={t('prayers.daily.choices.otherGah', { gah: getGahName(gahId, t) })}
    />
  );
}

export function DailyPrayerChoicesScreen({ route }: ScreenProps<'DailyPrayerChoices'>) {
  const t = useTranslator();
  const choices = useDailyPrayerChoices();
  const ownPrayers = useOwnPrayers();
  const [gahId, setGahId] = useState(route.params.gahId);
  const { opening, extras, closing } = listDailyOptions(gahId, choices, ownPrayers);
  const rows: ChoiceRow[] = [
    'obligatory',
    ...opening,
    ...closing,
    'extras',
    ...extras.filter(({ prayer }) => prayer.kind !== 'omitted'),
    'fromBook',
    ...extras.filter(({ prayer }) => prayer.kind === 'omitted'),
  ];
  return (
    <StackScreen title={t('prayers.daily.choose')}>
      <ListContent
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.prayerId)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Section title={t(`prayers.daily.choices.${item}`)} />
          ) : (
            <OptionRow gahId={gahId} option={item} />
          )
        }
        ListHeaderComponent={
          <SelectField
            label={t('prayers.daily.choices.gah')}
            hint={t('prayers.daily.choices.introduction')}
            options={GAH_IDS.map(value => ({ value, label: getGahName(value, t) }))}
            value={gahId}
            onChange={setGahId}
          />
        }
      />
    </StackScreen>
  );
}
