import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { formatNumberedNames, type NaamgrahanDocument } from '../../features/naamgrahan/naamgrahanDocument';
import { useTranslator } from '../../i18n/useTranslator';

export function DocumentPreview({ title, lines, sections }: NaamgrahanDocument) {
  const t = useTranslator();
  return (
    <Card fill="surfaceRaised">
      <AppText role="heading" variant="heading" color="brand">
        {title}
      </AppText>
      {lines.map(line => (
        <AppText key={line}>{line}</AppText>
      ))}
      {sections.map(({ group, heading, names }) => (
        <View key={group}>
          <AppText variant="secondaryStrong" color="accent">
            {heading}
          </AppText>
          <AppText>{formatNumberedNames(names, t)}</AppText>
        </View>
      ))}
    </Card>
  );
}
