import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { NightCard } from '../../components/molecules/NightCard';
import { Section } from '../../components/molecules/Section';
import { CHOGHADIYA_QUALITIES, SLOTS_PER_HALF_DAY } from '../../features/times/choghadiya';
import { useCurrentInterval } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Choghadiya } from '../../types/times';
import { QUALITY_COLORS } from '../shared/QualityLabel';
import { PeriodSummary } from './PeriodSummary';

type RowProps = { slot: Choghadiya; isCurrent: boolean; ref?: Ref<View> };

function SlotRow({ slot, isCurrent, ref }: RowProps) {
  const t = useTranslator();
  const { colors } = useTheme();
  const quality = CHOGHADIYA_QUALITIES[slot.id];
  const barColor = colors[isCurrent ? 'accentFill' : QUALITY_COLORS[quality]];
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.row, isCurrent && { backgroundColor: colors.brandFill }]}
    >
      <View style={[styles.bar, { backgroundColor: barColor }]} />
      <PeriodSummary
        name={t(`times.choghadiyas.${slot.id}`)}
        interval={slot}
        isCurrent={isCurrent}
        quality={quality}
      />
    </View>
  );
}

type Props = { choghadiyas: Choghadiya[]; currentSlotRef: Ref<View> };

export function ChoghadiyaTables({ choghadiyas, currentSlotRef }: Props) {
  const t = useTranslator();
  const currentSlot = useCurrentInterval(choghadiyas);
  const rows = choghadiyas.map((slot, index) => (
    <SlotRow
      key={index}
      ref={slot === currentSlot ? currentSlotRef : undefined}
      slot={slot}
      isCurrent={slot === currentSlot}
    />
  ));
  return (
    <>
      <Section title={t('times.sections.dayChoghadiyas')}>
        <Card fill="surfaceRaised" style={styles.table}>
          {rows.slice(0, SLOTS_PER_HALF_DAY)}
        </Card>
      </Section>
      <Section title={t('times.sections.nightChoghadiyas')}>
        <NightCard style={styles.table}>{rows.slice(SLOTS_PER_HALF_DAY)}</NightCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, padding: spacing.xs },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md - spacing.xs,
  },
  bar: { width: 4, marginVertical: spacing.xxs, borderRadius: radius.pill },
});
