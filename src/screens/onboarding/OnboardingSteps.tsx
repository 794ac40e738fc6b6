import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/atoms/AppLogo';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Row';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatCityAndCountry } from '../../features/cities/cityText';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { City } from '../../types/city';
import { CitySearch } from '../shared/CitySearch';
import { LocateButton } from '../shared/LocateButton';
import { LANGUAGE_OPTIONS } from '../shared/settingOptions';

export function WelcomeStep({ onChooseCity, onSkip }: { onChooseCity(): void; onSkip(): void }) {
  const t = useTranslator();
  const updateSettings = useUpdateSettings();
  return (
    <ScrollContent contentContainerStyle={styles.page}>
      <View style={styles.languages}>
        <ChipGroup
          label={t('settings.names.language')}
          options={LANGUAGE_OPTIONS}
          value={t.language}
          onChange={language => void updateSettings({ language })}
        />
      </View>
      <View style={styles.center}>
        <AppLogo />
        <AppText role="heading" variant="title" color="brand" isCentered>
          {t('onboarding.welcome.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('onboarding.welcome.message')}
        </AppText>
      </View>
      <Button icon={MapPin} label={t('city.choose')} onPress={onChooseCity} />
      <Button variant="text" label={t('onboarding.welcome.skip')} onPress={onSkip} />
    </ScrollContent>
  );
}

export function CityListStep({ onSelect, onSkip }: { onSelect(city: City): void; onSkip(): void }) {
  const t = useTranslator();
  return (
    <ScrollContent>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" color="brand">
          {t('city.title')}
        </AppText>
        <Chip label={t('onboarding.city.skip')} onPress={onSkip} />
      </Row>
      <CitySearch onSelect={onSelect}>
        <AppText color="textSecondary">{t('onboarding.city.message')}</AppText>
        <LocateButton onSelect={onSelect} />
      </CitySearch>
    </ScrollContent>
  );
}

type NotificationStepProps = { city: City | null; onChangeCity(): void; onAllow(): void; onDecline(): void };

export function NotificationStep({ city, onChangeCity, onAllow, onDecline }: NotificationStepProps) {
  const t = useTranslator();
  return (
    <ScrollContent contentContainerStyle={styles.page}>
      {city && (
        <ListRow
          icon={MapPin}
          title={formatCityAndCountry(city, t)}
          subtitle={t('city.change')}
          onPress={onChangeCity}
        />
      )}
      <View style={styles.center}>
        <Prompt
          icon={Bell}
          title={t('onboarding.notifications.title')}
          message={t('onboarding.notifications.message')}
        />
      </View>
      <Button label={t('notifications.permission.allow')} onPress={onAllow} />
      <Button variant="text" label={t('onboarding.notifications.decline')} onPress={onDecline} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  languages: { alignItems: 'center' },
  center: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
  header: { justifyContent: 'space-between', marginTop: spacing.xs },
});
