import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentType, ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Deferred } from '../../components/atoms/Deferred';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Notice } from '../../components/molecules/Notice';
import { TextField } from '../../components/molecules/TextField';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { isBirthOrDeath } from '../../features/events/eventDay';
import { isEnteredByDayAndMonth } from '../../features/events/eventEdits';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { EVENT_TYPES, type EventContent } from '../../types/event';
import { DayFields } from './DayFields';
import { RemindersField } from './RemindersField';
import { RepeatFields } from './RepeatFields';
import { SharingField } from './SharingField';
import { TimeFields } from './TimeFields';
import type { EventForm, SubmittableEventForm } from './useEventForm';
import { useFormScroll } from './useFormScroll';

type GroupProps = { form: EventForm; notesRef: Ref<TextInput>; focusesTitle: boolean };
type FieldGroup = {
  fields: (keyof EventContent)[];
  Component: ComponentType<GroupProps>;
  isText?: boolean;
  isHidden?(event: EventContent): boolean;
};

function listTypeOptions(t: Translator) {
  return EVENT_TYPES.map(value => ({
    value,
    label: value === 'custom' ? t('editor.customType') : t(`events.types.${value}`),
  }));
}

function TitleField({ form: { event, errors, editText }, focusesTitle }: GroupProps) {
  const t = useTranslator();
  return (
    <TextField
      label={event.isTempleSalgreh ? t('temples.nameLabel') : t('events.fields.title')}
      placeholder={event.isTempleSalgreh ? undefined : t(`editor.titlePlaceholders.${event.type}`)}
      autoFocus={focusesTitle}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={event.title}
      error={errors.title}
      onChangeText={title => editText('title', title)}
    />
  );
}

function NotesField({ form: { event, errors, editText }, notesRef }: GroupProps) {
  const t = useTranslator();
  return (
    <TextField
      ref={notesRef}
      label={t('events.fields.notes')}
      placeholder={t('common.optional')}
      multiline
      value={event.notes}
      error={errors.notes}
      onChangeText={notes => editText('notes', notes)}
    />
  );
}

/** `time` is that of a ceremony. It would be mistaken for the time of birth or death, and a Salgreh has none. */
function isTimeHidden({ type, isTempleSalgreh, time }: EventContent): boolean {
  return (isBirthOrDeath(type) || isTempleSalgreh) && time === null;
}

/** In screen order. `fields` are those whose errors the group shows. */
const FIELD_GROUPS: FieldGroup[] = [
  { fields: ['title'], Component: TitleField, isText: true },
  { fields: ['date', 'rojIndex', 'isBeforeSunrise'], Component: DayFields },
  {
    fields: ['monthlyRojIndex'],
    Component: RepeatFields,
    isHidden: event => event.isTempleSalgreh || isEnteredByDayAndMonth(event),
  },
  { fields: ['time', 'timeZone'], Component: TimeFields, isHidden: isTimeHidden },
  { fields: ['reminders'], Component: RemindersField },
  { fields: ['isShared'], Component: SharingField },
  { fields: ['notes'], Component: NotesField, isText: true },
];

/** The type, the title and the day fill a phone's screen. */
const INITIAL_GROUP_COUNT = 2;

type GroupViewProps = GroupProps & { ref?: Ref<View>; group: FieldGroup };

function FieldGroupView({ ref, group, form, notesRef, focusesTitle }: GroupViewProps) {
  return (
    <View ref={ref} collapsable={false} style={styles.fields}>
      <group.Component form={form} notesRef={notesRef} focusesTitle={focusesTitle} />
    </View>
  );
}

type Props = {
  form: SubmittableEventForm;
  /** The title of the event that "Save and add another" has just saved. */
  savedTitle?: string;
  /** They follow the last field. */
  children: ReactNode;
};

/** The scrolling body of the editor. */
export function EventFields({ form, savedTitle, children }: Props) {
  const t = useTranslator();
  const { formWithText, formWithoutText } = form;
  const { event, errors, changeType } = formWithoutText;
  const { scrollRef, contentRef, errorRef, notesRef, revealFocusedNotes } = useFormScroll(form);
  const groups = FIELD_GROUPS.filter(({ isHidden }) => !isHidden?.(event));
  const firstInvalidGroup = groups.find(({ fields }) => fields.some(field => errors[field]));
  return (
    <ScrollContent ref={scrollRef} onLayout={revealFocusedNotes}>
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        {savedTitle !== undefined && (
          <Notice icon={CircleCheck} message={t('editor.saved', { title: savedTitle })} />
        )}
        {!event.isTempleSalgreh && (
          <ChipGroup
            label={t('events.fields.type')}
            options={listTypeOptions(t)}
            value={event.type}
            onChange={changeType}
          />
        )}
        {groups.map((group, index) => (
          <Deferred key={group.fields[0]} isInView={index < INITIAL_GROUP_COUNT}>
            <FieldGroupView
              ref={group === firstInvalidGroup ? errorRef : undefined}
              group={group}
              form={group.isText ? formWithText : formWithoutText}
              notesRef={notesRef}
              focusesTitle={savedTitle !== undefined}
            />
          </Deferred>
        ))}
      </View>
      <Deferred>{children}</Deferred>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
