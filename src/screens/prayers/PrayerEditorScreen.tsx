import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { AlertText } from '../../components/atoms/AlertText';
import { Button } from '../../components/atoms/Button';
import { TextField } from '../../components/molecules/TextField';
import { DeleteButton } from '../../components/organisms/DeleteButton';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { SelectField } from '../../components/organisms/SelectField';
import { MAX_PRAYER_TEXT_LENGTH } from '../../features/prayers/ownPrayerLimits';
import { describePrayer, getPrayer } from '../../features/prayers/prayerCatalog';
import { formatValidationMessage } from '../../features/validation/validationText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import { OCCASION_IDS, type OwnPrayer } from '../../types/prayer';
import { StackScreen } from '../shared/StackScreen';
import { useOwnPrayerForm } from './useOwnPrayerForm';

/** A longer text scrolls inside its field. */
const TEXT_LINE_COUNT = 8;

export function PrayerEditorScreen({ route }: ScreenProps<'PrayerEditor'>) {
  const t = useTranslator();
  const ownPrayers = useOwnPrayers();
  const { ownPrayerId, occasionId = null, replacedPrayerId = null } = route.params;
  const [initialValues] = useState((): OwnPrayer => {
    const title = replacedPrayerId ? describePrayer(getPrayer(replacedPrayerId), t).title : '';
    return (
      ownPrayers.find(({ id }) => id === ownPrayerId) ?? {
        id: createUuid(),
        title,
        text: '',
        occasionId,
        replacedPrayerId,
      }
    );
  });
  const { formik, failureKey, discardDialog, savePrayer, deletePrayer } = useOwnPrayerForm(initialValues);
  const { values, errors, submitCount } = formik;

  function getError(message: string | undefined): string | undefined {
    return submitCount > 0 && message ? formatValidationMessage(message, t) : undefined;
  }

  // The error of a field may be behind the keyboard, so the footer points to it.
  const alertKey = submitCount > 0 && !formik.isValid ? 'prayers.editor.invalid' : failureKey;
  const footer = (
    <>
      {alertKey && <AlertText message={t(alertKey)} />}
      <Button
        label={t('prayers.editor.save')}
        isBusy={formik.isSubmitting}
        onPress={() => void savePrayer()}
      />
    </>
  );
  return (
    <StackScreen
      title={ownPrayerId ? t('prayers.editor.editTitle') : t('prayers.editor.newTitle')}
      footer={footer}
    >
      <ScrollContent>
        <TextField
          label={t('prayers.editor.title')}
          error={getError(errors.title)}
          autoCapitalize="words"
          autoCorrect={false}
          value={values.title}
          onChangeText={title => void formik.setValues({ ...values, title })}
        />
        <TextField
          multiline
          numberOfLines={TEXT_LINE_COUNT}
          label={t('prayers.editor.text')}
          hint={t('prayers.editor.textHint', { maxLength: MAX_PRAYER_TEXT_LENGTH })}
          error={getError(errors.text)}
          autoCorrect={false}
          value={values.text}
          onChangeText={text => void formik.setValues({ ...values, text })}
        />
        <SelectField
          label={t('prayers.editor.occasion')}
          options={[
            { value: null, label: t('prayers.editor.noOccasion') },
            ...OCCASION_IDS.map(value => ({ value, label: t(`prayers.groups.${value}`) })),
          ]}
          value={values.occasionId}
          onChange={value => void formik.setValues({ ...values, occasionId: value })}
        />
        {ownPrayerId !== undefined && (
          <DeleteButton
            label={t('prayers.editor.deletion.open')}
            title={t('prayers.editor.deletion.title')}
            message={t('prayers.editor.deletion.message', { title: initialValues.title })}
            confirmLabel={t('prayers.editor.deletion.confirm')}
            cancelLabel={t('common.cancel')}
            onConfirm={() => void deletePrayer()}
          />
        )}
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}
