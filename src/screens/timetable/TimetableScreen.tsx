import { CommonActions } from '@react-navigation/native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { OptionList } from '../../components/molecules/OptionList';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { computeMeanNoonMs } from '../../features/times/timetable';
import { useCityTimeFormatter, useClockValue } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { TIMETABLE_KINDS } from '../../types/times';
import { StackScreen } from '../shared/StackScreen';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { AgiaryFields } from './AgiaryFields';
import { TimetablePreview } from './TimetablePreview';
import { useTimetableForm } from './useTimetableForm';

export function TimetableScreen() {
  const t = useTranslator();
  const showToast = useToast();
  const formatTime = useCityTimeFormatter();
  const city = useSetting('city');
  const meanNoonMs = useClockValue(nowMs => computeMeanNoonMs(nowMs, city));
  const form = useTimetableForm();
  const { leaveScreen, discardDialog } = useLeaveGuard(form.hasChanges);

  async function saveAndLeave(): Promise<void> {
    if (await form.saveTimetable()) {
      showToast('timetable.saved');
      leaveScreen(CommonActions.goBack());
    }
  }

  return (
    <StackScreen
      title={t('settings.names.timetable')}
      footer={
        <Button
          label={t('timetable.save')}
          isBusy={form.isSaving}
          isDisabled={!form.hasChanges || !form.timetable}
          onPress={() => void saveAndLeave()}
        />
      }
    >
      <ScrollContent>
        <AppText color="textSecondary">{t('timetable.introduction')}</AppText>
        <OptionList
          label={t('settings.names.timetable')}
          options={TIMETABLE_KINDS.map(kind => ({
            value: kind,
            label: t(`settings.timetables.${kind}`),
            description: t(`timetable.descriptions.${kind}`, { time: formatTime(meanNoonMs) }),
          }))}
          value={form.values.kind}
          onChange={kind => form.editValues({ kind })}
        />
        {form.values.kind === 'agiary' && <AgiaryFields form={form} />}
        {form.timetable && <TimetablePreview timetable={form.timetable} />}
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}
