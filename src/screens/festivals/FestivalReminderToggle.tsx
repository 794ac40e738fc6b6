import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { SelectField } from '../../components/organisms/SelectField';
import { useHourFormat } from '../../hooks/useClock';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { FestivalReminder } from '../../types/settings';
import { listLeadTimeOptions } from '../shared/leadTimeOptions';
import { NextFestivalReminder } from '../shared/NextReminder';
import { PermissionNotice } from '../shared/PermissionNotice';

/** `title` is the label of the switch. */
export function FestivalReminderToggle({ festivalId, title }: { festivalId: string; title: string }) {
  const t = useTranslator();
  const defaultReminder = { festivalId, enabled: false, minutesBefore: useSetting('defaultReminderMinutes') };
  const reminder =
    useSetting('festivalReminders').find(storedReminder => storedReminder.festivalId === festivalId) ??
    defaultReminder;
  const hourFormat = useHourFormat();
  const updateSettings = useUpdateSettings();

  function updateReminder(change: Partial<FestivalReminder>): void {
    void updateSettings(({ festivalReminders }) => ({
      festivalReminders: [
        ...festivalReminders.filter(storedReminder => storedReminder.festivalId !== festivalId),
        { ...reminder, ...change },
      ],
    }));
  }

  return (
    <View style={styles.group}>
      <SwitchRow
        icon={Bell}
        title={title}
        value={reminder.enabled}
        onChange={enabled => updateReminder({ enabled })}
      />
      {reminder.enabled && (
        <>
          <PermissionNotice />
          <SelectField
            label={t('festivals.reminder.leadTime')}
            options={listLeadTimeOptions(hourFormat, t)}
            value={reminder.minutesBefore}
            onChange={minutesBefore => updateReminder({ minutesBefore })}
          />
          <NextFestivalReminder festivalId={festivalId} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
