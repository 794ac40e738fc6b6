import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Section } from '../../components/molecules/Section';

/** Renders one section for each entry of `paragraphsByTitle`. */
export function TextSections({ paragraphsByTitle }: { paragraphsByTitle: Record<string, string[]> }) {
  return Object.entries(paragraphsByTitle).map(([title, paragraphs]) => (
    <Section key={title} title={title}>
      <Card>
        {paragraphs.map(paragraph => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
    </Section>
  ));
}
