import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconBadge } from '../../components/atoms/Badge';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { Touchable } from '../../components/atoms/Touchable';
import { Section } from '../../components/molecules/Section';
import { getGahName } from '../../features/calendar/parsiNames';
import { listOverlappingGahs, type DaySchedule } from '../../features/times/daySchedule';
import { useCurrentGah, useRojDate } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { Gah, GahId } from '../../types/times';
import { BlockedGahAlertsNotice } from '../shared/BlockedGahAlertsNotice';
import { PermissionNotice } from '../shared/PermissionNotice';
import { TimetableNotice } from '../shared/TimetableNotice';
import { useGahAlert } from '../shared/useGahAlert';
import { PeriodSummary } from './PeriodSummary';

const GAH_ICONS: Record<GahId, LucideIcon> = {
  havan: Sunrise,
  rapithwin: Sun,
  secondHavan: Sun,
  uzirin: Sunset,
  aiwisruthrem: Moon,
  ushahin: MoonStar,
};

/** Below this screen width, divided by the system text scale, the times need the room of the icon. */
const MIN_WIDTH_FOR_ICON = 375;

type RowProps = { gah: Gah; isCurrent: boolean };

function AlertBell({ gah, isCurrent }: RowProps) {
  const t = useTranslator();
  const { isEnabled, setIsEnabled } = useGahAlert(gah.id);
  const disabledColor = isCurrent ? 'onBrandFill' : 'textSecondary';
  return (
    <Touchable
      role="switch"
      aria-label={t('times.alert', { gah: getGahName(gah.id, t) })}
      aria-checked={isEnabled}
      fill={isEnabled ? 'accentFill' : undefined}
      onPress={() => setIsEnabled(!isEnabled)}
      style={styles.bell}
      pressedStyle={styles.pressed}
    >
      <Icon icon={isEnabled ? BellRing : BellOff} color={isEnabled ? 'onAccentFill' : disabledColor} />
    </Touchable>
  );
}

function GahRow({ gah, isCurrent }: RowProps) {
  const t = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card fill={isCurrent ? 'brandFill' : 'surface'} style={styles.row}>
      {width / fontScale >= MIN_WIDTH_FOR_ICON && (
        <IconBadge icon={GAH_ICONS[gah.id]} color={isCurrent ? 'accentFill' : 'accent'} />
      )}
      <PeriodSummary name={getGahName(gah.id, t)} interval={gah} isCurrent={isCurrent} />
      <AlertBell gah={gah} isCurrent={isCurrent} />
    </Card>
  );
}

/** The five Gahs, each with the switch of its alert. Until sunrise, a running early Havan follows them. */
export function GahList({ schedule }: { schedule: DaySchedule }) {
  const t = useTranslator();
  const currentStartMs = useCurrentGah()?.startMs;
  const isRunningDay = useRojDate() === schedule.date;
  const gahs =
    isRunningDay && schedule.nextHavan?.startMs === currentStartMs
      ? listOverlappingGahs(schedule)
      : schedule.gahs;
  const hasAlerts = useSetting('gahAlertIds').length > 0;
  return (
    <Section title={t('times.sections.gahs')}>
      {gahs.map(gah => (
        <GahRow key={gah.startMs} gah={gah} isCurrent={gah.startMs === currentStartMs} />
      ))}
      <TimetableNotice schedule={schedule} />
      {hasAlerts && (
        <>
          <PermissionNotice />
          <BlockedGahAlertsNotice />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingRight: spacing.xs },
  bell: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.7 },
});
