import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Moon } from '../../components/atoms/Moon';
import { NightCard } from '../../components/molecules/NightCard';
import { findMoonDay, getMoonPhaseName } from '../../features/times/moon';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';

type Props = { date: IsoDate; phase: number; style: StyleProp<ViewStyle> };

/** Draws and names `phase`, and says when `date` is Amas or Poonam. */
export function MoonCard({ date, phase, style }: Props) {
  const t = useTranslator();
  const city = useSetting('city');
  const moonDay = findMoonDay(date, city);
  const phaseName = getMoonPhaseName(phase, t);
  return (
    <NightCard accessible style={style}>
      <Moon phase={phase} isSouthernHemisphere={city.lat < 0} />
      <View style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {moonDay ? phaseName : t('today.moon')}
        </AppText>
        <AppText variant="bodyStrong">{moonDay ? t(`times.moonDays.${moonDay}`) : phaseName}</AppText>
      </View>
    </NightCard>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
