import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { IconButton } from '../../components/atoms/IconButton';
import type { DayOccurrences } from '../../features/agenda/occurrences';
import { buildDayCard } from '../../features/wishes/greetingCards';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { GreetingCardSheet } from '../shared/GreetingCardSheet';

export function ShareTodayButton({ day }: { day: DayOccurrences }) {
  const t = useTranslator();
  const reckoning = useSetting('reckoning');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('today.share')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <GreetingCardSheet
          title={t('today.share')}
          card={buildDayCard(day, reckoning, t)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
