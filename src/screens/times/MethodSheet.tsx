import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Sheet } from '../../components/organisms/Sheet';

const PARAGRAPHS = [
  'Divo works out sunrise, noon and sunset for your city on this phone. Your Agiary may follow a timetable that differs by up to 18 minutes; for a ceremony, follow your priest.',
  'Havan runs from sunrise to noon, when the sun is highest. Rapithwin takes the next three hours; from Mah Avan to the end of the Gathas it is Second Havan. Uzirin runs to sunset, Aiwisruthrem to twelve hours after noon, and Ushahin to the next sunrise.',
  'On a very short winter day, Uzirin begins halfway between noon and sunset.',
  'For the Choghadiya, the day and the night are each divided into eight equal parts.',
  '“Approximate” means that a day’s times were worked out just now, and were not among the 30 days that Divo keeps ready for your city.',
];

export function MethodSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="How these are calculated" onClose={onClose}>
      {PARAGRAPHS.map(paragraph => (
        <Card key={paragraph}>
          <AppText>{paragraph}</AppText>
        </Card>
      ))}
    </Sheet>
  );
}
