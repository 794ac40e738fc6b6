import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { ListRow } from '../../components/molecules/ListRow';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDay, getReckoningName } from '../../features/calendar/parsiNames';
import { getSunriseDate } from '../../features/events/eventDay';
import { joinDetails } from '../../features/text';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { RECKONINGS } from '../../types/calendar';
import { DateField } from '../shared/DateField';
import { SunriseSwitch } from '../shared/SunriseSwitch';
import type { Converter } from './useConverter';

/** Shows a Gregorian date in every reckoning. The selected one gives the next dates and the saved event. */
export function ToParsiPanel({ converter: { input, updateInput } }: { converter: Converter }) {
  const t = useTranslator();
  return (
    <>
      <DateField
        label={t('events.fields.date')}
        value={input.date}
        onChange={date => updateInput({ date })}
      />
      <SunriseSwitch
        value={input.isBeforeSunrise}
        onChange={isBeforeSunrise => updateInput({ isBeforeSunrise })}
      />
      <View role="radiogroup" aria-label={t('settings.names.reckoning')} style={styles.results}>
        {RECKONINGS.map(reckoning => {
          const parsiDate = convertToParsiDate(getSunriseDate(input), reckoning);
          const isSelected = reckoning === input.reckoning;
          return (
            <ListRow
              key={reckoning}
              role="radio"
              aria-checked={isSelected}
              title={formatParsiDay(parsiDate, t)}
              subtitle={joinDetails(
                t('dates.parsi.year', { year: parsiDate.year }),
                getReckoningName(reckoning, t),
              )}
              isHighlighted={isSelected}
              trailing={isSelected && <Icon icon={Check} color="onBrandFill" />}
              onPress={() => updateInput({ reckoning })}
            />
          );
        })}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('converter.rojDuration')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.xs } });
