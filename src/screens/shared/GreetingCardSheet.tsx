import Send from 'lucide-react-native/icons/send';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { GreetingCardView } from '../../components/organisms/GreetingCardView';
import { Sheet } from '../../components/organisms/Sheet';
import type { GreetingCard } from '../../features/wishes/greetingCards';
import { useOperationStatus } from '../../hooks/useOperationStatus';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { radius, spacing } from '../../theme/metrics';

const MAX_CARD_SIZE = 400;

type Props = {
  title: string;
  card: GreetingCard;
  onClose(): void;
  /** Fields that change `card`. */
  children?: ReactNode;
};

/** Shows `card`, and sends it as an image through the share sheet. */
export function GreetingCardSheet({ title, card, onClose, children }: Props) {
  const t = useTranslator();
  const { fileExchange, viewCapture } = useRuntime().services;
  const { isBusy, hasFailed, trackOperation } = useOperationStatus();
  const cardRef = useRef<View>(null);
  const size = Math.min(MAX_CARD_SIZE, useWindowDimensions().width - 2 * spacing.md);

  async function shareCard(): Promise<void> {
    const base64 = await viewCapture.capturePng(cardRef);
    await fileExchange.shareFile({ name: 'divo-card.png', mimeType: 'image/png', base64 }, card.message);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.preview}>
        <GreetingCardView ref={cardRef} card={card} size={size} />
      </View>
      {children}
      {hasFailed && <Notice isError message={t('common.shareFailed')} />}
      <Button
        icon={Send}
        label={t('festivals.wishes.sendCard')}
        isBusy={isBusy}
        onPress={() => trackOperation(shareCard())}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', marginBottom: spacing.xxs, overflow: 'hidden', borderRadius: radius.md },
});
