import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { useTranslator } from '../../i18n/useTranslator';

/** Names prayers whose text the app lacks. */
export function KhordehAvestaCard({ titles }: { titles: string[] }) {
  const t = useTranslator();
  return (
    <Card>
      <AppText variant="secondary" color="textSecondary">
        {t('prayers.inKhordehAvesta')}
      </AppText>
      {titles.map(title => (
        <AppText key={title} variant="bodyStrong">
          {title}
        </AppText>
      ))}
    </Card>
  );
}
