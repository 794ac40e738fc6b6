import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { getGahName } from '../../features/calendar/parsiNames';
import { formatPlaceName } from '../../features/cities/cityText';
import { useSetting } from '../../hooks/useSettings';
import type { MessageKey } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import type { GahId } from '../../types/times';
import { BlockedGahAlertsNotice } from '../shared/BlockedGahAlertsNotice';
import { useGahAlert } from '../shared/useGahAlert';

type SwitchGahIds = [GahId] | [GahId, GahId];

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

function GahSwitch({ gahIds, subtitleKey }: (typeof GAH_SWITCHES)[number]) {
  const t = useTranslator();
  const { isEnabled, setIsEnabled } = useGahAlert(gahIds[0]);
  return (
    <SwitchRow
      title={formatSwitchTitle(gahIds, t)}
      subtitle={t(subtitleKey)}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

export function GahAlertSection() {
  const t = useTranslator();
  const city = useSetting('city');
  return (
    <Section title={t('notifications.channels.gahAlerts')}>
      <AppText variant="secondary" color="textSecondary">
        {t(
          city.isOutsideCity
            ? 'notifications.gahAlerts.introductionNearCity'
            : 'notifications.gahAlerts.introduction',
          { city: formatPlaceName(city.name, t) },
        )}
      </AppText>
      <BlockedGahAlertsNotice />
      {GAH_SWITCHES.map(gahSwitch => (
        <GahSwitch key={gahSwitch.gahIds[0]} {...gahSwitch} />
      ))}
    </Section>
  );
}
