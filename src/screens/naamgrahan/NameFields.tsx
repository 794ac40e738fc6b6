import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Section } from '../../components/molecules/Section';
import { TextField } from '../../components/molecules/TextField';
import { SelectField } from '../../components/organisms/SelectField';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { NAME_GROUPS, NAME_TITLES, type NameTitle } from '../../types/naamgrahan';
import type { NameForm } from './useNameForm';

const RELATIVE_TITLES: NameTitle[] = ['behdin', 'ervad', 'osta', 'dastur'];
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'done' } as const;

function listTitleOptions(titles: readonly NameTitle[], t: Translator) {
  return titles.map(value => ({
    value,
    label: t(`naamgrahan.titles.${value}`),
    description: t(`naamgrahan.titleDescriptions.${value}`),
  }));
}

export function NameFields({ form: { values, errors, editFields } }: { form: NameForm }) {
  const t = useTranslator();
  const { relative } = values;
  return (
    <>
      {values.eventId === null && (
        <ChipGroup
          label={t('naamgrahan.groupLabel')}
          options={NAME_GROUPS.map(group => ({
            value: group === 'living',
            label: t(`naamgrahan.groups.${group}`),
          }))}
          value={values.isLiving}
          onChange={isLiving => editFields({ isLiving })}
        />
      )}
      <SelectField
        label={t('naamgrahan.editor.title')}
        options={listTitleOptions(NAME_TITLES, t)}
        value={values.title}
        error={errors.title}
        onChange={title => editFields({ title })}
      />
      <TextField
        {...NAME_INPUT_PROPS}
        label={t('naamgrahan.editor.name')}
        value={values.name}
        error={errors.name}
        onChangeText={name => editFields({ name })}
      />
      {!values.isLiving && (
        <Section title={t('naamgrahan.editor.relative')}>
          <SelectField
            label={t('naamgrahan.editor.relativeTitle')}
            options={listTitleOptions(RELATIVE_TITLES, t)}
            value={relative.title}
            error={errors['relative.title']}
            onChange={title => editFields({ relative: { ...relative, title } })}
          />
          <TextField
            {...NAME_INPUT_PROPS}
            label={t('naamgrahan.editor.relativeName')}
            hint={t('naamgrahan.editor.relativeHint')}
            value={relative.name}
            error={errors['relative.name']}
            onChangeText={name => editFields({ relative: { ...relative, name } })}
          />
        </Section>
      )}
    </>
  );
}
