import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../../components/atoms/IconButton';
import type { InputProps } from '../../components/atoms/Input';
import { TextField } from '../../components/molecules/TextField';
import { MIN_PASSWORD_LENGTH } from '../../features/sync/credentialSchemas';

type Props = InputProps & { error?: string };

export function EmailField(props: Props) {
  return (
    <TextField
      label="E-mail address"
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
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
