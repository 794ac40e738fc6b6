import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { Touchable } from '../../components/atoms/Touchable';
import { formatCityName } from '../../features/cities/cityText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';

export function CityButton() {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const cityName = formatCityName(useSetting('city'), t);
  return (
    <Touchable
      aria-label={t('city.button.label', { city: cityName })}
      accessibilityHint={t('city.button.hint')}
      fill="surface"
      onPress={() => navigation.navigate('CityPicker')}
      style={styles.button}
    >
      <Icon icon={MapPin} />
      <AppText variant="bodyStrong" color="brand" maxFontSizeMultiplier={1.4} style={styles.name}>
        {cityName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  name: { flexShrink: 1 },
});
