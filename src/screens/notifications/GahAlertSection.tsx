import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { getGahName } from '../../features/calendar/parsiNames';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { MessageKey } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { GahId } from '../../types/times';
import { useOpenSystemSettings } from '../shared/useOpenSystemSettings';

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

function BlockedChannelNotice() {
  const t = useTranslator();
  const { permissionStore } = useRuntime().reminders;
  const isBlocked = useStore(permissionStore, state => state.restrictions.includes('gahAlertChannel'));
  const openSystemSettings = useOpenSystemSettings();
  return (
    isBlocked && (
      <Notice
        icon={BellOff}
        message={t('notifications.gahAlerts.blocked')}
        action={{
          label: t('notifications.gahAlerts.unblock'),
          onPress: () => openSystemSettings('gahAlertChannel'),
        }}
      />
    )
  );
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
        {t(
          city.isOutsideCity
            ? 'notifications.gahAlerts.introductionNearCity'
            : 'notifications.gahAlerts.introduction',
          { city: city.name },
        )}
      </AppText>
      <BlockedChannelNotice />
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
