import { memo } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { DateBadge } from '../../components/atoms/Badge';
import { ListRow } from '../../components/molecules/ListRow';
import { getNextFestivalRange } from '../../features/festivals/festivalOccurrences';
import { describeFestival } from '../../features/festivals/festivalText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { FestivalRule } from '../../types/festival';
import { useCountdownText } from './useCountdownText';
import { useUpcomingOptions } from './useUpcomingOptions';

/** A festival with its next occurrence. A tap opens its detail. */
export const FestivalRow = memo(function FestivalRow({ rule }: { rule: FestivalRule }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { name, summary } = describeFestival(rule, t);
  const nextRange = getNextFestivalRange(rule, useUpcomingOptions());
  const countdownText = useCountdownText(nextRange);
  return (
    <ListRow
      leading={<DateBadge date={nextRange.startDate} color="accent" />}
      title={name}
      subtitle={summary}
      onPress={() => navigate('FestivalDetail', { festivalId: rule.id })}
    >
      <AppText variant="secondaryStrong" color="accent">
        {countdownText}
      </AppText>
    </ListRow>
  );
});
