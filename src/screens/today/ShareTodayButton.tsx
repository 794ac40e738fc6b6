import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { IconButton } from '../../components/atoms/IconButton';
import { buildDayCard } from '../../features/wishes/greetingCards';
import { useToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { GreetingCardSheet } from '../shared/GreetingCardSheet';
import { useDayFestivals } from '../shared/useDayFestivals';

/** A card is read later in the day, so before sunrise it already has the Roj that is about to begin. */
function TodayCardSheet({ onClose }: { onClose(): void }) {
  const t = useTranslator();
  const reckoning = useSetting('reckoning');
  const day = useDayFestivals(useToday());
  return (
    <GreetingCardSheet title={t('today.share')} card={buildDayCard(day, reckoning, t)} onClose={onClose} />
  );
}

export function ShareTodayButton() {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('today.share')} onPress={() => setIsOpen(true)} />
      {isOpen && <TodayCardSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
