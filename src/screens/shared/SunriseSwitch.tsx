import { SwitchRow } from '../../components/molecules/SwitchRow';

export function SunriseSwitch(props: { value: boolean; onChange(isBeforeSunrise: boolean): void }) {
  return <SwitchRow title="Before sunrise" subtitle="Takes the previous day’s Roj" {...props} />;
}
