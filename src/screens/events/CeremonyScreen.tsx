import { StackActions } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatDeviceTime } from '../../features/events/eventText';
import { getObservanceName, getObservanceType, isYearlyId } from '../../features/events/observanceNames';
import { listObservancePrayers } from '../../features/events/observancePrayers';
import {
  formatObservanceDate,
  formatObservanceGah,
  formatObservanceRoj,
  formatTimeAndPlace,
} from '../../features/events/observanceText';
import { buildObservanceOccurrence, type Observance } from '../../features/events/remembrance';
import { findObservance, hasSchedule } from '../../features/events/remembranceSchedule';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone, useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { CalendarEvent } from '../../types/event';
import { MissingEventScreen } from '../shared/MissingEventScreen';
import { PrayerRow } from '../shared/PrayerRow';
import { RemembranceHero } from '../shared/RemembranceHero';
import { StackScreen } from '../shared/StackScreen';
import { useOwnOrFollowedEvent } from '../shared/useEvent';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { CeremonyFields } from './CeremonyFields';
import { useCeremonyForm } from './useCeremonyForm';

type Props = { event: CalendarEvent; observance: Observance };

function CeremonyHero({ event, observance }: Props) {
  const t = useTranslator();
  const hourFormat = useHourFormat();
  const deviceTimeZone = useDeviceTimeZone();
  const detailLines = [
    formatTimeAndPlace(event, observance.id, hourFormat, t),
    formatDeviceTime(buildObservanceOccurrence(event, observance), deviceTimeZone, hourFormat, t),
    formatObservanceGah(observance, t),
    formatObservanceRoj(observance, event, t),
  ];
  return (
    <RemembranceHero>
      <AppText variant="secondaryStrong" color="accentFill">
        {event.title}
      </AppText>
      <AppText variant="heading" color="onBrandFill">
        {formatObservanceDate(observance, 'medium', t)}
      </AppText>
      <AppText variant="secondary" color="onBrandFill">
        {detailLines.filter(Boolean).join('\n')}
      </AppText>
    </RemembranceHero>
  );
}

function CeremonyPage({ event, observance }: Props) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { id } = observance;
  const form = useCeremonyForm(event, id);
  const { leaveScreen, discardDialog } = useLeaveGuard(form.hasChanges);

  async function saveAndLeave(): Promise<void> {
    if (await form.saveEdits()) {
      leaveScreen(StackActions.pop());
    }
  }

  const footer = form.hasChanges && (
    <>
      {form.saveError && <Notice isError message={t(form.saveError.key, form.saveError.values)} />}
      <Button label={t('editor.save')} isDisabled={!form.isValid} onPress={() => void saveAndLeave()} />
    </>
  );
  return (
    <StackScreen title={getObservanceName(id, t)} footer={footer}>
      <ScrollContent>
        <CeremonyHero event={event} observance={observance} />
        {!event.followedFrom && <CeremonyFields event={event} observance={observance} form={form} />}
        <Card fill="surfaceRaised">
          <AppText>{t(`remembrance.descriptions.${getObservanceType(id)}`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('remembrance.ceremony.advice')}
          </AppText>
        </Card>
        {isYearlyId(id) && (
          <ListRow
            icon={ScrollText}
            title={t('remembrance.ceremony.requestBaj')}
            onPress={() => navigate('NaamgrahanShare', { eventId: event.id, observanceId: id })}
          />
        )}
        <Section title={t('remembrance.ceremony.prayers')}>
          <AppText variant="secondary" color="textSecondary">
            {t('remembrance.ceremony.prayersNote')}
          </AppText>
          {listObservancePrayers(observance, event.reckoning).map(prayer => (
            <PrayerRow key={prayer.id} icon={BookOpen} prayer={prayer} />
          ))}
        </Section>
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}

export function CeremonyScreen({ route }: ScreenProps<'Ceremony'>) {
  const t = useTranslator();
  const { eventId, observanceId } = route.params;
  const event = useOwnOrFollowedEvent(eventId);
  if (!event) {
    return <MissingEventScreen />;
  }
  // A sync can change the event while this screen is open.
  const observance = hasSchedule(event) && findObservance(event, observanceId);
  return observance ? (
    <CeremonyPage event={event} observance={observance} />
  ) : (
    <StackScreen title={getObservanceName(observanceId, t)}>
      <ScrollContent>
        <Notice message={t('remembrance.ceremony.missing')} />
      </ScrollContent>
    </StackScreen>
  );
}
