import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { getGahName } from '../../features/calendar/parsiNames';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { GahId } from '../../types/times';

/** Rapithwin and Second Havan share a switch, so that the noon alert does not stop with the season. */
const GAH_SWITCHES: { gahIds: GahId[]; subtitle: string }[] = [
  { gahIds: ['havan'], subtitle: 'At sunrise' },
  { gahIds: ['rapithwin', 'secondHavan'], subtitle: 'Around noon' },
  { gahIds: ['uzirin'], subtitle: 'In the afternoon' },
  { gahIds: ['aiwisruthrem'], subtitle: 'At sunset' },
  { gahIds: ['ushahin'], subtitle: 'Around midnight' },
];

export function GahAlertSection() {
  const t = useTranslator();
  const city = useSetting('city');
  const enabledIds = useSetting('gahAlertIds');
  const updateSettings = useUpdateSettings();

  function updateAlerts(gahIds: GahId[], isEnabled: boolean): void {
    void updateSettings(({ gahAlertIds }) => {
      const otherIds = gahAlertIds.filter(id => !gahIds.includes(id));
      return { gahAlertIds: isEnabled ? [...otherIds, ...gahIds] : otherIds };
    });
  }

  return (
    <Section title="Geh alerts">
      <AppText variant="secondary" color="textSecondary">
        An alert as each Geh begins in {city.name}.
      </AppText>
      {GAH_SWITCHES.map(({ gahIds, subtitle }) => (
        <SwitchRow
          key={subtitle}
          title={gahIds.map(id => getGahName(id, t)).join(' or ')}
          subtitle={subtitle}
          value={gahIds.some(id => enabledIds.includes(id))}
          onChange={isEnabled => updateAlerts(gahIds, isEnabled)}
        />
      ))}
    </Section>
  );
}
