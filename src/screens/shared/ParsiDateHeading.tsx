import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { DisplayName } from '../../components/atoms/DisplayName';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import {
  formatMahAndYear,
  formatParsiDate,
  getDayName,
  getReckoningName,
} from '../../features/calendar/parsiNames';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { ParsiDate } from '../../types/calendar';

type Props = {
  parsiDate: ParsiDate;
  /** Names even Shenshai, for a screen that also shows another reckoning. */
  namesReckoning?: boolean;
};

/** The Roj, Mah and year at the top of a hero card. A tap opens Roj Detail. */
export function ParsiDateHeading({ parsiDate, namesReckoning }: Props) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const reckoning = useSetting('reckoning');
  return (
    <Touchable
      aria-label={formatParsiDate(parsiDate, t)}
      onPress={() => navigation.navigate('RojDetail', { day: parsiDate })}
      pressedStyle={styles.pressed}
    >
      <Row style={styles.captionRow}>
        <AppText variant="secondaryStrong" color="accentFill">
          {joinDetails(
            t(`dates.parsi.dayKinds.${parsiDate.kind}`),
            (namesReckoning || reckoning !== 'shenshai') && getReckoningName(reckoning, t),
          )}
        </AppText>
        <Icon icon={ChevronRight} color="accentFill" />
      </Row>
      <DisplayName name={getDayName(parsiDate, t)} color="onBrandFill" />
      <AppText color="onBrandFill" maxFontSizeMultiplier={1.5}>
        {formatMahAndYear(parsiDate, t)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  captionRow: { justifyContent: 'space-between' },
  pressed: { opacity: 0.7 },
});
