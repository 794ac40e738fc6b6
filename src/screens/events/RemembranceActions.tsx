import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share-2';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { ListRow } from '../../components/molecules/ListRow';
import {
  formatComingDates,
  formatFirstDaysNotice,
  formatFirstYearDates,
} from '../../features/events/remembranceMessages';
import { isInFirstDays, isInFirstYear } from '../../features/events/remembranceSchedule';
import { formatRecitedName } from '../../features/naamgrahan/naamgrahanText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHourFormat } from '../../hooks/useClock';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useNaamgrahan } from '../../hooks/useNaamgrahan';
import { useShareText } from '../../hooks/useShareText';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';

export function ShareCard({ event }: { event: EventContent }) {
  const t = useTranslator();
  const day = useDeviceDay();
  const options = { hourFormat: useHourFormat(), t };
  const shareText = useShareText();
  const isFirstYear = isInFirstYear(event, day);
  return (
    <Card fill="surfaceRaised">
      <AppText variant="secondary">{t('remembrance.priestAdvice')}</AppText>
      {isInFirstDays(event, day) && (
        <Button
          label={t('remembrance.share.firstDays')}
          icon={Share}
          onPress={() => shareText(formatFirstDaysNotice(event, options))}
        />
      )}
      <Button
        label={t(isFirstYear ? 'remembrance.share.firstYear' : 'remembrance.share.comingDates')}
        icon={Share}
        variant="secondary"
        onPress={() =>
          shareText(
            isFirstYear ? formatFirstYearDates(event, options) : formatComingDates(event, day, options),
          )
        }
      />
    </Card>
  );
}

/** Adds the person of a remembrance to the Naamgrahan, or shows how they are named there. */
export function NaamgrahanRow({ eventId }: { eventId: string }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const entry = useNaamgrahan().find(candidate => candidate.eventId === eventId);
  return entry ? (
    <ListRow
      icon={ScrollText}
      title={t('naamgrahan.remembrance.added')}
      subtitle={formatRecitedName(entry, t)}
      onPress={() => navigate('Naamgrahan')}
    />
  ) : (
    <ListRow
      icon={ScrollText}
      title={t('naamgrahan.remembrance.add')}
      subtitle={t('naamgrahan.subtitle')}
      onPress={() => navigate('NaamgrahanEditor', { eventId })}
    />
  );
}
