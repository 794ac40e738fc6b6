import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/atoms/Button';
import type { GreetingCard } from '../../features/wishes/greetingCards';
import { useTranslator } from '../../i18n/useTranslator';
import { GreetingCardSheet } from './GreetingCardSheet';

/** Opens a preview of `card`. `children` are fields that change it. */
export function WishesButton({ card, children }: { card: GreetingCard; children?: ReactNode }) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('festivals.wishes.title');
  return (
    <>
      <Button variant="festive" icon={Gift} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <GreetingCardSheet title={title} card={card} onClose={() => setIsOpen(false)}>
          {children}
        </GreetingCardSheet>
      )}
    </>
  );
}
