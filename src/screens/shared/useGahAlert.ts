import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { GahId } from '../../types/times';

/** These share one alert, so that the noon alert does not stop with the season. */
const NOON_GAH_IDS: GahId[] = ['rapithwin', 'secondHavan'];

/** Returns the state of the alert at the start of `gahId`. */
export function useGahAlert(gahId: GahId) {
  const enabledIds = useSetting('gahAlertIds');
  const updateSettings = useUpdateSettings();
  const gahIds = NOON_GAH_IDS.includes(gahId) ? NOON_GAH_IDS : [gahId];

  function setIsEnabled(isEnabled: boolean): void {
    void updateSettings(({ gahAlertIds }) => {
      const otherIds = gahAlertIds.filter(id => !gahIds.includes(id));
      return { gahAlertIds: isEnabled ? [...otherIds, ...gahIds] : otherIds };
    });
  }

  return { isEnabled: gahIds.some(id => enabledIds.includes(id)), setIsEnabled };
}
