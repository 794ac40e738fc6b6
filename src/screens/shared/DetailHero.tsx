import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatFestivalDates } from '../../features/festivals/festivalText';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { DateRange } from '../../types/calendar';
import { useCountdownText } from './useCountdownText';

type Props = { caption?: string; name: string; summary: string; nextRange: DateRange };

/** At title size on a narrow phone, such a word breaks in two and such a name fills the screen. */
const LONG_NAME_PATTERN = /\w{12}|.{36}/;

/** The top card of Festival Detail and Roj Detail. */
export function DetailHero({ caption, name, summary, nextRange }: Props) {
  const t = useTranslator();
  const countdownText = useCountdownText(nextRange);
  const isLongName = LONG_NAME_PATTERN.test(name);
  return (
    <HeroCard>
      <View style={styles.text}>
        {caption !== undefined && (
          <AppText variant="secondaryStrong" color="accentFill">
            {caption}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={isLongName ? 'heading' : 'title'}
          color="onBrandFill"
          maxFontSizeMultiplier={isLongName ? 1.4 : 1}
        >
          {name}
        </AppText>
        <AppText color="onBrandFill" maxFontSizeMultiplier={1.4}>
          {summary}
        </AppText>
      </View>
      <Row canWrap>
        <Pill label={countdownText} />
        <AppText variant="secondaryStrong" color="onBrandFill" style={styles.dates}>
          {formatFestivalDates(nextRange, t)}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xxs }, dates: { flexShrink: 1 } });
