import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconBadge } from '../../components/atoms/Badge';
import { Card } from '../../components/atoms/Card';
import { Pill } from '../../components/atoms/Pill';
import { formatCountdown } from '../../features/festivals/festivalText';
import { useToday } from '../../hooks/useClock';
import { radius, spacing } from '../../theme/metrics';
import type { DateRange } from '../../types/calendar';

type Props = { icon: LucideIcon; name: string; summary: string; nextRange: DateRange };

/** At title size on a narrow phone, such a word breaks in two and such a name fills the screen. */
const LONG_NAME_PATTERN = /\w{13}|.{36}/;

/** The top card of Festival Detail and Roj Detail. */
export function DetailHero({ icon, name, summary, nextRange }: Props) {
  const today = useToday();
  return (
    <Card fill="brandFill" style={styles.hero}>
      <IconBadge icon={icon} color="accentFill" />
      <AppText
        role="heading"
        variant={LONG_NAME_PATTERN.test(name) ? 'heading' : 'title'}
        color="onBrandFill"
        isCentered
      >
        {name}
      </AppText>
      <AppText color="onBrandFill" isCentered>
        {summary}
      </AppText>
      <Pill label={formatCountdown(nextRange, today)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.lg, borderRadius: radius.lg },
});
