import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../../components/atoms/IconButton';
import type { InputProps } from '../../components/atoms/Input';
import { TextField } from '../../components/molecules/TextField';
import { MIN_PASSWORD_LENGTH } from '../../features/sync/credentialSchemas';
import { useTranslator } from '../../i18n/useTranslator';

type Props = InputProps & { error?: string };

export function EmailField(props: Props) {
  const t = useTranslator();
  return (
    <TextField
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const t = useTranslator();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('account.fields.password')}
      hint={isNew ? t('account.fields.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? t('account.fields.hidePassword') : t('account.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
