import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Sheet } from '../../components/organisms/Sheet';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';

const PARAGRAPH_KEYS: MessageKey[] = [
  'times.method.sunTimes',
  'times.method.gahs',
  'times.method.shortDay',
  'times.method.choghadiyas',
  'times.method.approximate',
];

export function MethodSheet({ onClose }: { onClose(): void }) {
  const t = useTranslator();
  return (
    <Sheet title={t('times.method.title')} onClose={onClose}>
      {PARAGRAPH_KEYS.map(key => (
        <Card key={key}>
          <AppText>{t(key)}</AppText>
        </Card>
      ))}
    </Sheet>
  );
}
