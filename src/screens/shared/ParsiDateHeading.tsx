import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { DisplayName } from '../../components/atoms/DisplayName';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { RECKONING_NAMES } from '../../data/names';
import {
  formatMahAndYear,
  formatParsiDate,
  getDayKindName,
  getDayName,
} from '../../features/calendar/parsiNames';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import type { ParsiDate } from '../../types/calendar';

/** The Roj, Mah and year at the top of a hero card. A tap opens Roj Detail. */
export function ParsiDateHeading({ parsiDate }: { parsiDate: ParsiDate }) {
  const navigation = useAppNavigation();
  const script = useSetting('nameScript');
  const reckoning = useSetting('reckoning');
  return (
    <Pressable
      role="button"
      aria-label={formatParsiDate(parsiDate, script)}
      onPress={() => navigation.navigate('RojDetail', { day: parsiDate })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row style={styles.captionRow}>
        <AppText variant="secondaryStrong" color="accentFill">
          {joinDetails(getDayKindName(parsiDate), reckoning !== 'shenshai' && RECKONING_NAMES[reckoning])}
        </AppText>
        <Icon icon={ChevronRight} color="accentFill" />
      </Row>
      <DisplayName name={getDayName(parsiDate, script)} color="onBrandFill" />
      <AppText color="onBrandFill">{formatMahAndYear(parsiDate, script)}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  captionRow: { justifyContent: 'space-between' },
  pressed: { opacity: 0.7 },
});
