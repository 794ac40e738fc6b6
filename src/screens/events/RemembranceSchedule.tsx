import Share from 'lucide-react-native/icons/share-2';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { getMonthlyRojIndex } from '../../features/events/eventDay';
import { buildSchedule, formatScheduleText } from '../../features/events/remembranceSchedule';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useShareText } from '../../hooks/useShareText';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { ObservanceRow } from './ObservanceRow';

export function RemembranceSchedule({ event, onEdit }: { event: EventContent; onEdit(): void }) {
  const t = useTranslator();
  const { rojDate } = useDeviceDay();
  const shareText = useShareText();
  const sections = buildSchedule(event, rojDate);
  const nextDate = sections
    .flatMap(({ observances }) => observances.map(({ date }) => date))
    .sort()
    .find(date => date >= rojDate);
  return (
    <>
      {event.isYearKnown && getMonthlyRojIndex(event) === null && (
        <Notice
          message={t('remembrance.missingRoj.message')}
          action={{ label: t('remembrance.missingRoj.choose'), onPress: onEdit }}
        />
      )}
      <Notice
        message={t('remembrance.scheduleAdvice')}
        action={{
          label: t('remembrance.share'),
          icon: Share,
          onPress: () => shareText(formatScheduleText(event, rojDate, t)),
        }}
      />
      {sections.map(({ id, observances }) => (
        <Section key={id} title={t(`remembrance.sections.${id}`)}>
          {observances.map(observance => (
            <ObservanceRow
              key={observance.id}
              event={event}
              observance={observance}
              isNext={observance.date === nextDate}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
