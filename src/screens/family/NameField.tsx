import type { ComponentProps } from 'react';
import { TextField } from '../../components/molecules/TextField';
import { useTranslator } from '../../i18n/useTranslator';

export function NameField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const t = useTranslator();
  return (
    <TextField
      label={t('family.yourName')}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
