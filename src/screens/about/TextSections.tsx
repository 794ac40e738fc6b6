import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Section } from '../../components/molecules/Section';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';

export type TextSection = { titleKey: MessageKey; paragraphKeys: MessageKey[] };

export function TextSections({ sections }: { sections: TextSection[] }) {
  const t = useTranslator();
  return sections.map(({ titleKey, paragraphKeys }) => (
    <Section key={titleKey} title={t(titleKey)}>
      <Card>
        {paragraphKeys.map(key => (
          <AppText key={key}>{t(key)}</AppText>
        ))}
      </Card>
    </Section>
  ));
}
