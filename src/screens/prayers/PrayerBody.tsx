import { StyleSheet } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { listPassages, type Passage } from '../../features/prayers/passages';
import { describePrayer, type Prayer, type PrayerText } from '../../features/prayers/prayerCatalog';
import { useCurrentGah } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { CountedPrayer } from './CountedPrayer';
import { Ornament } from './Ornament';
import { ReaderText } from './ReaderText';
import { Verse } from './Verse';

function Instruction({ children }: { children: string }) {
  return (
    <ReaderText variant="body" color="accent" isCentered>
      {children}
    </ReaderText>
  );
}

function TextHeading({ text }: { text: PrayerText }) {
  const t = useTranslator();
  return (
    <ReaderText role="heading" variant="heading" color="brand" isCentered style={styles.heading}>
      {describePrayer(text, t).title}
    </ReaderText>
  );
}

function PassageList({ passages }: { passages: Passage[] }) {
  return passages.map((passage, index) => <PassageView key={index} passage={passage} />);
}

function PassageView({ passage }: { passage: Passage }) {
  const t = useTranslator();
  switch (passage.kind) {
    case 'heading':
      return <TextHeading text={passage.text} />;
    case 'recitationNote':
      return <Instruction>{describePrayer(passage.text, t).recitationNote}</Instruction>;
    case 'instruction':
      return <Instruction>{t(`prayers.instructions.${passage.id}`)}</Instruction>;
    case 'verse':
      return <Verse lines={passage.lines} />;
    case 'counted':
      return <CountedPrayer {...passage} />;
    case 'reference':
      return (
        <Card fill="surfaceRaised" style={styles.reference}>
          <TextHeading text={passage.text} />
          <PassageList passages={passage.passages} />
        </Card>
      );
  }
}

/** The recitation note and the text of `prayer`. */
export function PrayerBody({ prayer }: { prayer: Prayer }) {
  const t = useTranslator();
  const gah = useCurrentGah();
  return (
    <>
      <Instruction>{describePrayer(prayer, t).recitationNote}</Instruction>
      <Ornament />
      <PassageList passages={listPassages(prayer, gah?.id)} />
      <Ornament />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  reference: { padding: spacing.xs },
});
