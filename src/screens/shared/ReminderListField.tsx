import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Field } from '../../components/molecules/Field';
import { OptionSheet } from '../../components/organisms/OptionSheet';
import { MAX_REMINDER_COUNT } from '../../features/events/eventLimits';
import { formatLeadTime, getTiming, LEAD_TIMES } from '../../features/reminders/leadTimes';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { NextEventReminder } from './NextReminder';
import { PermissionNotice } from './PermissionNotice';

type Props = {
  event: EventContent;
  /** False while a form has no date, so that no next reminder is shown. */
  hasDate?: boolean;
  isUnsaved?: boolean;
  error?: string;
  onChange(reminders: number[]): void;
};

export function ReminderListField({ event, hasDate = true, isUnsaved, error, onChange }: Props) {
  const t = useTranslator();
  const [isAdding, setIsAdding] = useState(false);
  const { reminders } = event;
  const timing = getTiming(event);
  const buildOption = (value: number) => ({ value, label: formatLeadTime(value, timing, t) });
  return (
    <>
      <Field
        label={t('events.fields.reminders')}
        hint={
          reminders.length === MAX_REMINDER_COUNT
            ? t('editor.reminders.limit', { count: MAX_REMINDER_COUNT })
            : undefined
        }
        error={error}
      >
        {reminders.map(buildOption).map(({ value, label }) => (
          <Card key={value} style={styles.reminder}>
            <AppText variant="bodyStrong" style={styles.label}>
              {label}
            </AppText>
            <IconButton
              icon={X}
              label={t('editor.reminders.remove', { leadTime: label })}
              onPress={() => onChange(reminders.filter(minutes => minutes !== value))}
            />
          </Card>
        ))}
        {reminders.length > 0 && hasDate && <NextEventReminder event={event} isUnsaved={isUnsaved} />}
        {reminders.length < MAX_REMINDER_COUNT && (
          <Button
            label={t('editor.reminders.add')}
            icon={Plus}
            variant="text"
            onPress={() => setIsAdding(true)}
          />
        )}
      </Field>
      {reminders.length > 0 && <PermissionNotice />}
      {isAdding && (
        <OptionSheet
          title={t('editor.reminders.sheetTitle')}
          options={LEAD_TIMES[timing].filter(minutes => !reminders.includes(minutes)).map(buildOption)}
          value={null}
          onSelect={minutes => onChange([...reminders, minutes].sort((first, second) => second - first))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    paddingRight: spacing.xxs,
  },
  label: { flex: 1 },
});
