import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/atoms/AppLogo';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { spacing } from '../../theme/metrics';
import type { City } from '../../types/city';
import { CitySearch } from '../shared/CitySearch';
import { LocateButton } from '../shared/LocateButton';

export function WelcomeStep({ onChooseCity, onSkip }: { onChooseCity(): void; onSkip(): void }) {
  return (
    <ScrollContent contentContainerStyle={styles.page}>
      <View style={styles.center}>
        <AppLogo />
        <AppText role="heading" variant="title" color="brand" isCentered>
          Welcome to Divo
        </AppText>
        <AppText color="textSecondary" isCentered>
          Today’s Roj and Geh, the festivals and prayers, and every date your family keeps.
        </AppText>
      </View>
      <Button icon={MapPin} label="Choose my city" onPress={onChooseCity} />
      <Button variant="text" label="Skip for now" onPress={onSkip} />
    </ScrollContent>
  );
}

export function CityListStep({ onSelect, onSkip }: { onSelect(city: City): void; onSkip(): void }) {
  return (
    <ScrollContent>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" color="brand">
          Your city
        </AppText>
        <Chip label="Skip" onPress={onSkip} />
      </Row>
      <CitySearch onSelect={onSelect}>
        <AppText color="textSecondary">The Roj and the Gehs follow the sun where you are.</AppText>
        <LocateButton onSelect={onSelect} />
      </CitySearch>
    </ScrollContent>
  );
}

type NotificationStepProps = { city: City | null; onChangeCity(): void; onAllow(): void; onDecline(): void };

export function NotificationStep({ city, onChangeCity, onAllow, onDecline }: NotificationStepProps) {
  return (
    <ScrollContent contentContainerStyle={styles.page}>
      {city && (
        <ListRow
          icon={MapPin}
          title={`${city.name}, ${city.country}`}
          subtitle="Change city"
          onPress={onChangeCity}
        />
      )}
      <View style={styles.center}>
        <Prompt
          icon={Bell}
          title="Never miss a Roj"
          message="Divo can remind you of birthdays, anniversaries, prayers for the departed and the festivals you choose."
        />
      </View>
      <Button label="Allow notifications" onPress={onAllow} />
      <Button variant="text" label="Not now" onPress={onDecline} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  center: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
  header: { justifyContent: 'space-between', marginTop: spacing.xs },
});
