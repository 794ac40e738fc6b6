import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { getMonthlyRojIndex } from '../../features/events/eventDay';
import { buildSchedule, type ScheduleSection } from '../../features/events/remembranceSchedule';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { ObservanceRow } from './ObservanceRow';
import { NaamgrahanRow, ShareCard } from './RemembranceActions';

type Props = {
  event: EventContent;
  /** The observance that a reminder opened. Its row is highlighted, and receives `linkedRowRef`. */
  linkedId?: string;
  linkedRowRef?: Ref<View>;
  /** Absent for an event that the user cannot edit. */
  onEdit?(): void;
  /** Shown after the first section. */
  children?: ReactNode;
};

export function RemembranceSchedule({ event, linkedId, linkedRowRef, onEdit, children }: Props) {
  const t = useTranslator();
  const { topSection, laterSections, pastSection, nextIds } = buildSchedule(event, useDeviceDay());
  const pastCount = pastSection.observances.length;
  const [showsPast, setShowsPast] = useState(pastSection.observances.some(({ id }) => id === linkedId));

  const renderSection = ({ id, observances }: ScheduleSection) => (
    <Section key={id} title={t(`remembrance.sections.${id}`)}>
      {id === topSection.id && (
        <AppText variant="secondary" color="textSecondary">
          {t(onEdit ? 'remembrance.scheduleHint' : 'remembrance.readOnlyScheduleHint')}
        </AppText>
      )}
      {observances.map(observance => (
        <View
          key={observance.id}
          ref={observance.id === linkedId ? linkedRowRef : undefined}
          collapsable={false}
        >
          <ObservanceRow
            event={event}
            observance={observance}
            isNext={nextIds.includes(observance.id)}
            isHighlighted={observance.id === (linkedId ?? nextIds[0])}
          />
        </View>
      ))}
    </Section>
  );

  return (
    <>
      {renderSection(topSection)}
      <ShareCard event={event} />
      {onEdit && event.isYearKnown && getMonthlyRojIndex(event) === null && (
        <Notice
          message={t('remembrance.missingRoj.message')}
          action={{ label: t('remembrance.missingRoj.choose'), onPress: onEdit }}
        />
      )}
      <NaamgrahanRow eventId={event.id} />
      {children}
      {laterSections.map(renderSection)}
      {pastCount > 0 && (
        <Button
          label={showsPast ? t('remembrance.past.hide') : t('remembrance.past.show', { count: pastCount })}
          icon={showsPast ? ChevronUp : ChevronDown}
          variant="text"
          onPress={() => setShowsPast(!showsPast)}
        />
      )}
      {pastCount > 0 && showsPast && renderSection(pastSection)}
    </>
  );
}
