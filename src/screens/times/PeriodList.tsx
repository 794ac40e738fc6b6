import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/atoms/Pill';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { getGahName } from '../../features/calendar/parsiNames';
import { formatList } from '../../features/text';
import {
  CHOGHADIYA_QUALITIES,
  SLOTS_PER_HALF_DAY,
  type ChoghadiyaQuality,
} from '../../features/times/choghadiya';
import type { DaySchedule } from '../../features/times/daySchedule';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useCurrentInterval } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import type { Choghadiya, GahId, Interval } from '../../types/times';
import { QualityLabel } from '../shared/QualityLabel';

const GAH_ICONS: Record<GahId, LucideIcon> = {
  havan: Sunrise,
  rapithwin: Sun,
  secondHavan: Sun,
  uzirin: Sunset,
  aiwisruthrem: Moon,
  ushahin: MoonStar,
};

type RowProps = {
  name: string;
  interval: Interval;
  isCurrent: boolean;
  icon?: LucideIcon;
  quality?: ChoghadiyaQuality;
};

function PeriodRow({ name, interval, isCurrent, icon, quality }: RowProps) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const startTime = formatTime(interval.startMs);
  const endTime = formatTime(interval.endMs);
  const labelItems = [
    name,
    t('times.period.range', { startTime, endTime }),
    quality && t(`times.qualities.${quality}`),
    isCurrent && t('times.period.current'),
  ];
  return (
    <ListRow
      accessible
      role="group"
      aria-label={formatList(labelItems, t)}
      icon={icon}
      iconColor="accent"
      title={name}
      subtitle={`${startTime} – ${endTime}`}
      isHighlighted={isCurrent}
      status={
        (isCurrent || quality) && (
          <View style={styles.status}>
            {isCurrent && <Pill label={t('common.now')} />}
            {quality && <QualityLabel quality={quality} isHighlighted={isCurrent} />}
          </View>
        )
      }
    />
  );
}

type Props = { schedule: DaySchedule; currentSlotRef: Ref<View> };

/** The five Gahs, and the day and night Choghadiya. */
export function PeriodList({ schedule: { gahs, choghadiyas }, currentSlotRef }: Props) {
  const t = useTranslator();
  const currentGah = useCurrentInterval(gahs);
  const currentSlot = useCurrentInterval(choghadiyas);
  const renderSlot = (slot: Choghadiya, index: number) => (
    <View key={index} ref={slot === currentSlot ? currentSlotRef : undefined} collapsable={false}>
      <PeriodRow
        name={t(`times.choghadiyas.${slot.id}`)}
        quality={CHOGHADIYA_QUALITIES[slot.id]}
        interval={slot}
        isCurrent={slot === currentSlot}
      />
    </View>
  );
  return (
    <>
      <Section title={t('times.sections.gahs')}>
        {gahs.map(gah => (
          <PeriodRow
            key={gah.id}
            name={getGahName(gah.id, t)}
            icon={GAH_ICONS[gah.id]}
            interval={gah}
            isCurrent={gah === currentGah}
          />
        ))}
      </Section>
      <Section title={t('times.sections.dayChoghadiyas')}>
        {choghadiyas.slice(0, SLOTS_PER_HALF_DAY).map(renderSlot)}
      </Section>
      <Section title={t('times.sections.nightChoghadiyas')}>
        {choghadiyas.slice(SLOTS_PER_HALF_DAY).map(renderSlot)}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center' } });
