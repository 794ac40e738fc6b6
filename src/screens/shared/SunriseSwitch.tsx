import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useTranslator } from '../../i18n/useTranslator';

export function SunriseSwitch(props: { value: boolean; onChange(isBeforeSunrise: boolean): void }) {
  const t = useTranslator();
  return (
    <SwitchRow
      title={t('dates.beforeSunrise.title')}
      subtitle={t('dates.beforeSunrise.subtitle')}
      {...props}
    />
  );
}
