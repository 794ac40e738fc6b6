import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { spacing } from '../../theme/metrics';

type OptionProps = { label: string; isSelected: boolean; onSelect(): void; children: ReactNode };

export function VersionOption({ label, isSelected, onSelect, children }: OptionProps) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      fill={isSelected ? 'surfaceRaised' : 'surface'}
      onPress={onSelect}
    >
      <Row canWrap>
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'brand' : 'textSecondary'} />
        <Pill label={label} tone={isSelected ? 'accent' : 'neutral'} />
      </Row>
      {children}
    </Card>
  );
}

/** The options for one event, of which the user chooses one. */
export function VersionGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs, marginBottom: spacing.md } });
