import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { TextField } from '../../components/molecules/TextField';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { DateField } from '../shared/DateField';
import { RemembranceHero } from '../shared/RemembranceHero';
import { StackScreen } from '../shared/StackScreen';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { ConfirmRojSheet } from './ConfirmRojSheet';
import { SunriseField } from './DayFields';
import { useEventForm } from './useEventForm';

const INITIAL_VALUES = { type: 'remembrance' } as const;

/** Creates a remembrance from three answers, with the editor's rules and defaults. */
export function RemembranceStartScreen() {
  const t = useTranslator();
  const [unconfirmedEvent, setUnconfirmedEvent] = useState<EventContent | null>(null);
  const { formWithText: form, submitForm } = useEventForm({
    initialValues: INITIAL_VALUES,
    onSubmit: async event => setUnconfirmedEvent(event),
  });
  const { leaveScreen, discardDialog } = useLeaveGuard(form.hasChanges);
  const scrollRef = useRef<ScrollView>(null);
  const hasName = form.event.title.trim() !== '';

  function submitAnswers(): void {
    Keyboard.dismiss();
    // On a small screen, the field that is still unanswered can be out of view.
    if (hasName) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
    void submitForm();
  }

  function openSavedEvent(): void {
    setUnconfirmedEvent(null);
    leaveScreen(StackActions.replace('EventDetail', { eventId: form.event.id }));
  }

  return (
    <StackScreen
      title={t('remembrance.start.title')}
      footer={<Button label={t('remembrance.start.continue')} onPress={submitAnswers} />}
    >
      <ScrollContent ref={scrollRef}>
        <RemembranceHero>
          <AppText color="onBrandFill">{t('remembrance.start.introduction')}</AppText>
        </RemembranceHero>
        <TextField
          label={t('remembrance.start.name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={form.event.title}
          error={form.errors.title && !hasName ? t('validation.firstNameRequired') : form.errors.title}
          onChangeText={title => form.editText('title', title)}
        />
        <DateField
          label={t('editor.day.dateOfPassing')}
          hint={t('editor.day.dateOfPassingHint')}
          error={form.errors.date}
          value={form.enteredDate}
          startsOnYear={false}
          onChange={date => form.editFields({ date })}
        />
        <SunriseField form={form} />
      </ScrollContent>
      {unconfirmedEvent && (
        <ConfirmRojSheet
          event={unconfirmedEvent}
          onSaved={openSavedEvent}
          onClose={() => setUnconfirmedEvent(null)}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}
