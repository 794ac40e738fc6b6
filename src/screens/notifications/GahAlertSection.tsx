import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { getGahName } from '../../features/calendar/parsiNames';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { MessageKey } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import type { GahId } from '../../types/times';

type SwitchGahIds = [GahId] | [GahId, GahId];

/** Rapithwin and Second Havan share a switch, so that the noon alert does not stop with the season. */
const GAH_SWITCHES: { gahIds: SwitchGahIds; subtitleKey: MessageKey }[] = [
  { gahIds: ['havan'], subtitleKey: 'notifications.gahAlerts.startTimes.havan' },
  { gahIds: ['rapithwin', 'secondHavan'], subtitleKey: 'notifications.gahAlerts.startTimes.rapithwin' },
  { gahIds: ['uzirin'], subtitleKey: 'notifications.gahAlerts.startTimes.uzirin' },
  { gahIds: ['aiwisruthrem'], subtitleKey: 'notifications.gahAlerts.startTimes.aiwisruthrem' },
  { gahIds: ['ushahin'], subtitleKey: 'notifications.gahAlerts.startTimes.ushahin' },
];

function formatSwitchTitle([gahId, otherGahId]: SwitchGahIds, t: Translator): string {
  const gah = getGahName(gahId, t);
  return otherGahId
    ? t('notifications.gahAlerts.eitherGah', { gah, otherGah: getGahName(otherGahId, t) })
    : gah;
}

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
    <Section title={t('notifications.channels.gahAlerts')}>
      <AppText variant="secondary" color="textSecondary">
        {t('notifications.gahAlerts.introduction', { city: city.name })}
      </AppText>
      {GAH_SWITCHES.map(({ gahIds, subtitleKey }) => (
        <SwitchRow
          key={gahIds[0]}
          title={formatSwitchTitle(gahIds, t)}
          subtitle={t(subtitleKey)}
          value={gahIds.some(id => enabledIds.includes(id))}
          onChange={isEnabled => updateAlerts(gahIds, isEnabled)}
        />
      ))}
    </Section>
  );
}
