import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';

/** Names prayers whose text the app lacks. */
export function KhordehAvestaCard({ titles }: { titles: string[] }) {
  return (
    <Card>
      <AppText variant="secondary" color="textSecondary">
        In your Khordeh Avesta
      </AppText>
      {titles.map(title => (
        <AppText key={title} variant="bodyStrong">
          {title}
        </AppText>
      ))}
    </Card>
  );
}
